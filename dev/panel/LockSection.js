// Sets the demo passcode, and chooses how biometrics and the secure store respond.
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Section from '../../components/common/Section';
import SegmentedControl from '../../components/common/SegmentedControl';
import SwitchRow from '../../components/common/SwitchRow';
import useLockState from '../../features/lock/hooks/useLockState';
import { enableLock } from '../../features/lock/services/lockSettings';
import { DEMO_PASSCODE } from '../demoPasscode';
import { adapters } from '../standIns';
import { useDeviceStore } from '../standIns/deviceStore';

const BIOMETRICS_OUTCOMES = [
  { key: 'Match', label: 'Face matches' },
  { key: 'Cancel', label: 'Cancelled' },
  { key: 'NotEnrolled', label: 'Not set up' },
];

export default function LockSection() {
  const { record, status } = useLockState(adapters);
  const device = useDeviceStore();
  return (
    <Section title="Lock" detail={`Demo passcode ${DEMO_PASSCODE}`}>
      <Button
        variant="secondary"
        label="Set the demo passcode"
        isDisabled={record !== null || status !== 'Unlocked'}
        onPress={() => enableLock(adapters, { newPasscode: DEMO_PASSCODE })}
      />
      <SegmentedControl
        label="Biometrics outcome"
        options={BIOMETRICS_OUTCOMES}
        value={device.biometricsOutcome}
        onChange={(biometricsOutcome) => useDeviceStore.setState({ biometricsOutcome })}
      />
      <Card isList>
        <SwitchRow
          title="In the app switcher"
          value={device.appState !== 'active'}
          onChange={(isInactive) => useDeviceStore.setState({ appState: isInactive ? 'inactive' : 'active' })}
        />
        <SwitchRow
          title="Secure store fails"
          value={device.isSecureStoreFailing}
          onChange={(isSecureStoreFailing) => useDeviceStore.setState({ isSecureStoreFailing })}
        />
      </Card>
    </Section>
  );
}
