import { createMaterialFixture } from '../../../tests/support/materialFixtures';
import { dumpTables } from '../../../tests/support/testDeps';
import { createDelivery } from './deliveryService';
import { findOpeningShortfall, saveReconciledStockEntry } from './openingStock';
import { listMaterialTotals, listStockMoves } from './stockQueries';

let deps, houseId, materialId, addMove;

const buildUse = (qty, date) => ({ materialId, kind: 'Use', qty, date });
const saveUse = (qty, date, isInOpeningStock, moveId) =>
  saveReconciledStockEntry(deps, { ...buildUse(qty, date), isInOpeningStock }, moveId);
const addDelivery = (qty, date, isInOpeningStock) =>
  createDelivery(deps, { houseId, materialId, qty, date, ratePaise: 40_000, isInOpeningStock });
const listHistory = async () =>
  (await listStockMoves(deps, { materialId })).rows.map(({ date, kind, qty }) => `${date} ${kind} ${qty}`).reverse();
const getTotals = async () => (await listMaterialTotals(deps, { houseId }))[0];

beforeEach(async () => {
  ({ deps, houseId, materialId, addMove } = await createMaterialFixture({ stock: 10 }));
});

describe('a use before the opening stock', () => {
  it('is rejected without isInOpeningStock, and if deducting it would make a day negative', async () => {
    await addMove(-7);
    const expectedTables = await dumpTables(deps);
    await expect(saveUse(1, '2027-01-01')).rejects.toMatchObject({ field: 'qty' });
    await expect(saveUse(4, '2027-01-01', false)).rejects.toMatchObject({ field: 'qty' });
    expect(await dumpTables(deps)).toEqual(expectedTables);
    expect(await findOpeningShortfall(deps, buildUse(3, '2027-01-01'))).toMatchObject({ isDeductible: true });
    expect(await findOpeningShortfall(deps, buildUse(3.001, '2027-01-01'))).toMatchObject({ isDeductible: false });
  });

  it('moves the opening to its date if it is deducted', async () => {
    await saveUse(4, '2027-01-01', false);
    expect(await listHistory()).toEqual(['2027-01-01 Opening 10', '2027-01-01 Use -4']);
    expect(await findOpeningShortfall(deps, buildUse(1, '2027-01-01'))).toBeNull();
  });

  it('keeps the stock if the opening is what remained, through further uses and an edit', async () => {
    const { id } = await saveUse(4, '2027-01-03', true);
    await saveUse(20.5, '2027-01-05', true);
    await saveUse(4, '2027-01-01', undefined, id);
    expect(await listHistory()).toEqual([
      '2027-01-01 Opening 24.5',
      '2027-01-01 Use -4',
      '2027-01-05 Use -20.5',
      '2027-01-07 Opening 10',
    ]);
    expect(await getTotals()).toMatchObject({ opening: 34.5, used: 24.5, closing: 10 });
  });

  it('lacks only the quantity that earlier deliveries do not cover', async () => {
    await addMove(3, '2027-01-01');
    expect(await findOpeningShortfall(deps, buildUse(3, '2027-01-02'))).toMatchObject({ shortfallThousandths: 0 });
    expect(await findOpeningShortfall(deps, buildUse(5, '2027-01-02'))).toMatchObject({
      shortfallThousandths: 2000,
      stockThousandths: 8000,
    });
  });
});

describe('a delivery before the opening stock', () => {
  it.each([
    [4, '2027-01-01', true, 6],
    [50, '2027-01-01', true, 0],
    [50, '2027-01-01', false, 10],
    [50, '2027-01-07', true, 10],
  ])('of %d on %s with isInOpeningStock %s leaves an opening of %d', async (qty, date, isInOpeningStock, opening) => {
    await addDelivery(qty, date, isInOpeningStock);
    expect(await getTotals()).toMatchObject({ opening, closing: opening + qty, costPaise: qty * 40_000 });
  });

  it('also replaces the opening that covered its use', async () => {
    await saveUse(40, '2027-01-03', true);
    await addDelivery(45, '2027-01-01', true);
    expect(await listHistory()).toEqual(['2027-01-01 Receipt 45', '2027-01-03 Use -40', '2027-01-07 Opening 5']);
  });

  it('replaces that opening when the use has the date of the delivery', async () => {
    await saveUse(40, '2027-01-01', true);
    await addDelivery(50, '2027-01-01', true);
    expect(await getTotals()).toMatchObject({ opening: 0, closing: 10 });
  });
});
