// The categories of a budget plan as bars, largest first.
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import ProgressBar from '../../../components/common/ProgressBar';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import { COLORS } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import { EXPENSE_CATEGORIES } from '../../expenses/constants';
import { formatPercent } from '../services/definitions/figures';

export default function BudgetSplitCard({ outputs: { categoryRows } }) {
  const rows = categoryRows
    .filter((row) => row.amountPaise > 0)
    .sort((left, right) => right.sharePercent - left.sharePercent);
  return (
    <Section title="Where the money goes">
      <Card>
        <Column gap="md">
          {rows.map(({ category, sharePercent, amountPaise }) => (
            <Column key={category} gap="xs" accessible>
              <Row>
                <AppText variant="small" isFlexible>
                  {findOption(EXPENSE_CATEGORIES, category).label}
                  <AppText variant="small" tone="muted">{` · ${formatPercent(sharePercent)}`}</AppText>
                </AppText>
                <AppText variant="label" isNumeric>
                  {formatRupees(amountPaise)}
                </AppText>
              </Row>
              <ProgressBar segments={[{ value: sharePercent, color: COLORS.accent }]} total={rows[0].sharePercent} />
            </Column>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
