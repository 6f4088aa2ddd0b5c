// The owner's corrections to how dates and signs are read.
import Card from '../../../components/common/Card';
import Section from '../../../components/common/Section';
import SegmentedControl from '../../../components/common/SegmentedControl';
import SwitchRow from '../../../components/common/SwitchRow';

const DATE_ORDERS = [
  { key: false, label: '3 April' },
  { key: true, label: '4 March' },
];

export default function ReadingOptions({ preview, options, onChange }) {
  const isSignReversed = Boolean(options.isSignReversed);
  return (
    <>
      <Section title="A date like 3/4/26 means">
        <SegmentedControl
          label="A date like 3/4/26 means"
          options={DATE_ORDERS}
          value={options.isMonthFirst ?? preview.dateOrder?.isMonthFirst}
          onChange={(isMonthFirst) => onChange({ isMonthFirst })}
        />
      </Section>
      {(isSignReversed || preview.rows.some((row) => row.amountPaise < 0)) && (
        <Card isList>
          <SwitchRow
            title="A minus sign means paid"
            subtitle={isSignReversed ? 'Other amounts are money received' : 'Now it means a refund'}
            value={isSignReversed}
            onChange={(value) => onChange({ isSignReversed: value })}
          />
        </Card>
      )}
    </>
  );
}
