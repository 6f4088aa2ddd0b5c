// Shows what the import route.params.importId added and who was paid, and undoes it.
import Button from '../../../components/common/Button';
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

export default function ImportResultScreen({ navigation, route }) {
  const { houseId, importId } = route.params;
  const deps = useDeps();
  const { houseName, isCompleted } = useHouse(houseId);
  const importQuery = useLiveQuery(getExpenseImport, importId);
  const expenseImport = importQuery.data;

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
          <ImportTotalCard
            label="Imported"
            expenseCount={expenseImport.expenseCount}
            totalPaise={expenseImport.totalPaise}
            detail={`From ${expenseImport.fileName}, on ${formatDate(expenseImport.date)}`}
          />
        )
      }
      getSection={() => ({ title: 'Paid to' })}
      renderRow={(contact) => (
        <ImportedContactRow
          contact={contact}
          onPress={() => navigation.push(ROUTES.expenseList, { houseId, contactId: contact.id })}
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
