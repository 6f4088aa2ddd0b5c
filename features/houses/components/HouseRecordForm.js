// RecordForm for a result of defineHouseRecord. It reads houseId and recordId from the route's params.
import { useNavigation, useRoute } from '@react-navigation/native';
import RecordForm from '../../../components/forms/RecordForm';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import useHouse from '../hooks/useHouse';

/**
 * route.params.initialValues overrides the defaults of a new record. Other props go to RecordForm.
 * @param props.noun Names the record in titles, such as `parking slot`.
 * @param props.loadInitialValues Takes deps and resolves to further overrides of a new record, or to a falsy value.
 * @param props.deletionMessage Says what a deletion takes with it.
 * @param props.isConstructionRecord Makes the form read-only once the house is completed.
 * @param props.hasDetailScreen The form is opened from the record's own screen, which a deletion closes too.
 */
export default function HouseRecordForm({
  record,
  noun,
  loadInitialValues,
  deletionMessage,
  isConstructionRecord,
  hasDetailScreen,
  ...formProps
}) {
  const navigation = useNavigation();
  const { houseId, recordId, initialValues } = useRoute().params;
  const { houseName, isCompleted } = useHouse(houseId);
  const isReadOnly = Boolean(isConstructionRecord) && isCompleted;

  const addProps = {
    title: `Add ${noun}`,
    loadValues: async (deps) => ({
      ...(await record.getDefaults(deps, houseId)),
      ...initialValues,
      ...(await loadInitialValues?.(deps)),
    }),
    onSave: record.create,
  };
  const editProps = {
    title: `${isReadOnly ? 'View' : 'Edit'} ${noun}`,
    loadValues: (deps) => record.getFormValues(deps, recordId),
    onSave: (deps, values) => record.update(deps, recordId, values),
    deletion: {
      label: `Delete ${noun}`,
      confirm: () => confirmDeletion({ title: `Delete this ${noun}?`, message: deletionMessage }),
      run: (deps) => record.remove(deps, recordId),
      ...(hasDetailScreen && { onDeleted: () => navigation.pop(2) }),
    },
  };

  return (
    <RecordForm
      subtitle={houseName}
      schema={record.schema}
      isReadOnly={isReadOnly}
      {...(recordId ? editProps : addProps)}
      {...formProps}
    />
  );
}
