// Moves a house from Planning to UnderConstruction, which changes the default stage of its photos.
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import { useDeps } from '../../contexts/DepsContext';
import { showToast } from '../../contexts/overlays';
import { updateHouse } from '../../features/houses/services/houseService';

export default function PlanningCard({ houseId }) {
  const deps = useDeps();

  async function startConstruction() {
    await updateHouse(deps, houseId, { status: 'UnderConstruction' });
    showToast('The house is now under construction');
  }

  return (
    <Card>
      <AppText tone="secondary">This house is still in Planning, so new photos are tagged Before.</AppText>
      <Button variant="secondary" icon="hammer-outline" label="Work has started" onPress={startConstruction} />
    </Card>
  );
}
