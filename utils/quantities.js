// Quantities are stored as integer thousandths, so that their sums are exact. A null quantity stays null.
import { scalePaise } from './money';

const THOUSANDTHS_PER_UNIT = 1000;

export function toThousandths(quantity) {
  return quantity === null ? null : Math.round(quantity * THOUSANDTHS_PER_UNIT);
}

export function fromThousandths(thousandths) {
  return thousandths === null ? null : thousandths / THOUSANDTHS_PER_UNIT;
}

/** Returns the price of quantity at ratePaise per unit. */
export function calculatePricePaise(quantity, ratePaise) {
  return scalePaise(ratePaise, toThousandths(quantity), THOUSANDTHS_PER_UNIT);
}

/** Returns the price per unit, or null if quantity is below one thousandth. */
export function calculateRatePaise(quantity, pricePaise) {
  const thousandths = toThousandths(quantity);
  return thousandths > 0 ? scalePaise(pricePaise, THOUSANDTHS_PER_UNIT, thousandths) : null;
}
