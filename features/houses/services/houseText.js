// Display text of a house.
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

/** Returns the city with the handover date of a Completed house, or else with the built-up area. */
export function describeHouse({ city, builtUpSqft, status, handoverDate }) {
  const areaText = builtUpSqft > 0 && `${formatNumber(builtUpSqft)} sq ft`;
  return joinDetails(city, status === 'Completed' && handoverDate ? `Completed ${formatDate(handoverDate)}` : areaText);
}
