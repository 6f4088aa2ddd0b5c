// The first few payments that are overdue or due soon, with a link to all of them.
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Section from '../../../components/common/Section';
import { sumBy } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import { DUE_WINDOW_DAY_COUNT } from '../constants';
import DueRow from './DueRow';

const MAX_ROW_COUNT = 4;

/** @param props.dues The result of listDueInstallments. */
export default function DueSection({ dues, onOpenAll }) {
  if (dues.length === 0) return null;
  const title = `${dues[0].status === 'Overdue' ? 'Overdue and due' : 'Due'} in ${DUE_WINDOW_DAY_COUNT} days`;
  return (
    <Section title={title} detail={formatRupees(sumBy(dues, 'outstandingPaise'))}>
      <Card isList>
        {dues.slice(0, MAX_ROW_COUNT).map((due) => (
          <DueRow key={due.id} due={due} />
        ))}
        {dues.length > MAX_ROW_COUNT && (
          <Button variant="link" label={`See all ${formatNumber(dues.length)}`} onPress={onOpenAll} />
        )}
      </Card>
    </Section>
  );
}
