import { createTestDeps } from '../../../tests/support/testDeps';
import { RecordNotFoundError } from '../../../utils/errors';
import {
  getCategoryBreakdown,
  getCategoryBudgets,
  saveCategoryBudgets,
} from '../../budget/services/categoryBudgetService';
import { HouseStatusError } from '../../houses/services/houseGuards';
import { completeHouse, createHouse, deleteHouse, getHouse } from '../../houses/services/houseService';
import { LAKH } from '../constants';
import { describeResult } from './calculatorValues';
import { CONCRETE_CALCULATOR } from './definitions/concrete';
import { createEstimate, deleteEstimate, getEstimate, listEstimates, updateEstimate } from './estimateService';
import { calculateBudgetPlan } from './formulas/budgetPlan';
import { applyBudgetPlan, applyHouseBudget } from './planService';

let deps;
let houseId;

const addEstimate = (fields) => createEstimate(deps, { houseId, name: 'Roof slab', calculator: 'Concrete', ...fields });
const listNames = async (filter) => (await listEstimates(deps, filter)).rows.map((row) => row.name);

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'Plot 27' })).id;
});

afterEach(() => jest.restoreAllMocks());

it('keeps the saved inputs and results after a default changes and after a rename', async () => {
  const { id } = await addEstimate({ inputs: { wetVolumeM3: 2 } });
  jest.replaceProperty(CONCRETE_CALCULATOR.rules.cementRatePaisePerBag, 'defaultValue', 99900);
  await updateEstimate(deps, id, { name: ' மேல் Slab ', inputs: { wetVolumeM3: 5 } });

  const estimate = await getEstimate(deps, id);
  expect(estimate).toMatchObject({
    houseId,
    searchText: 'மேல் slab concrete',
    inputs: { wetVolumeM3: 2, cementRatePaisePerBag: 40000 },
  });
  expect(describeResult(CONCRETE_CALCULATOR, estimate).figures.at(-1).value).toBe('₹11,300');
});

it('rejects invalid fields and stores nothing', async () => {
  await expect(addEstimate({ name: ' ' })).rejects.toMatchObject({ field: 'name' });
  await expect(addEstimate({ calculator: 'Roof' })).rejects.toMatchObject({ field: 'calculator' });
  await expect(addEstimate({ inputs: { wetVolumeM3: 0 } })).rejects.toThrow('wetVolumeM3 is invalid (NotPositive)');
  await expect(addEstimate({ houseId: 'missing' })).rejects.toThrow(RecordNotFoundError);
  expect(await listNames()).toEqual([]);
});

it('pages the estimates of one house, newest first', async () => {
  for (const name of ['A', 'B', 'C']) await addEstimate({ name });
  await addEstimate({ name: 'D', houseId: null });
  const { nextCursor } = await listEstimates(deps, { houseId, limit: 2 });
  expect(await listNames({ houseId, limit: 2 })).toEqual(['C', 'B']);
  expect(await listNames({ houseId, cursor: nextCursor })).toEqual(['A']);
  expect(await listNames()).toEqual(['D', 'C', 'B', 'A']);
});

it('deletes an estimate with the house that it was moved to, and keeps one without a house', async () => {
  const { id } = await addEstimate({ name: 'Moved', houseId: null });
  await addEstimate({ name: 'Unassigned', houseId: null });
  await updateEstimate(deps, id, { houseId });
  await deleteHouse(deps, houseId);
  expect(await listNames()).toEqual(['Unassigned']);
});

it('lets a completed house change its estimates but not its budgets', async () => {
  await completeHouse(deps, { houseId });
  const { id } = await addEstimate();
  await updateEstimate(deps, id, { name: 'Terrace' });
  expect(await listNames({ houseId })).toEqual(['Terrace']);
  await deleteEstimate(deps, id);
  expect(await listNames({ houseId })).toEqual([]);

  await expect(applyHouseBudget(deps, houseId, LAKH)).rejects.toThrow(HouseStatusError);
  await expect(applyBudgetPlan(deps, houseId, calculateBudgetPlan().categoryRows)).rejects.toThrow(HouseStatusError);
  expect(await getCategoryBreakdown(deps, houseId)).toMatchObject({ budgetPaise: 0, plannedPaise: 0 });
});

it('replaces every category budget, and sets the budget only if the house has none', async () => {
  await saveCategoryBudgets(deps, houseId, { Other: LAKH });
  await applyBudgetPlan(deps, houseId, calculateBudgetPlan({ otherPercent: 0, labourPercent: 25 }).categoryRows);
  expect(await getCategoryBudgets(deps, houseId)).toMatchObject({ Other: null, Labour: 62500000 });
  expect((await getHouse(deps, houseId)).budgetPaise).toBe(25 * LAKH);

  await applyBudgetPlan(deps, houseId, calculateBudgetPlan({ totalBudgetPaise: 30 * LAKH }).categoryRows);
  expect(await getCategoryBreakdown(deps, houseId)).toMatchObject({ budgetPaise: 25 * LAKH, plannedPaise: 30 * LAKH });
});
