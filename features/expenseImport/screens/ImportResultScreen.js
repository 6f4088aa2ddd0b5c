// Shows what the import route.params.importId added and who was paid, and undoes it.
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import Notice from '../../../components/common/Notice';
import RecordList from '../../../components/common/RecordList';
import Row from '../../../components/common/Row';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { showToast } from '../../../contexts/overlays';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatDate } from '../../../utils/dates';
import useHouse from '../../houses/hooks/useHouse';
import ImportedContactRow from '../components/ImportedContactRow';
import ImportTotalCard from '../components/ImportTotalCard';
import { getExpenseImport } from '../services/expenseImportQueries';
import { describeUndoImpact, getUndoImpact, undoExpenseImport } from '../services/importUndo';

const NO_CONTACTS = {
  icon: 'people-outline',
  title: 'No vendors named',
  message: 'To say who was paid, open the expense and fill in “Paid to”.',
};

const LINK_MESSAGE =
  'Did some of these pay a contract or credit account? Tap Link beside the vendor, so that nothing is paid twice.';

export default function ImportResultScreen({ navigation, route }) {
  const { houseId, importId } = route.params;
  const deps = useDeps();
  const { houseName, isCompleted } = useHouse(houseId);
  const importQuery = useLiveQuery(getExpenseImport, importId);
  const expenseImport = importQuery.data;
  const isLinkOffered = (contact) => !isCompleted && contact.linkableCount > 0;
  const openLinking = (contact) => navigation.navigate(ROUTES.expenseLinking, { houseId, contactId: contact.id });

  async function undoImport() {
    const impact = await runLongTask({ title: 'Checking the import' }, () => getUndoImpact(deps, importId));
    const message = describeUndoImpact(impact);
    if (!(await confirmDeletion({ title: 'Undo this import?', message, confirmLabel: 'Undo' }))) return;
    // Leaving first keeps this screen from showing its missing record during the transition.
    navigation.goBack();
    await runLongTask({ title: 'Undoing the import' }, () => undoExpenseImport(deps, importId));
    showToast('Import undone');
  }

  return (
    <RecordList
      title="Imported sheet"
      subtitle={houseName}
      query={importQuery}
      rows={expenseImport?.contacts}
      header={
        expenseImport && (
          <Column gap="sm">
            <ImportTotalCard
              label="Imported"
              expenseCount={expenseImport.expenseCount}
              totalPaise={expenseImport.totalPaise}
              detail={`From ${expenseImport.fileName}, on ${formatDate(expenseImport.date)}`}
            />
            {expenseImport.contacts.some(isLinkOffered) && (
              <Notice tone="accent" icon="link-outline" message={LINK_MESSAGE} />
            )}
          </Column>
        )
      }
      getSection={() => ({ title: 'Paid to' })}
      renderRow={(contact) => (
        <ImportedContactRow
          contact={contact}
          onPress={() => navigation.push(ROUTES.expenseList, { houseId, contactId: contact.id })}
          onLink={isLinkOffered(contact) ? () => openLinking(contact) : undefined}
        />
      )}
      emptyState={NO_CONTACTS}
      footer={
        expenseImport && (
          <Row isEqualWidth>
            {!isCompleted && <Button variant="danger" label="Undo import" onPress={undoImport} />}
            <Button label="See expenses" onPress={() => navigation.popTo(ROUTES.expenseList, { houseId })} />
          </Row>
        )
      }
    />
  );
}
