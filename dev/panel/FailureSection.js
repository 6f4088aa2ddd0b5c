// Switches that make the simulated phone refuse things.
import Card from '../../components/common/Card';
import Section from '../../components/common/Section';
import SwitchRow from '../../components/common/SwitchRow';
import { useDeviceStore } from '../standIns/deviceStore';

const PERMISSIONS = ['camera', 'photos', 'microphone', 'notifications'];
const FLAG_TITLES = { isDiskFull: 'Disk is full', isWhatsAppMissing: 'WhatsApp is not installed' };

export default function FailureSection() {
  const device = useDeviceStore();

  function setPermissionDenied(permission, isDenied) {
    const otherPermissions = device.deniedPermissions.filter((deniedPermission) => deniedPermission !== permission);
    useDeviceStore.setState({ deniedPermissions: isDenied ? [...otherPermissions, permission] : otherPermissions });
  }

  return (
    <Section title="Failures">
      <Card isList>
        {PERMISSIONS.map((permission) => (
          <SwitchRow
            key={permission}
            title={`Deny ${permission}`}
            value={device.deniedPermissions.includes(permission)}
            onChange={(isDenied) => setPermissionDenied(permission, isDenied)}
          />
        ))}
        {Object.entries(FLAG_TITLES).map(([flagName, title]) => (
          <SwitchRow
            key={flagName}
            title={title}
            value={device[flagName]}
            onChange={(value) => useDeviceStore.setState({ [flagName]: value })}
          />
        ))}
      </Card>
    </Section>
  );
}
