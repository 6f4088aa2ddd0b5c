// Adds a house, or edits or deletes route.params.houseId.
import RecordForm from '../../../components/forms/RecordForm';
import { confirmAction, confirmDeletion } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { formatCount } from '../../../utils/numbers';
import HouseFields from '../components/HouseFields';
import useHouse from '../hooks/useHouse';
import useHouseNavigation from '../hooks/useHouseNavigation';
import { houseSchema } from '../services/houseSchema';
import {
  countHouseRecords,
  createHouse,
  deleteHouse,
  getHouse,
  getHouseDefaults,
  getHouseFormValues,
  updateHouse,
} from '../services/houseService';
import { countHomeRecords, describeReopening, getStatusTransition } from '../services/statusTransitions';

async function confirmHouseDeletion(deps, house) {
  const title = `Delete ${house.name}?`;
  const recordCount = await countHouseRecords(deps, house.id);
  if (recordCount === 0) return confirmDeletion({ title, message: 'It has no records yet.' });
  return confirmDeletion({
    title,
    message: `Its ${formatCount(recordCount, 'record')} will be deleted too, with every bill, photo and document. This cannot be undone.`,
    requiredInput: { label: 'Type the name of the house to confirm', text: house.name },
  });
}

async function confirmReopening(deps, house) {
  const message = describeReopening(house, await countHomeRecords(deps, house.id));
  return confirmAction({ title: `Reopen ${house.name}?`, message, confirmLabel: 'Reopen', cancelLabel: 'Not now' });
}

export default function HouseFormScreen({ navigation, route }) {
  const { houseId, initialValues } = route.params ?? {};
  const { house } = useHouse(houseId);
  const { showDashboard, showHouseList } = useHouseNavigation();

  async function confirmEdit(deps, values) {
    const storedHouse = await getHouse(deps, houseId);
    const { isReopening } = getStatusTransition(storedHouse.status, values.status);
    return (!isReopening || (await confirmReopening(deps, storedHouse))) && values;
  }

  // A change to Completed saves only the other fields; the handover screen sets the status.
  async function saveEdit(deps, values) {
    const storedStatus = (await getHouse(deps, houseId)).status;
    const transition = getStatusTransition(storedStatus, values.status);
    const fields = transition.isCompleting ? { ...values, status: storedStatus } : values;
    return { ...transition, savedHouse: await updateHouse(deps, houseId, fields) };
  }

  function closeEdit({ savedHouse, isCompleting, isReopening }) {
    if (isCompleting) navigation.replace(ROUTES.handover, { houseId });
    else if (isReopening) showDashboard(savedHouse);
    else navigation.goBack();
  }

  const addProps = {
    title: initialValues?.status === 'Completed' ? 'Add an existing home' : 'Add a house',
    loadValues: (deps) => ({ ...getHouseDefaults(deps, initialValues?.status), ...initialValues }),
    onSave: createHouse,
    onSaved: showDashboard,
  };
  const editProps = {
    title: 'Edit house',
    loadValues: (deps) => getHouseFormValues(deps, houseId),
    confirmSave: confirmEdit,
    onSave: saveEdit,
    onSaved: closeEdit,
    deletion: {
      label: 'Delete house',
      confirm: (deps) => confirmHouseDeletion(deps, house),
      run: (deps) => deleteHouse(deps, houseId),
      onDeleted: () => showHouseList(house),
    },
  };

  return (
    <RecordForm schema={houseSchema} {...(houseId ? editProps : addProps)}>
      <HouseFields isNew={!houseId} storedStatus={house?.status} />
    </RecordForm>
  );
}
