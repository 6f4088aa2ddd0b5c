// The days, rate and wages of each trade of a wage sheet.
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Section from '../../../components/common/Section';
import { formatPeriod } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { getTradeLabel } from '../services/diaryText';

export default function TradeTotals({ sheet: { trades, days } }) {
  if (days.length === 0) return null;
  return (
    <Section title="By trade" detail={formatPeriod(days[0].date, days.at(-1).date)}>
      <Card isList>
        {trades.map(({ trade, ratePaise, workers, wagePaise }) => (
          <ListRow
            key={`${trade} ${ratePaise}`}
            title={getTradeLabel(trade)}
            subtitle={`${formatCount(workers, 'day')} × ${formatRupees(ratePaise)}`}
            value={formatRupees(wagePaise)}
          />
        ))}
      </Card>
    </Section>
  );
}
