// The owner's wording of quantities and stock warnings. A material is a result of getMaterial.
import { formatRupees } from '../../../utils/money';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { MOVE_KINDS, SINGULAR_UNITS } from '../constants';

const getSingularUnit = (unit) => SINGULAR_UNITS.get(unit) ?? unit;
export const getUnitLabel = (quantity, unit) => (Math.abs(quantity) === 1 ? getSingularUnit(unit) : unit);
export const formatQuantityNumber = (quantity) => formatNumber(quantity, 3);

export function formatStockQuantity(quantity, unit) {
  return `${formatQuantityNumber(quantity)} ${getUnitLabel(quantity, unit)}`;
}

export function formatStockChange(quantity, unit) {
  return `${quantity < 0 ? '−' : '+'}${formatStockQuantity(Math.abs(quantity), unit)}`;
}

export function formatUnitRate(ratePaise, unit) {
  return `${formatRupees(ratePaise)} ${unit === 'nos' ? 'each' : `per ${getSingularUnit(unit)}`}`;
}

export function describeStockMove({ kind, note, supplierName }) {
  return (kind === 'Use' ? note : supplierName) || MOVE_KINDS[kind].label;
}

/** Returns null if the material has no stock or no recent use. */
export function describeDaysLeft({ stock, daysLeft }) {
  if (daysLeft === null || stock === 0) return null;
  return daysLeft === 0 ? 'less than a day left' : `about ${formatCount(daysLeft, 'day')} left`;
}

export function describeStockLevel(material) {
  if (material.stock === 0) return 'none left';
  const daysLeftText = describeDaysLeft(material);
  return `${formatStockQuantity(material.stock, material.unit)}${daysLeftText ? `, ${daysLeftText}` : ' left'}`;
}

/** @param materials A non-empty result of listStockWarnings. */
export function describeStockWarnings([material, ...otherMaterials]) {
  if (otherMaterials.length === 0) return `${material.name} is ${material.isLowStock ? 'low' : 'running out'}`;
  return `${material.name} and ${otherMaterials.length === 1 ? otherMaterials[0].name : `${otherMaterials.length} more`} are low`;
}
