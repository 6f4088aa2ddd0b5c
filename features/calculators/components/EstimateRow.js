// A row of listEstimates, with its main result and its date. Other props go to ListRow.
import ListRow from '../../../components/common/ListRow';
import { findOption } from '../../../utils/collections';
import { formatDate, toCalendarDate } from '../../../utils/dates';
import { describeResult } from '../services/calculatorValues';
import { CALCULATORS } from '../services/definitions';
import CalculatorIcon from './CalculatorIcon';

export default function EstimateRow({ estimate, ...props }) {
  const calculator = findOption(CALCULATORS, estimate.calculator);
  return (
    <ListRow
      leading={<CalculatorIcon calculator={calculator} />}
      title={estimate.name}
      subtitle={calculator.label}
      value={describeResult(calculator, estimate).headline.value}
      detail={formatDate(toCalendarDate(new Date(estimate.createdAt)))}
      {...props}
    />
  );
}
