// Builders of the text in a result. A figure is `{ label, value, caption, purchase }`, and a step of the working is
// `[label, expression, value]`.
import { formatRupees, roundToRupee } from '../../../../utils/money';
import { formatCount, formatNumber } from '../../../../utils/numbers';
import { joinDetails } from '../../../../utils/text';
import { CEMENT_BAG_M3, CFT_PER_UNIT, M2_PER_SQFT, M3_PER_CFT } from '../../constants';
import { DRY_MORTAR_FACTOR, toCft } from '../formulas/materials';
import { roundHalfUp } from '../formulas/rounding';

export const formatWholeRupees = (paise) => formatRupees(roundToRupee(paise));
export const formatSqft = (areaSqft) => `${formatNumber(areaSqft)} sq ft`;
export const formatM2 = (areaM2) => `${formatNumber(areaM2)} m²`;
export const formatM3 = (volumeM3) => `${formatNumber(volumeM3, 3)} m³`;
export const formatCft = (volumeCft) => `${formatNumber(volumeCft)} cft`;
export const formatKg = (weightKg) => `${formatNumber(weightKg)} kg`;
export const formatMm = (lengthMm) => `${formatNumber(lengthMm, 1)} mm`;
export const formatBags = (bagCount) => formatCount(bagCount, 'bag');
export const formatLitres = (litres) => formatCount(litres, 'litre');
export const formatPercent = (percent) => `${formatNumber(percent)}%`;

export function formatFigure({ label, value, caption, purchase }) {
  return `${label}: ${joinDetails(value, caption, purchase)}`;
}

export function formatStep([label, expression, value]) {
  return `${label}: ${expression} = ${value}`;
}

export function describeAmount(label, paise, caption) {
  return { label, value: formatWholeRupees(paise), caption };
}

/** Describes an exact quantity and, if purchaseQuantity is given, the quantity to buy. */
export function describeQuantity(label, formatQuantity, quantity, purchaseQuantity) {
  const purchase = purchaseQuantity === undefined ? undefined : `Buy ${formatQuantity(purchaseQuantity)}`;
  return { label, value: formatQuantity(quantity), purchase };
}

export function describeArea(label, areaSqft, purchaseSqft) {
  return { ...describeQuantity(label, formatSqft, areaSqft, purchaseSqft), caption: formatM2(areaSqft * M2_PER_SQFT) };
}

export function describeVolume(label, volumeCft, purchaseCft, volumeM3 = volumeCft * M3_PER_CFT) {
  const caption = joinDetails(formatM3(volumeM3), formatCount(volumeCft / CFT_PER_UNIT, 'unit'));
  return { ...describeQuantity(label, formatCft, volumeCft, purchaseCft), caption };
}

/** An output in m³ has 3 decimals, which fix only 1 decimal of its cft. */
export function describeVolumeM3(label, volumeM3) {
  return describeVolume(label, roundHalfUp(toCft(volumeM3), 1), undefined, volumeM3);
}

export function describeSteel(steelKg, purchaseKg) {
  const caption = joinDetails(formatCount(steelKg / 1000, 'tonne'), formatCount(steelKg / 100, 'quintal'));
  return { ...describeQuantity('Steel', formatKg, steelKg, purchaseKg), caption };
}

export function describeCementAndSand(outputs) {
  return [
    describeQuantity('Cement', formatBags, outputs.cementBagCount, outputs.purchaseCementBagCount),
    describeVolume('Sand', outputs.sandCft, outputs.purchaseSandCft),
  ];
}

export function buildPurchaseStep(label, quantity, { wastagePercent }, purchaseText) {
  const wastageText = wastagePercent > 0 ? ` + ${formatPercent(wastagePercent)} wastage` : '';
  return [label, `${formatNumber(quantity)}${wastageText}, rounded up`, purchaseText];
}

/** @param terms A list of `[quantity, ratePaise]`. */
export function buildCostStep(label, terms, totalPaise) {
  const expression = terms
    .map(([quantity, ratePaise]) => `${formatNumber(quantity)} × ${formatRupees(ratePaise)}`)
    .join(' + ');
  return [label, expression, formatWholeRupees(totalPaise)];
}

export function buildMortarSteps({ mortarSandParts }, { wetMortarM3, cementBagCount, sandCft }, extraCementText = '') {
  const cementText = `${formatNumber(wetMortarM3, 3)} × ${DRY_MORTAR_FACTOR} ÷ ${formatNumber(1 + mortarSandParts)}`;
  return [
    ['Cement', `${cementText} ÷ ${CEMENT_BAG_M3}${extraCementText}`, formatBags(cementBagCount)],
    ['Sand', `${cementText} × ${formatNumber(mortarSandParts)}, in cft`, formatCft(sandCft)],
  ];
}
