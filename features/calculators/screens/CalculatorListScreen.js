// The Calculators tab.
import Footnote from '../../../components/common/Footnote';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import CalculatorGrid from '../components/CalculatorGrid';
import { QUANTITY_ADVICE } from '../constants';
import { CALCULATOR_GROUPS } from '../services/definitions';

export default function CalculatorListScreen({ navigation }) {
  const openCalculator = ({ key }) => navigation.navigate(ROUTES.calculator, { calculator: key });
  const openEstimates = () => navigation.navigate(ROUTES.estimateList);
  return (
    <Screen
      kind="root"
      title="Calculators"
      actions={[{ icon: 'bookmarks-outline', label: 'Saved estimates', onPress: openEstimates }]}
    >
      {CALCULATOR_GROUPS.map(({ title, calculators }) => (
        <Section key={title} title={title}>
          <CalculatorGrid calculators={calculators} onOpen={openCalculator} />
        </Section>
      ))}
      <Footnote text={QUANTITY_ADVICE} />
    </Screen>
  );
}
