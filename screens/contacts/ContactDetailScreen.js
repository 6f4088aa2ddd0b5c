// The account of route.params.contactId in one house: balances, schedules and the statement, newest first.
import { StyleSheet } from 'react-native';
import Button from '../../components/common/Button';
import RecordList from '../../components/common/RecordList';
import Row from '../../components/common/Row';
import { ROUTES } from '../../constants/routes';
import { CONTACT_KINDS } from '../../features/contacts/constants';
import useContactActions from '../../features/contacts/hooks/useContactActions';
import useHouse from '../../features/houses/hooks/useHouse';
import StatementRow from '../../features/payments/components/StatementRow';
import { formatStatementText } from '../../features/payments/services/statementText';
import { getVendorStatement } from '../../features/payments/services/vendorQueries';
import useLiveQuery from '../../hooks/useLiveQuery';
import useToday from '../../hooks/useToday';
import { findOption } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import ContactOverview from './ContactOverview';
import useContactMenu from './useContactMenu';

function getEntryRoute({ type, id, scheduleId }) {
  if (type === 'Contract') return [ROUTES.scheduleDetail, { scheduleId }];
  if (type === 'Purchase') return [ROUTES.purchaseForm, { purchaseId: id }];
  if (type === 'Adjustment') return [ROUTES.adjustmentForm, { scheduleId, adjustmentId: id }];
  return [ROUTES.expenseForm, { expenseId: id }];
}

export default function ContactDetailScreen({ navigation, route }) {
  const { houseId, contactId } = route.params;
  const { houseName, isCompleted } = useHouse(houseId);
  const today = useToday();
  const query = useLiveQuery(getVendorStatement, { houseId, contactId });
  const { messageContact } = useContactActions(houseId);
  const { contact, entries } = query.data ?? {};
  const openMenu = useContactMenu({ houseId, contact, isCompleted });
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId, ...params });
  const sendStatement = () => messageContact(contact, formatStatementText(query.data, { houseName, today }));

  return (
    <RecordList
      title={contact?.name ?? 'Contact'}
      subtitle={contact && joinDetails(findOption(CONTACT_KINDS, contact.kind).label, contact.phone)}
      actions={
        contact && [
          {
            icon: 'create-outline',
            label: 'Edit contact',
            onPress: () => openRoute(ROUTES.contactForm, { contactId }),
          },
          { icon: 'ellipsis-vertical', label: 'More actions', onPress: openMenu },
        ]
      }
      query={query}
      rows={entries && [...entries].reverse()}
      header={query.data && <ContactOverview houseId={houseId} statement={query.data} />}
      getSection={() => ({ title: 'Statement', detail: 'Newest first' })}
      renderRow={(entry) => <StatementRow entry={entry} onPress={() => openRoute(...getEntryRoute(entry))} />}
      emptyState={{
        icon: 'reader-outline',
        title: 'Nothing on this account',
        message: 'Contracts, purchases and payments for building this house show here, with a running balance.',
        children: !isCompleted && (
          <>
            <Button
              variant="secondary"
              label="Add contract"
              onPress={() => openRoute(ROUTES.contractForm, { contactId })}
            />
            <Button
              variant="secondary"
              label="Add what you already owe"
              onPress={() => openRoute(ROUTES.purchaseForm, { contactId })}
            />
          </>
        ),
      }}
      footer={
        entries?.length > 0 && (
          <Row>
            <Button
              variant="secondary"
              icon="document-text-outline"
              label="PDF"
              onPress={() => openRoute(ROUTES.reports, { contactId })}
            />
            <Button icon="logo-whatsapp" label="Send statement" onPress={sendStatement} style={styles.sendButton} />
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sendButton: { flex: 1 },
});
