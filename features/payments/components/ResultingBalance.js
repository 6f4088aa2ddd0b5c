// The line above Save that states the balance which the form leads to.
import Footnote from '../../../components/common/Footnote';
import { describeResultingBalance } from '../services/paymentText';

export default function ResultingBalance({ balancePaise }) {
  return <Footnote icon="wallet-outline" tone="secondary" text={describeResultingBalance(balancePaise)} />;
}
