// Takes one passcode. The digits live only in this component's state, never in a draft or a route.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import { TEXT_VARIANTS } from '../../../constants/theme';
import { useDeps } from '../../../contexts/DepsContext';
import { AppError, getUserMessage } from '../../../utils/errors';
import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH, RETRY_DELAY_MS } from '../constants';
import useRetryCountdown from '../hooks/useRetryCountdown';
import Keypad from './Keypad';
import LockFrame from './LockFrame';
import PasscodeDots from './PasscodeDots';

function formatRetryMessage(secondCount) {
  return `Too many wrong passcodes.\nTry again in ${secondCount} ${secondCount === 1 ? 'second' : 'seconds'}.`;
}

/**
 * Other props go to LockFrame.
 * @param props.digitCount Submits when this many digits are entered. Without it, a Continue button submits.
 * @param props.onSubmit Takes the passcode. The text of its rejection replaces subtitle.
 */
export default function PasscodeEntry({ subtitle, digitCount, extraKey, footer, onSubmit, ...frameProps }) {
  const deps = useDeps();
  const [digits, setDigits] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const retrySecondCount = useRetryCountdown();
  const isDelayed = retrySecondCount > 0;
  const alertMessage = isDelayed ? formatRetryMessage(retrySecondCount) : errorMessage;

  // A live region would read out every second of the countdown, and iOS has none.
  const announcement = errorMessage && (isDelayed ? formatRetryMessage(RETRY_DELAY_MS / 1000) : errorMessage);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  async function submitPasscode(passcode) {
    setIsSubmitting(true);
    try {
      await onSubmit(passcode);
    } catch (error) {
      if (!(error instanceof AppError)) console.warn('onSubmit failed', error);
      setErrorMessage(getUserMessage(error));
      deps.haptics.signalError();
    }
    setDigits('');
    setIsSubmitting(false);
  }

  function appendDigit(digit) {
    if (isSubmitting || digits.length === MAX_PASSCODE_LENGTH) return;
    const passcode = digits + digit;
    setErrorMessage(null);
    setDigits(passcode);
    if (passcode.length === digitCount) submitPasscode(passcode);
  }

  function deleteDigit() {
    if (!isSubmitting) setDigits(digits.slice(0, -1));
  }

  const continueButton = (
    <Button
      variant="secondary"
      label="Continue"
      isDisabled={digits.length < MIN_PASSCODE_LENGTH}
      onPress={() => submitPasscode(digits)}
    />
  );

  return (
    <LockFrame {...frameProps} footer={digitCount ? footer : continueButton}>
      <AppText
        tone={alertMessage ? 'onNavyDanger' : 'onNavyMuted'}
        align="center"
        isNumeric={isDelayed}
        style={styles.subtitle}
      >
        {alertMessage ?? subtitle}
      </AppText>
      <PasscodeDots dotCount={digitCount ?? Math.max(digits.length, MIN_PASSCODE_LENGTH)} filledCount={digits.length} />
      <Keypad extraKey={extraKey} isDisabled={isDelayed} onDigit={appendDigit} onDelete={deleteDigit} />
    </LockFrame>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that a message does not move the keys.
  subtitle: { minHeight: 2 * TEXT_VARIANTS.body.lineHeight },
});
