// Lists the saved estimates of route.params.houseId, or all of them.
import RecordList from '../../../components/common/RecordList';
import { pickOption } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useHouse from '../../houses/hooks/useHouse';
import EstimateRow from '../components/EstimateRow';
import { CALCULATORS } from '../services/definitions';
import { listEstimates } from '../services/estimateService';
import { NO_HOUSE_LABEL } from '../services/houseOptions';

export default function EstimateListScreen({ navigation, route }) {
  const { houseId } = route.params ?? {};
  const { houseName } = useHouse(houseId);
  const query = usePagedQuery(listEstimates, { houseId });

  async function openCalculator() {
    const calculator = await pickOption({ title: 'Calculator', options: CALCULATORS });
    if (calculator) navigation.navigate(ROUTES.calculator, { calculator, houseId });
  }

  function renderRow(estimate) {
    return (
      <EstimateRow
        estimate={estimate}
        {...(!houseId && { subtitle: estimate.houseName ?? NO_HOUSE_LABEL })}
        onPress={() => navigation.navigate(ROUTES.estimate, { estimateId: estimate.id })}
      />
    );
  }

  return (
    <RecordList
      title="Saved estimates"
      subtitle={houseId && houseName}
      query={query}
      renderRow={renderRow}
      emptyState={{
        icon: 'calculator-outline',
        title: 'No saved estimates yet',
        message:
          'Work out a slab, a wall or a loan and press Save to house. The figures stay here just as you saved them.',
      }}
      addLabel="New estimate"
      onAdd={openCalculator}
    />
  );
}
