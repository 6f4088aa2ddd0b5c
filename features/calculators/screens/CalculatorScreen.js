// Opens the calculator route.params.calculator. Without houseId, it starts from the newest house that is being built.
import QueryStatus from '../../../components/common/QueryStatus';
import Screen from '../../../components/common/Screen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findOption } from '../../../utils/collections';
import { listHouses } from '../../houses/services/houseService';
import CalculatorEditor from '../components/CalculatorEditor';
import { CALCULATORS } from '../services/definitions';

export default function CalculatorScreen({ route }) {
  const calculator = findOption(CALCULATORS, route.params.calculator);
  const houseQuery = useLiveQuery(listHouses);
  const headerProps = { title: calculator.label, subtitle: calculator.subtitle ?? calculator.detail };
  if (!houseQuery.data) {
    return (
      <Screen {...headerProps}>
        <QueryStatus query={houseQuery} />
      </Screen>
    );
  }

  const defaultHouse = houseQuery.data.findLast((house) => house.status !== 'Completed');
  const { houseId = defaultHouse?.id ?? null, inputs, units } = route.params;
  return (
    <CalculatorEditor
      key={JSON.stringify(route.params)}
      {...headerProps}
      calculator={calculator}
      houses={houseQuery.data}
      initialHouseId={houseId}
      initialInputs={inputs}
      initialUnits={units}
    />
  );
}
