// Takes the passcodes that route.params.action needs, then applies that change to the lock.
import { useDeps } from '../../../contexts/DepsContext';
import { showToast } from '../../../contexts/overlays';
import PasscodeSteps from '../components/PasscodeSteps';
import useLockState from '../hooks/useLockState';
import { changePasscode, disableBiometrics, disableLock, enableBiometrics, enableLock } from '../services/lockSettings';

// An action whose result shows on a switch in Settings has no successMessage.
const LOCK_ACTIONS = {
  enableLock: { applyChange: enableLock, hasNewPasscode: true },
  disableLock: { applyChange: disableLock, purpose: 'To turn off the app lock' },
  changePasscode: {
    applyChange: changePasscode,
    purpose: 'The one you use now, before you choose a new one',
    hasNewPasscode: true,
    successMessage: 'Passcode changed',
  },
  enableBiometrics: {
    applyChange: enableBiometrics,
    purpose: 'To let any face or fingerprint saved on this phone unlock Plinthbook',
  },
  disableBiometrics: {
    applyChange: disableBiometrics,
    purpose: 'To turn off face or fingerprint',
  },
};

export default function PasscodeScreen({ navigation, route }) {
  const deps = useDeps();
  const { timeoutCount } = useLockState(deps);
  const { applyChange, successMessage, ...stepProps } = LOCK_ACTIONS[route.params.action];

  async function submitPasscodes(passcodes) {
    await applyChange(deps, passcodes);
    if (successMessage) showToast(successMessage);
    if (navigation.isFocused()) navigation.goBack();
  }

  // The key discards the entered passcodes when the app locks.
  return (
    <PasscodeSteps key={timeoutCount} {...stepProps} onSubmit={submitPasscodes} onClose={() => navigation.goBack()} />
  );
}
