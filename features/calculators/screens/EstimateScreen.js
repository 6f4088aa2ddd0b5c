// Shows route.params.estimateId with the results that it had when it was saved.
import Button from '../../../components/common/Button';
import QueryStatus from '../../../components/common/QueryStatus';
import Screen from '../../../components/common/Screen';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findOption } from '../../../utils/collections';
import { formatDate, toCalendarDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import useHouse from '../../houses/hooks/useHouse';
import CalculatorResult from '../components/CalculatorResult';
import FigureSection from '../components/FigureSection';
import { describeInputs, describeResult } from '../services/calculatorValues';
import { CALCULATORS } from '../services/definitions';
import { deleteEstimate, getEstimate } from '../services/estimateService';
import { shareEstimate } from '../services/estimateSharing';

export default function EstimateScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const deps = useDeps();
  const query = useLiveQuery(getEstimate, estimateId);
  const estimate = query.data;
  const { house } = useHouse(estimate?.houseId);
  if (!estimate) {
    return (
      <Screen title="Saved estimate">
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const { houseId, inputs, outputs, units } = estimate;
  const calculator = findOption(CALCULATORS, estimate.calculator);
  const openCalculator = () =>
    navigation.navigate(ROUTES.calculator, { calculator: calculator.key, houseId, inputs, units });

  async function confirmAndDelete() {
    const message = 'The budget and expenses of the house stay as they are.';
    if (!(await confirmDeletion({ title: 'Delete this estimate?', message }))) return;
    await deleteEstimate(deps, estimateId);
    navigation.goBack();
  }

  return (
    <Screen
      title={estimate.name}
      subtitle={joinDetails(formatDate(toCalendarDate(new Date(estimate.createdAt))), house?.name)}
      actions={[
        { icon: 'share-outline', label: 'Share', onPress: () => shareEstimate(deps, calculator, estimate) },
        {
          icon: 'create-outline',
          label: 'Rename or move',
          onPress: () => navigation.navigate(ROUTES.estimateForm, { estimateId }),
        },
        { icon: 'trash-outline', label: 'Delete estimate', tone: 'danger', onPress: confirmAndDelete },
      ]}
      footer={<Button icon="calculator-outline" label="Open in the calculator" onPress={openCalculator} />}
    >
      <CalculatorResult
        calculator={calculator}
        result={describeResult(calculator, estimate)}
        inputs={inputs}
        outputs={outputs}
        units={units}
        inputSection={<FigureSection title="Based on" figures={describeInputs(calculator, estimate)} />}
      />
    </Screen>
  );
}
