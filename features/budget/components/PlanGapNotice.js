// Says how far the planned amounts fall short of the house's budget, or exceed it.
import Notice from '../../../components/common/Notice';
import { formatRupees } from '../../../utils/money';

export default function PlanGapNotice({ plannedPaise, budgetPaise }) {
  if (budgetPaise === 0) return null;
  const gapText = formatRupees(Math.abs(budgetPaise - plannedPaise));
  const budgetText = `the ${formatRupees(budgetPaise)} budget`;
  if (plannedPaise > budgetPaise)
    return <Notice tone="warning" message={`The plan is ${gapText} above ${budgetText}.`} />;
  if (plannedPaise < budgetPaise) return <Notice message={`${gapText} of ${budgetText} is not planned yet.`} />;
  return <Notice tone="success" message={`The plan adds up to ${budgetText}.`} />;
}
