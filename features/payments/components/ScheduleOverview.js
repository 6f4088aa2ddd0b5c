// The top of a schedule's page: its amounts, and Call and WhatsApp.
import Column from '../../../components/common/Column';
import Footnote from '../../../components/common/Footnote';
import { COLORS } from '../../../constants/theme';
import { formatRupees } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import ContactActions from '../../contacts/components/ContactActions';
import BalanceHero from './BalanceHero';

/** @param props.schedule A result of getSchedule. */
export default function ScheduleOverview({ schedule }) {
  const { houseId, totalPaise, unscheduledPaise, quantity, unit, ratePaise } = schedule;
  const contact = { id: schedule.contactId, name: schedule.vendorName, phone: schedule.vendorPhone };
  return (
    <Column gap="sm">
      <BalanceHero
        label="Pending"
        amountPaise={schedule.pendingPaise}
        excessPaise={schedule.excessPaise}
        totalPaise={totalPaise}
        stats={[
          { label: 'Advance', paise: schedule.advancePaise, swatchColor: COLORS.accentBorder },
          { label: 'Paid', paise: schedule.paidPaise, swatchColor: COLORS.onNavyAccent },
          { label: 'Total', paise: totalPaise },
        ]}
      />
      <ContactActions houseId={houseId} contact={contact} />
      {quantity !== null && (
        <Footnote
          icon="resize-outline"
          text={`Agreed as ${formatNumber(quantity, 3)} ${unit} × ${formatRupees(ratePaise)}`}
        />
      )}
      {schedule.kind === 'Contract' && unscheduledPaise > 0 && (
        <Footnote text={`${formatRupees(unscheduledPaise)} not scheduled yet`} />
      )}
    </Column>
  );
}
