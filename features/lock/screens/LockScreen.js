// Unlocks the app with the passcode, or with face or fingerprint. LockGate mounts it once per lock.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import PrivacyFootnote from '../../../components/common/PrivacyFootnote';
import Touchable from '../../../components/common/Touchable';
import { SIZES } from '../../../constants/theme';
import { useDeps } from '../../../contexts/DepsContext';
import LockMessage from '../components/LockMessage';
import PasscodeEntry from '../components/PasscodeEntry';
import useLockState from '../hooks/useLockState';
import { unlockWithBiometrics, unlockWithPasscode } from '../services/unlockService';

const NO_RECOVERY_PARAGRAPHS = [
  'Plinthbook has no account, so nobody can reset the passcode. You can keep trying: wrong passcodes never erase anything.',
  'If you have a backup file, uninstall Plinthbook, install it again and import the backup.',
  'Uninstalling deletes every record on this phone. Anything that is not in the backup is lost.',
];

export default function LockScreen() {
  const deps = useDeps();
  const { record, isAppActive } = useLockState(deps);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const [hasBiometricsFailed, setHasBiometricsFailed] = useState(false);
  const hasPrompted = useRef(false);

  function promptBiometrics() {
    return unlockWithBiometrics(deps).catch((error) => {
      console.warn('unlockWithBiometrics failed', error);
      setHasBiometricsFailed(true);
    });
  }

  // The prompt makes iOS inactive and then active again, so prompting on every activation would loop.
  const promptBiometricsOnce = useEffectEvent(() => {
    if (hasPrompted.current) return;
    hasPrompted.current = true;
    promptBiometrics();
  });
  useEffect(() => {
    if (isAppActive) promptBiometricsOnce();
  }, [isAppActive]);

  if (isHelpVisible) {
    return (
      <LockMessage
        title="Forgot your passcode?"
        paragraphs={NO_RECOVERY_PARAGRAPHS}
        actionLabel="Back to the passcode"
        onAction={() => setIsHelpVisible(false)}
      />
    );
  }

  const biometricsKey = { icon: 'finger-print-outline', label: 'Use face or fingerprint', onPress: promptBiometrics };
  const helpLink = (
    <Touchable onPress={() => setIsHelpVisible(true)} style={styles.helpLink}>
      <AppText variant="strong" tone="onNavyAccent" align="center">
        Forgot your passcode?
      </AppText>
    </Touchable>
  );
  return (
    <PasscodeEntry
      title="Enter your passcode"
      subtitle={hasBiometricsFailed ? 'Face or fingerprint is not available just now' : 'Plinthbook is locked'}
      digitCount={record.passcodeHash.digitCount}
      extraKey={record.isBiometricsEnabled ? biometricsKey : undefined}
      footer={record.failedAttemptCount > 0 ? helpLink : <PrivacyFootnote tone="onNavyMuted" />}
      onSubmit={(passcode) => unlockWithPasscode(deps, passcode)}
    />
  );
}

const styles = StyleSheet.create({
  helpLink: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
