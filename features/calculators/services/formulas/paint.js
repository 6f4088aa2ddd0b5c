// Paint, primer and putty for a room or a measured area.
import { RUPEE } from '../../constants';
import { defineNumber, defineOption, restrictToMode, runFormula } from './formula';
import { checkOpenings, defineWastage, toSqft } from './materials';
import { toPurchaseQuantity } from './rounding';
import { ROOM_RULES, getPerimeterM } from './tiles';

const PACK_SIZES_LITRES = [20, 10, 4, 1];

export const PAINT_RULES = {
  mode: defineOption(['Room', 'Area']),
  paintCoatCount: defineNumber(2, 1, 5),
  primerCoatCount: defineNumber(1, 0, 3),
  includePutty: defineOption([true, false]),
  ...restrictToMode('Room', {
    ...ROOM_RULES,
    heightM: defineNumber(3.048, 0.3, 20),
    includeCeiling: defineOption([true, false]),
    openingAreaSqft: defineNumber(37, 0, 5000),
  }),
  ...restrictToMode('Area', { surfaceAreaSqft: defineNumber(1000, 1, 200_000) }),
  paintCoverageSqftPerLitre: defineNumber(160, 10, 400),
  primerCoverageSqftPerLitre: defineNumber(120, 10, 400),
  puttyCoverageSqftPerKg: defineNumber(15, 2, 50),
  wastagePercent: defineWastage(5),
  paintRatePaisePerLitre: defineNumber(350 * RUPEE, 0, 5000 * RUPEE),
  primerRatePaisePerLitre: defineNumber(180 * RUPEE, 0, 5000 * RUPEE),
  puttyRatePaisePerKg: defineNumber(25 * RUPEE, 0, 5000 * RUPEE),
};

function getRoomAreaSqft(inputs) {
  const ceilingAreaM2 = inputs.includeCeiling ? inputs.lengthM * inputs.widthM : 0;
  return toSqft(getPerimeterM(inputs) * inputs.heightM + ceilingAreaM2) - inputs.openingAreaSqft;
}

function splitIntoPacks(totalLitres) {
  let remainingLitres = totalLitres;
  return PACK_SIZES_LITRES.map((sizeLitres) => {
    const packCount = Math.floor(remainingLitres / sizeLitres);
    remainingLitres -= packCount * sizeLitres;
    return { sizeLitres, packCount };
  });
}

function computePaint(inputs) {
  const paintAreaSqft = inputs.surfaceAreaSqft ?? getRoomAreaSqft(inputs);
  const paintLitres = (paintAreaSqft * inputs.paintCoatCount) / inputs.paintCoverageSqftPerLitre;
  const primerLitres = (paintAreaSqft * inputs.primerCoatCount) / inputs.primerCoverageSqftPerLitre;
  const puttyKg = inputs.includePutty ? paintAreaSqft / inputs.puttyCoverageSqftPerKg : 0;
  const purchasePaintLitres = toPurchaseQuantity(paintLitres, inputs.wastagePercent);
  const purchasePrimerLitres = toPurchaseQuantity(primerLitres, inputs.wastagePercent);
  const purchasePuttyKg = toPurchaseQuantity(puttyKg, inputs.wastagePercent);
  return {
    paintAreaSqft,
    paintLitres,
    primerLitres,
    puttyKg,
    purchasePaintLitres,
    purchasePrimerLitres,
    purchasePuttyKg,
    materialCostPaise:
      purchasePaintLitres * inputs.paintRatePaisePerLitre +
      purchasePrimerLitres * inputs.primerRatePaisePerLitre +
      purchasePuttyKg * inputs.puttyRatePaisePerKg,
    paintPackRows: splitIntoPacks(purchasePaintLitres),
    errors: [checkOpenings('openingAreaSqft', paintAreaSqft)],
    checks: { PuttyWithoutPrimer: inputs.includePutty && inputs.primerCoatCount === 0 },
  };
}

export function calculatePaint(inputs) {
  return runFormula(PAINT_RULES, inputs, computePaint);
}
