// The fields and live result of any calculator.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import SelectButton from '../../../components/common/SelectButton';
import { pickOption } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import useCalculatorForm from '../hooks/useCalculatorForm';
import useCalculatorUnits from '../hooks/useCalculatorUnits';
import { getHouseChanges, getHouseInputs } from '../services/calculatorValues';
import { shareEstimate } from '../services/estimateSharing';
import { NO_HOUSE_LABEL, buildHouseOptions } from '../services/houseOptions';
import BudgetActions from './BudgetActions';
import CalculatorFields from './CalculatorFields';
import CalculatorFooter from './CalculatorFooter';
import CalculatorResult from './CalculatorResult';
import CategoryBudgetActions from './CategoryBudgetActions';

const PLAN_ACTIONS = { ConstructionCost: BudgetActions, BudgetPlan: CategoryBudgetActions };

/** Other props go to Screen. */
export default function CalculatorEditor({
  calculator,
  houses,
  initialHouseId,
  initialInputs,
  initialUnits,
  ...screenProps
}) {
  const deps = useDeps();
  const navigation = useNavigation();
  const [houseId, setHouseId] = useState(initialHouseId);
  const findHouse = (id) => houses.find((house) => house.id === id);
  const house = findHouse(houseId);
  const unitState = useCalculatorUnits(initialUnits);
  const { units } = unitState;
  const formState = useCalculatorForm(calculator, initialInputs ?? getHouseInputs(calculator, house), units);
  const { form, inputs, outputs, result, errorSummary } = formState;
  const PlanActions = PLAN_ACTIONS[calculator.key];

  async function chooseHouse() {
    const id = await pickOption({ title: 'House', options: buildHouseOptions(houses), selectedKey: houseId });
    if (id === undefined || id === houseId) return;
    setHouseId(id);
    if (id !== null) formState.setValues(getHouseChanges(calculator, form.getValues(), house, findHouse(id)));
  }

  function openEstimateForm() {
    const initialValues = { name: calculator.label, houseId, calculator: calculator.key, inputs, units };
    navigation.navigate(ROUTES.estimateForm, { initialValues });
  }

  const openLink = (link) =>
    navigation.push(ROUTES.calculator, { calculator: link.calculator, inputs: link.inputs, houseId });
  const shareResult = () => shareEstimate(deps, calculator, { name: calculator.label, inputs, outputs, units });

  return (
    <Screen
      {...screenProps}
      actions={[{ icon: 'share-outline', label: 'Share', isDisabled: !result, onPress: shareResult }]}
      footer={<CalculatorFooter headline={result?.headline} errorSummary={errorSummary} onSave={openEstimateForm} />}
    >
      {calculator.houseColumns && houses.length > 0 && (
        <SelectButton label="House" text={house?.name} placeholder={NO_HOUSE_LABEL} onPress={chooseHouse} />
      )}
      <FormProvider {...form}>
        <CalculatorFields calculator={calculator} editor={{ ...formState, ...unitState }} />
      </FormProvider>
      {result ? (
        <CalculatorResult
          calculator={calculator}
          result={result}
          inputs={inputs}
          outputs={outputs}
          units={units}
          onOpenLink={openLink}
        >
          {PlanActions && <PlanActions house={house} inputs={inputs} outputs={outputs} />}
        </CalculatorResult>
      ) : (
        <Notice message="The result shows as soon as the marked figures are corrected." />
      )}
    </Screen>
  );
}
