// The main card of a schedule, a vendor account or the list of schedules.
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Legend from '../../../components/common/Legend';
import Notice from '../../../components/common/Notice';
import ProgressBar from '../../../components/common/ProgressBar';
import Row from '../../../components/common/Row';
import StatRow from '../../../components/common/StatRow';
import { COLORS } from '../../../constants/theme';
import { formatRupees } from '../../../utils/money';

/**
 * @param props.stats A list of `{ label, paise, swatchColor }`.
 * @param props.totalPaise Shows a bar of this length, with a segment for each of stats that has a swatchColor.
 */
export default function BalanceHero({ label, amountPaise, overduePaise, excessPaise, totalPaise, stats }) {
  const hasBar = totalPaise !== undefined;
  const segments = stats
    .filter((stat) => stat.swatchColor)
    .map((stat) => ({ value: stat.paise, color: stat.swatchColor }));
  return (
    <>
      <Card isHero role="group" aria-label={`${label}: ${formatRupees(amountPaise)}`}>
        <Column>
          <Row isSpread isWrapping>
            <Legend label={label} color={hasBar ? COLORS.navyTrack : undefined} isOnNavy />
            {overduePaise > 0 && (
              <AppText variant="caption" tone="onNavyDanger">
                {formatRupees(overduePaise)} overdue
              </AppText>
            )}
          </Row>
          <AppText variant="hero" tone="onNavy">
            {formatRupees(amountPaise)}
          </AppText>
        </Column>
        {hasBar && <ProgressBar segments={segments} total={totalPaise} isOnNavy />}
        <StatRow isOnNavy stats={stats.map((stat) => ({ ...stat, value: formatRupees(stat.paise) }))} />
      </Card>
      {excessPaise > 0 && (
        <Notice tone="accent" icon="wallet-outline" message={`Advance with vendor: ${formatRupees(excessPaise)}`} />
      )}
    </>
  );
}
