// Display text of a house.
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

/** Returns the city with the handover date or, before handover, the built-up area. */
export function describeHouse({ city, builtUpSqft, handoverDate }) {
  const areaText = builtUpSqft > 0 && `${formatNumber(builtUpSqft)} sq ft`;
  return joinDetails(city, handoverDate ? `Completed ${formatDate(handoverDate)}` : areaText);
}
