// The count and total of an import, before or after it is made.
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';

export default function ImportTotalCard({ label, expenseCount, totalPaise, detail }) {
  return (
    <Card isHero role="group" aria-label={label}>
      <Column>
        <AppText variant="caption" tone="onNavyMuted">
          {label} · {formatCount(expenseCount, 'expense')}
        </AppText>
        <AppText variant="hero" tone="onNavy">
          {formatRupees(totalPaise)}
        </AppText>
        <AppText variant="small" tone="onNavyMuted">
          {detail}
        </AppText>
      </Column>
    </Card>
  );
}
