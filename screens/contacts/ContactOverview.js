// The top of a contact's page: balances, Call and WhatsApp, the note and the schedules.
import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Column from '../../components/common/Column';
import Notice from '../../components/common/Notice';
import Section from '../../components/common/Section';
import { ROUTES } from '../../constants/routes';
import ContactActions from '../../features/contacts/components/ContactActions';
import BalanceHero from '../../features/payments/components/BalanceHero';
import ScheduleRow from '../../features/payments/components/ScheduleRow';

/** @param props.statement A result of getVendorStatement. */
export default function ContactOverview({ houseId, statement }) {
  const navigation = useNavigation();
  const { contact, summary, schedules, entries } = statement;
  return (
    <>
      <Column gap="sm">
        {contact.isArchived && <Notice icon="archive-outline" message="Archived, so not offered in forms." />}
        {entries.length > 0 && (
          <BalanceHero
            label="Due now"
            amountPaise={summary.dueNowPaise}
            overduePaise={summary.overduePaise}
            excessPaise={summary.excessPaise}
            stats={[
              { label: 'Agreed', paise: summary.agreedPaise },
              { label: 'Paid', paise: summary.paidPaise },
              { label: 'For work to come', paise: summary.upcomingPaise },
            ]}
          />
        )}
        <ContactActions houseId={houseId} contact={contact} />
      </Column>
      {contact.note !== '' && (
        <Card>
          <AppText tone="secondary" selectable>
            {contact.note}
          </AppText>
        </Card>
      )}
      {schedules.length > 0 && (
        <Section title="Contracts and credit">
          <Card isList>
            {schedules.map((schedule) => (
              <ScheduleRow
                key={schedule.id}
                schedule={schedule}
                isVendorHidden
                onPress={() => navigation.navigate(ROUTES.scheduleDetail, { houseId, scheduleId: schedule.id })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
