// Saved estimates, spread over the days of the build.
import { LAKH, M_PER_FOOT } from '../../features/calculators/constants';
import { createEstimate } from '../../features/calculators/services/estimateService';

const USUAL_ESTIMATE_COUNT = 20;
const MIN_ESTIMATE_COUNT = 6;

function listTemplates({ builtUpSqft, budgetPaise }) {
  return [
    ['First estimate', 'ConstructionCost', { builtUpSqft, ratePaisePerSqft: 210_000 }],
    ['Home loan, 15 years', 'Emi', { principalPaise: 28 * LAKH, annualRatePercent: 8.65, tenureMonths: 180 }],
    ['Budget by category', 'BudgetPlan', { totalBudgetPaise: budgetPaise, builtUpSqft }],
    ['Ground floor walls', 'Bricks', { lengthM: 186 * M_PER_FOOT, openingAreaSqft: 240 }],
    ['Roof slab', 'Concrete', { mode: 'Dimensions', lengthM: 36 * M_PER_FOOT, widthM: 25 * M_PER_FOOT }],
    ['Stairs to the first floor', 'Staircase', { floorHeightM: 10.5 * M_PER_FOOT }],
    ['Roof slab bars', 'Steel', { mode: 'BarWeight', barDiameterMm: 10, barLengthM: 25 * M_PER_FOOT, barCount: 74 }],
    ['Hall tiles', 'Tiles', { lengthM: 18 * M_PER_FOOT, widthM: 14 * M_PER_FOOT }],
    ['Inside painting', 'Paint', { mode: 'Area', surfaceAreaSqft: 5200 }],
    ['Compound wall', 'CompoundWall', { plotLengthM: 60 * M_PER_FOOT, plotWidthM: 40 * M_PER_FOOT }],
  ];
}

export async function generateEstimates(deps, { house, dates, scale }) {
  const templates = listTemplates(house);
  const estimateCount = Math.max(MIN_ESTIMATE_COUNT, Math.round(USUAL_ESTIMATE_COUNT * scale));
  for (let index = 0; index < estimateCount; index += 1) {
    const [title, calculator, inputs] = templates[index % templates.length];
    const revision = Math.floor(index / templates.length);
    const createdAt = new Date(`${dates[Math.floor((index * dates.length) / estimateCount)]}T10:00:00`);
    await createEstimate(
      { ...deps, clock: { getCurrentTime: () => createdAt } },
      { houseId: house.id, name: revision > 0 ? `${title}, revision ${revision}` : title, calculator, inputs },
    );
  }
}
