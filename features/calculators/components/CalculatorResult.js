// A live or saved result: figures, warnings, picture, working and advice. Children follow the warnings.
import Footnote from '../../../components/common/Footnote';
import Notice from '../../../components/common/Notice';
import BudgetSplitCard from './BudgetSplitCard';
import FigureSection from './FigureSection';
import RepaymentCard from './RepaymentCard';
import ResultCard from './ResultCard';
import StaircaseCard from './StaircaseCard';
import StepsCard from './StepsCard';

const PICTURES = { BudgetPlan: BudgetSplitCard, Emi: RepaymentCard, Staircase: StaircaseCard };

/**
 * @param props.onOpenLink Takes an entry of result.links. Without it, no links show.
 * @param props.inputSection An element before the working, which lists the inputs of a saved result.
 */
export default function CalculatorResult({
  calculator,
  result,
  inputs,
  outputs,
  units,
  onOpenLink,
  inputSection,
  children,
}) {
  const Picture = PICTURES[calculator.key];
  return (
    <>
      <ResultCard headline={result.headline} figures={result.figures} />
      {result.warnings.map(({ message }) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {children}
      {result.details && <FigureSection {...result.details} />}
      {Picture && <Picture inputs={inputs} outputs={outputs} units={units} />}
      {onOpenLink &&
        result.links.map((link) => (
          <Notice
            key={link.label}
            tone="accent"
            icon="calculator-outline"
            message={link.label}
            onPress={() => onOpenLink(link)}
          />
        ))}
      {inputSection}
      <StepsCard steps={result.steps} />
      {Boolean(result.note) && <Footnote icon="reader-outline" text={result.note} />}
      <Footnote text={result.advice} />
    </>
  );
}
