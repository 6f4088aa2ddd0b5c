// Draws the lock screen and the app switcher's cover above its children.
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import InertView from '../../../components/common/InertView';
import Logo from '../../../components/common/Logo';
import { COLORS } from '../../../constants/theme';
import { AppLockedContext } from '../../../contexts/AppLockedContext';
import { useDeps } from '../../../contexts/DepsContext';
import useExitOnBack from '../hooks/useExitOnBack';
import useLockState from '../hooks/useLockState';
import LockScreen from '../screens/LockScreen';
import { loadLock, selectIsLockEnabled } from '../services/lockState';
import LockMessage from './LockMessage';

/** Children first mount at the first unlock. They then stay mounted, so forms and picker results survive the lock. */
export default function LockGate({ children }) {
  const deps = useDeps();
  const lockState = useLockState(deps);
  const { status, isAppActive, timeoutCount } = lockState;
  const isEnabled = selectIsLockEnabled(lockState);
  const isLocked = status !== 'Unlocked';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useExitOnBack(isLocked);

  // The flag belongs to the Android activity, which may be absent in the background and new on return.
  useEffect(() => {
    if (!isAppActive) return;
    deps.screenPrivacy.setEnabled(isEnabled).catch((error) => console.warn('screenPrivacy.setEnabled failed', error));
  }, [deps.screenPrivacy, isEnabled, isAppActive]);

  // The keyboard draws above every view, and would type into the covered field.
  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      <InertView isInert={isLocked}>
        <AppLockedContext value={isLocked}>{hasBeenUnlocked && children}</AppLockedContext>
      </InertView>
      {(isLocked || (isEnabled && !isAppActive)) && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {status === 'Locked' && <LockScreen key={timeoutCount} />}
          {status === 'Unreadable' && (
            <LockMessage
              title="The lock could not be read"
              paragraphs={[
                'The secure storage of this phone did not answer, so Plinthbook stays locked. Your records are safe.',
                'If trying again does not help, restart the phone.',
              ]}
              actionLabel="Try again"
              onAction={() => loadLock(deps)}
            />
          )}
          {!isLocked && (
            <View role="img" aria-label="Plinthbook" style={styles.logo}>
              <Logo />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { backgroundColor: COLORS.navy },
  logo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
