// The plot area, typed in the chosen unit and held in square feet.
import { useFormContext, useWatch } from 'react-hook-form';
import SegmentedControl from '../../../components/common/SegmentedControl';
import NumberField from '../../../components/forms/NumberField';
import useFormField from '../../../components/forms/useFormField';
import { findOption } from '../../../utils/collections';
import { formatNumber, parseDecimal } from '../../../utils/numbers';
import { PLOT_AREA_UNITS } from '../constants';

function convertToSqft(area, unitKey) {
  return area === null ? null : Number((area * findOption(PLOT_AREA_UNITS, unitKey).sqftPerUnit).toFixed(3));
}

export default function PlotAreaField() {
  const form = useFormContext();
  const plotAreaSqft = useWatch({ name: 'plotAreaSqft' });
  const { value: unitKey, setValue: setUnitKey } = useFormField('plotAreaUnit');
  const { sqftPerUnit } = findOption(PLOT_AREA_UNITS, unitKey);
  const formatArea = (sqft) => formatNumber(sqft / sqftPerUnit, 4);
  const hasArea = typeof plotAreaSqft === 'number';

  // The typed number stays, so that "5" followed by "cents" means 5 cents.
  function changeUnit(nextUnitKey) {
    if (hasArea) form.setValue('plotAreaSqft', convertToSqft(parseDecimal(formatArea(plotAreaSqft)), nextUnitKey));
    setUnitKey(nextUnitKey);
  }

  return (
    <NumberField
      name="plotAreaSqft"
      label="Plot area"
      detail={hasArea && sqftPerUnit !== 1 && `= ${formatNumber(plotAreaSqft)} sq ft`}
      parse={(text) => convertToSqft(parseDecimal(text), unitKey)}
      format={formatArea}
      accessory={
        <SegmentedControl label="Plot area unit" options={PLOT_AREA_UNITS} value={unitKey} onChange={changeUnit} />
      }
    />
  );
}
