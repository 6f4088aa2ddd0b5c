// Adds a house, or edits or deletes route.params.houseId.
import RecordForm from '../../../components/forms/RecordForm';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import { formatCount } from '../../../utils/numbers';
import HouseFields from '../components/HouseFields';
import useHouse from '../hooks/useHouse';
import useHouseNavigation from '../hooks/useHouseNavigation';
import { houseSchema } from '../services/houseSchema';
import {
  countHouseRecords,
  createHouse,
  deleteHouse,
  getHouseDefaults,
  getHouseFormValues,
  updateHouse,
} from '../services/houseService';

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

export default function HouseFormScreen({ navigation, route }) {
  const { houseId, initialValues } = route.params ?? {};
  const { house } = useHouse(houseId);
  const { showDashboard, showHouseList } = useHouseNavigation();

  const addProps = {
    title: initialValues?.status === 'Completed' ? 'Add an existing home' : 'Add a house',
    loadValues: (deps) => ({ ...getHouseDefaults(deps, initialValues?.status), ...initialValues }),
    onSave: createHouse,
    onSaved: showDashboard,
  };
  const editProps = {
    title: 'Edit house',
    loadValues: (deps) => getHouseFormValues(deps, houseId),
    onSave: (deps, values) => updateHouse(deps, houseId, values),
    onSaved: (savedHouse) => (savedHouse.status === house.status ? navigation.goBack() : showDashboard(savedHouse)),
    deletion: {
      label: 'Delete house',
      confirm: (deps) => confirmHouseDeletion(deps, house),
      run: (deps) => deleteHouse(deps, houseId),
      onDeleted: () => showHouseList(house),
    },
  };

  return (
    <RecordForm schema={houseSchema} {...(houseId ? editProps : addProps)}>
      <HouseFields isNew={!houseId} />
    </RecordForm>
  );
}
