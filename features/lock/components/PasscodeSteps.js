// Asks for the current passcode, for a new one twice, or for both.
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDeps } from '../../../contexts/DepsContext';
import { AppError } from '../../../utils/errors';
import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '../constants';
import useLockState from '../hooks/useLockState';
import { verifyPasscode } from '../services/unlockService';
import PasscodeEntry from './PasscodeEntry';

const STEP_TITLES = { current: 'Enter your passcode', new: 'Choose a passcode', confirm: 'Enter it again' };

/**
 * @param props.purpose Says why the current passcode is needed.
 * @param props.onSubmit Takes `{ currentPasscode, newPasscode }`.
 */
export default function PasscodeSteps({ purpose, hasNewPasscode, onSubmit, onClose }) {
  const deps = useDeps();
  const { record } = useLockState(deps);
  // Kept from the first render, because the record changes while this screen slides away.
  const [currentDigitCount] = useState(record?.passcodeHash.digitCount);
  const [{ step, currentPasscode, newPasscode }, setProgress] = useState({ step: record ? 'current' : 'new' });

  function showStep(nextStep, passcodes) {
    setProgress({ step: nextStep, currentPasscode, ...passcodes });
    AccessibilityInfo.announceForAccessibility(STEP_TITLES[nextStep]);
  }

  async function submitCurrentPasscode(passcode) {
    if (hasNewPasscode) {
      await verifyPasscode(deps, passcode);
      showStep('new', { currentPasscode: passcode });
    } else {
      await onSubmit({ currentPasscode: passcode });
    }
  }

  async function submitConfirmation(passcode) {
    if (passcode !== newPasscode) {
      showStep('new');
      throw new AppError('The confirmation differs from newPasscode', {
        userMessage: 'The two passcodes were different. Choose one again.',
      });
    }
    await onSubmit({ currentPasscode, newPasscode });
  }

  const propsByStep = {
    current: { subtitle: purpose, digitCount: currentDigitCount, onSubmit: submitCurrentPasscode },
    new: {
      subtitle: `${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits.\nIt cannot be recovered if forgotten.`,
      onSubmit: (passcode) => showStep('confirm', { newPasscode: passcode }),
    },
    confirm: {
      subtitle: 'To confirm your new passcode',
      digitCount: newPasscode?.length,
      onSubmit: submitConfirmation,
    },
  };
  return <PasscodeEntry title={STEP_TITLES[step]} {...propsByStep[step]} onClose={onClose} />;
}
