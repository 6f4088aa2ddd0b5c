// The Settings tab.
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import PrivacyFootnote from '../../components/common/PrivacyFootnote';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import SegmentedControl from '../../components/common/SegmentedControl';
import { ROUTES } from '../../constants/routes';
import { useDeps } from '../../contexts/DepsContext';
import BackupSettings from '../../features/backup/components/BackupSettings';
import LockSettings from '../../features/lock/components/LockSettings';
import ReminderSettings from '../../features/reminders/components/ReminderSettings';
import { updatePreferences, usePreferences } from '../../hooks/usePreferences';

const CURRENCY_DISPLAYS = [
  { key: 'Full', label: '₹12,34,567' },
  { key: 'Short', label: '₹12.35L' },
];

export default function SettingsScreen({ navigation }) {
  const deps = useDeps();
  const currencyDisplay = usePreferences((preferences) => preferences.currencyDisplay);

  return (
    <Screen kind="root" title="Settings">
      <BackupSettings />
      <LockSettings />
      <ReminderSettings />
      <Section title="Display">
        <Card isList>
          <ListRow
            title="Amounts"
            actions={
              <SegmentedControl
                label="Amounts"
                options={CURRENCY_DISPLAYS}
                value={currencyDisplay}
                onChange={(key) => updatePreferences(deps, { currencyDisplay: key })}
              />
            }
          />
        </Card>
      </Section>
      <Card isList>
        <ListRow
          icon="information-circle-outline"
          title="About Plinthbook"
          hasChevron
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </Card>
      <PrivacyFootnote />
    </Screen>
  );
}
