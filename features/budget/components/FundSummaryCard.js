// Money in hand, once any money has been recorded as received.
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import { useSummaryFormatter } from '../../../hooks/usePreferences';

/** @param props.funds The result of getFundSummary. */
export default function FundSummaryCard({ funds: { receivedPaise, inHandPaise }, onPress }) {
  const formatSummary = useSummaryFormatter();
  const rowProps =
    receivedPaise > 0
      ? {
          title: 'Money in hand',
          subtitle: `${formatSummary(receivedPaise)} received`,
          value: formatSummary(inHandPaise),
          valueTone: inHandPaise < 0 ? 'danger' : 'default',
        }
      : { title: 'Money received', subtitle: 'Add savings and loan releases to see money in hand' };
  return (
    <Card isList>
      <ListRow icon="wallet-outline" {...rowProps} hasChevron onPress={onPress} />
    </Card>
  );
}
