// A house on the Home tab, with its running cost and what is due first.
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Row from '../../components/common/Row';
import StatRow from '../../components/common/StatRow';
import HouseCard from '../../features/houses/components/HouseCard';
import { getDueBadge } from '../../features/houses/components/UpcomingRow';
import { useSummaryFormatter } from '../../hooks/usePreferences';
import useToday from '../../hooks/useToday';

/** @param props An entry of listHomeSummaries. */
export default function HomeCard({ house, coverPath, runningCost, comingUp: [nextItem], onPress }) {
  const formatSummary = useSummaryFormatter();
  const today = useToday();
  const footer = nextItem && (
    <Row>
      <AppText variant="small" tone="secondary" numberOfLines={1} isFlexible>
        Next: {nextItem.title}
      </AppText>
      <Badge {...getDueBadge(nextItem.date, today)} />
    </Row>
  );
  return (
    <HouseCard house={house} coverPath={coverPath} footer={footer} onPress={onPress}>
      {runningCost.totalPaise > 0 && (
        <StatRow
          stats={[
            { label: 'Last 12 months', value: formatSummary(runningCost.totalPaise) },
            { label: 'Monthly average', value: formatSummary(runningCost.monthlyPaise) },
          ]}
        />
      )}
    </HouseCard>
  );
}
