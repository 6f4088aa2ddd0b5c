// The Lock section of Settings.
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Section from '../../../components/common/Section';
import SwitchRow from '../../../components/common/SwitchRow';
import { showDialog, showMessage } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { LOCK_TIMEOUT_MS } from '../constants';
import useLockState from '../hooks/useLockState';

const NO_RECOVERY_DIALOG = {
  title: 'A forgotten passcode cannot be recovered',
  message:
    'The only way back in is to reinstall Plinthbook, which deletes every record on this phone. A backup lets you bring them back.',
  actions: [
    { label: 'Cancel' },
    { key: 'backup', label: 'Export a backup first' },
    { key: 'passcode', label: 'Set a passcode', variant: 'primary' },
  ],
};

const NOT_ENROLLED_DIALOG = {
  title: 'Face or fingerprint is not set up',
  message:
    'Add a face or fingerprint in the settings of this phone, then try again. On an iPhone, also allow Face ID for Plinthbook.',
};

export default function LockSettings() {
  const deps = useDeps();
  const navigation = useNavigation();
  const { record } = useLockState(deps);
  const openPasscodeScreen = (action) => navigation.navigate(ROUTES.passcode, { action });

  async function startLockSetup() {
    const actionKey = await showDialog(NO_RECOVERY_DIALOG);
    if (actionKey === 'backup') navigation.navigate(ROUTES.backupExport);
    if (actionKey === 'passcode') openPasscodeScreen('enableLock');
  }

  async function startBiometricsSetup() {
    if (await deps.biometrics.isEnrolled()) openPasscodeScreen('enableBiometrics');
    else await showMessage(NOT_ENROLLED_DIALOG);
  }

  return (
    <Section title="Lock">
      <Card isList>
        <SwitchRow
          icon="lock-closed-outline"
          title="App lock"
          subtitle={record ? `Locks after ${LOCK_TIMEOUT_MS / 1000} seconds away` : 'Ask for a passcode on opening'}
          value={record !== null}
          onChange={(isEnabled) => (isEnabled ? startLockSetup() : openPasscodeScreen('disableLock'))}
        />
        {record && (
          <SwitchRow
            icon="finger-print-outline"
            title="Face or fingerprint"
            value={record.isBiometricsEnabled}
            onChange={(isEnabled) => (isEnabled ? startBiometricsSetup() : openPasscodeScreen('disableBiometrics'))}
          />
        )}
        {record && (
          <ListRow
            icon="keypad-outline"
            title="Change passcode"
            hasChevron
            onPress={() => openPasscodeScreen('changePasscode')}
          />
        )}
      </Card>
    </Section>
  );
}
