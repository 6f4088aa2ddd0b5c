// Generates believable houses for the dev panel, the tests and the benchmark.
import { completeHouse, createHouse } from '../../features/houses/services/houseService';
import { runTransaction } from '../../services/database/transactions';
import { addCalendarDays, getToday } from '../../utils/dates';
import { generateDiary } from './diary';
import { generateDocuments } from './documents';
import { generateEstimates } from './estimates';
import { generateExpenseImport } from './expenseImport';
import { generateExpenses } from './expenses';
import { generateHomeRecords } from './home';
import { generateMaterials } from './materials';
import { generatePayments } from './payments';
import { generatePhotos } from './photos';
import { createRandom } from './random';
import { generateVendors } from './vendors';

// scale multiplies the record counts of a usual house. dayCount is the length of the build.
const SIZES = {
  small: { scale: 0.06, dayCount: 190 },
  usual: { scale: 1, dayCount: 400 },
  large: { scale: 10, dayCount: 730 },
};

const BUILDING_HOUSE = { name: 'Anna Nagar house', city: 'Madurai', plotAreaSqft: 2400, builtUpSqft: 1800 };
const COMPLETED_HOUSE = { name: 'Thirunagar house', city: 'Madurai', plotAreaSqft: 1800, builtUpSqft: 1500 };
const USUAL_BUDGET_PAISE = 420_000_000;
const COMPLETED_DAYS_AGO = 1030;

// Each generator takes deps and the site of one house under construction, and runs after those before it.
const CONSTRUCTION_GENERATORS = [
  generateExpenses,
  generatePayments,
  generatePhotos,
  generateDocuments,
  generateEstimates,
  generateDiary,
  generateMaterials,
  generateExpenseImport,
];

/** Resolves to a site: `{ house, vendors, dates, scale, random, today, hasMedia }`. dates lists the build's days. */
async function generateSite(deps, context, houseFields, endDate) {
  const dates = Array.from({ length: context.dayCount }, (_, index) =>
    addCalendarDays(endDate, index + 1 - context.dayCount),
  );
  const budgetPaise = USUAL_BUDGET_PAISE * Math.max(1, context.scale);
  const house = await createHouse(deps, { ...houseFields, budgetPaise, startDate: dates[0] });
  const site = { ...context, house, dates };
  site.vendors = await generateVendors(deps, site);
  for (const generateRecords of CONSTRUCTION_GENERATORS) await generateRecords(deps, site);
  return site;
}

/**
 * Adds a house under construction of the given size and a small completed one, in one transaction.
 * Resolves to `{ houseId, homeId }`.
 * @param options.size A key of SIZES.
 * @param options.hasMedia False writes the attachment rows without their files.
 */
export function generateDemoData(deps, { size = 'small', seed = 1, hasMedia = true } = {}) {
  const today = getToday(deps);
  const context = { ...SIZES[size], random: createRandom(seed), today, hasMedia };
  return runTransaction(deps, async (deps) => {
    const site = await generateSite(deps, context, BUILDING_HOUSE, today);
    const handoverDate = addCalendarDays(today, -COMPLETED_DAYS_AGO);
    const homeSite = await generateSite(deps, { ...context, ...SIZES.small }, COMPLETED_HOUSE, handoverDate);
    const home = await completeHouse(deps, { houseId: homeSite.house.id, handoverDate });
    await generateHomeRecords(deps, { ...homeSite, house: home, scale: context.scale });
    return { houseId: site.house.id, homeId: home.id };
  });
}
