// The Reminders section of Settings.
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import QueryStatus from '../../../components/common/QueryStatus';
import Section from '../../../components/common/Section';
import Stepper from '../../../components/common/Stepper';
import SwitchRow from '../../../components/common/SwitchRow';
import { useDeps } from '../../../contexts/DepsContext';
import useIsNarrow from '../../../hooks/useIsNarrow';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { MAX_LEAD_DAY_COUNT, MIN_LEAD_DAY_COUNT, REMINDER_HOUR } from '../constants';
import { getReminderPermission } from '../services/reminderPermission';
import { getReminderSettings, setReminderLeadDays, setRemindersEnabled } from '../services/reminderSettings';

export default function ReminderSettings() {
  const deps = useDeps();
  const isNarrow = useIsNarrow();
  const settingsQuery = useLiveQuery(getReminderSettings);
  const permissionQuery = useLiveQuery(getReminderPermission);
  const { isEnabled, leadDayCount } = settingsQuery.data ?? {};

  return (
    <Section title="Reminders">
      <QueryStatus query={permissionQuery.error ? permissionQuery : settingsQuery} />
      {settingsQuery.data && (
        <Card isList>
          <SwitchRow
            icon={!isNarrow && 'notifications-outline'}
            title={`Reminders at ${REMINDER_HOUR}:00 am`}
            subtitle="Payments, services and warranties"
            value={isEnabled}
            onChange={(value) => setRemindersEnabled(deps, value)}
          />
          {isEnabled && (
            <ListRow
              icon={!isNarrow && 'time-outline'}
              title="Payment reminder"
              subtitle={leadDayCount === 0 ? 'On the day it is due' : 'Days before it is due'}
              actions={
                <Stepper
                  label="days before a payment is due"
                  value={leadDayCount}
                  min={MIN_LEAD_DAY_COUNT}
                  max={MAX_LEAD_DAY_COUNT}
                  onChange={(dayCount) => setReminderLeadDays(deps, dayCount)}
                />
              }
            />
          )}
        </Card>
      )}
      {isEnabled && permissionQuery.data === 'Denied' && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message="Reminders cannot reach you. Allow notifications in the settings of this phone."
          onPress={() => deps.links.openSettings()}
        />
      )}
    </Section>
  );
}
