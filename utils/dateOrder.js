// Validation of two date fields against each other.
import { formatDate } from './dates';

/** Returns a `superRefine` callback that reports message at the field endName if it is before the field startName. */
export function buildDateOrderCheck(startName, endName, message) {
  return ({ [startName]: startDate, [endName]: endDate }, context) => {
    if (startDate && endDate && endDate < startDate) {
      context.addIssue({ code: 'custom', path: [endName], message: `${message}, ${formatDate(startDate)}` });
    }
  };
}
