import { createMaterialFixture } from '../../../tests/support/materialFixtures';
import { dumpTables } from '../../../tests/support/testDeps';
import { completeHouse } from '../../houses/services/houseService';
import { createDelivery, deleteDelivery, updateDelivery } from './deliveryService';
import { getMaterial, listStockWarnings } from './materialQueries';
import { createMaterial, materialRecord, setMaterialArchived, suggestMaterialFields } from './materialService';
import { createStockMove, deleteStockMove, getStockEntry, saveStockEntry } from './stockMoveService';
import { listMaterialTotals, listStockMoves } from './stockQueries';

describe('stock', () => {
  it('flags stock 10 at reorder level 12, and rejects a use of 11', async () => {
    const { deps, materialId, addMove } = await createMaterialFixture({ stock: 10, reorderLevel: 12 });
    await expect(addMove(-11)).rejects.toMatchObject({
      field: 'qty',
      userMessage: expect.stringContaining('Cement stock on 7 Jan 2027 is 10 bags, so this would leave it 1 bag short'),
    });
    expect(await getMaterial(deps, materialId)).toMatchObject({ id: materialId, stock: 10, isLowStock: true });
    await addMove(2);
    expect((await getMaterial(deps, materialId)).isLowStock).toBe(true);
    await addMove(0.001);
    expect((await getMaterial(deps, materialId)).isLowStock).toBe(false);
  });

  it('sums 0.1 + 0.2 - 0.3 to exactly 0', async () => {
    const { deps, materialId, addMove } = await createMaterialFixture();
    for (const qty of [0.1, 0.2, -0.3]) await addMove(qty);
    expect((await getMaterial(deps, materialId)).stock).toBe(0);
  });

  it('names the later day that a back-dated, edited or deleted move would make negative', async () => {
    const { deps, addMove } = await createMaterialFixture();
    const receipt = await addMove(10, '2027-01-01');
    await addMove(-8, '2027-01-04');
    await addMove(50, '2027-01-06');
    const expectedError = { userMessage: expect.stringContaining('on 4 Jan 2027 is 2 bags') };
    await expect(addMove(-3, '2027-01-02')).rejects.toMatchObject(expectedError);
    await expect(saveStockEntry(deps, { qty: 7 }, receipt.id)).rejects.toMatchObject(expectedError);
    await expect(saveStockEntry(deps, { date: '2027-01-05' }, receipt.id)).rejects.toMatchObject(expectedError);
    await expect(deleteStockMove(deps, receipt.id)).rejects.toMatchObject(expectedError);
  });

  it('rejects an invalid quantity or date and writes nothing', async () => {
    const { deps, houseId, materialId, addMove } = await createMaterialFixture({ stock: 5 });
    const expectedTables = await dumpTables(deps);
    for (const qty of [0, NaN, Infinity, 0.0001, -0.0001, 1e10, '12,50', null, undefined]) {
      await expect(addMove(qty)).rejects.toMatchObject({ field: 'qty' });
    }
    await expect(createStockMove(deps, { materialId, qty: 1, date: '2027-02-30' })).rejects.toMatchObject({
      field: 'date',
    });
    await expect(createMaterial(deps, { houseId, name: 'Sand', stock: -1 })).rejects.toMatchObject({ field: 'stock' });
    expect(await dumpTables(deps)).toEqual(expectedTables);
  });

  it('stores a count as its difference from the stock of that day', async () => {
    const { deps, materialId, addMove } = await createMaterialFixture({ stock: 20, date: '2027-01-01' });
    await addMove(30, '2027-01-06');
    const count = await saveStockEntry(deps, { materialId, kind: 'Count', qty: 17.5, date: '2027-01-03' });
    expect(count.qty).toBe(-2.5);
    await addMove(-1, '2027-01-03');
    expect((await getStockEntry(deps, count.id)).qty).toBe(17.5);
    expect(await saveStockEntry(deps, { qty: 20 }, count.id)).toBeNull();
    expect((await saveStockEntry(deps, { materialId, kind: 'Count', qty: 0 })).qty).toBe(-49);
  });

  it('continues the running balance across pages', async () => {
    const { deps, materialId, addMove } = await createMaterialFixture({ stock: 10, date: '2027-01-01' });
    for (const qty of [-4, 20, -1.5]) await addMove(qty, '2027-01-02');
    const firstPage = await listStockMoves(deps, { materialId, limit: 2 });
    const secondPage = await listStockMoves(deps, { materialId, cursor: firstPage.nextCursor });
    expect([...firstPage.rows, ...secondPage.rows].map((row) => row.balance)).toEqual([24.5, 26, 6, 10]);
  });
});

describe('warnings', () => {
  it.each([
    ['no use', [], null, false],
    ['use older than 14 days only', [[-70, '2026-12-24']], null, false],
    [
      'a 14-day window',
      [
        [-16, '2026-12-24'],
        [-28, '2026-12-25'],
      ],
      28,
      false,
    ],
    ['a window from the first use', [[-20, '2027-01-06']], 8, false],
    ['exactly 3 days', [[-40, '2027-01-06']], 3, true],
    ['exactly 4 days', [[-20, '2027-01-07']], 4, false],
  ])('computes days left for %s', async (_, moves, daysLeft, hasWarning) => {
    const { deps, materialId, addMove } = await createMaterialFixture({ stock: 100, date: '2026-12-01' });
    for (const move of moves) await addMove(...move);
    expect(await getMaterial(deps, materialId)).toMatchObject({ daysLeft, hasWarning, isLowStock: false });
  });

  it('ends with archiving and resumes with a delivery', async () => {
    const { deps, houseId, materialId } = await createMaterialFixture({ stock: 1, reorderLevel: 12 });
    await setMaterialArchived(deps, materialId, true);
    expect(await listStockWarnings(deps, houseId)).toEqual([]);
    await createDelivery(deps, { houseId, materialId, qty: 1, payment: 'None' });
    expect(await listStockWarnings(deps, houseId)).toMatchObject([{ id: materialId, stock: 2 }]);
  });
});

it('has no warning and accepts no write on a Completed house', async () => {
  const { deps, houseId, materialId, addMove } = await createMaterialFixture({ reorderLevel: 12 });
  const { id } = await createDelivery(deps, { houseId, materialId, qty: 5, amountPaise: 200_000 });
  await completeHouse(deps, { houseId, handoverDate: '2027-01-07' });
  const expectedTables = await dumpTables(deps);
  expect(await listStockWarnings(deps, houseId)).toEqual([]);
  for (const runWrite of [
    () => addMove(-1),
    () => createMaterial(deps, { houseId, name: 'Sand' }),
    () => materialRecord.remove(deps, materialId),
    () => setMaterialArchived(deps, materialId, true),
    () => createDelivery(deps, { houseId, materialId, qty: 5, payment: 'None' }),
    () => updateDelivery(deps, id, { qty: 6 }),
    ...['Both', 'Stock', 'Bill'].map((scope) => () => deleteDelivery(deps, id, scope)),
  ]) {
    await expect(runWrite()).rejects.toMatchObject({ name: 'HouseStatusError' });
  }
  expect(await dumpTables(deps)).toEqual(expectedTables);
});

it('totals stock and cost for an inclusive date range', async () => {
  const { deps, houseId, materialId, contactId, addMove } = await createMaterialFixture({
    stock: 5,
    date: '2026-11-01',
  });
  const addDelivery = (fields) => createDelivery(deps, { houseId, materialId, contactId, ...fields });
  await addDelivery({ qty: 10, ratePaise: 30_000, date: '2026-11-30' });
  await addDelivery({ qty: 30, ratePaise: 40_000, date: '2026-12-01' });
  await addDelivery({ qty: 10, ratePaise: 44_000, date: '2026-12-31', payment: 'Later' });
  await addDelivery({ qty: 7, date: '2026-12-10', payment: 'None' });
  await addMove(-20.5, '2026-12-15');
  await saveStockEntry(deps, { materialId, kind: 'Count', qty: 30, date: '2026-12-20' });
  await addMove(-4, '2027-01-01');
  expect(await listMaterialTotals(deps, { houseId, startDate: '2026-12-01', endDate: '2026-12-31' })).toMatchObject([
    {
      opening: 15,
      received: 47,
      used: 20.5,
      adjusted: -1.5,
      closing: 40,
      costPaise: 1_640_000,
      averageRatePaise: 41_000,
    },
  ]);
  expect(await listMaterialTotals(deps, { houseId })).toMatchObject([{ opening: 5, received: 57, closing: 36 }]);
  expect(await listMaterialTotals(deps, { houseId, endDate: '2026-10-01' })).toMatchObject([
    { opening: 0, used: 0, closing: 0, costPaise: 0, averageRatePaise: null },
  ]);
});

it.each([
  ['White cement', 'bags', 'Cement'],
  ['river sand', 'units', 'Sand'],
  ['Sand', 'cft', 'Sand'],
  ['TMT rods', 'kg', 'Steel'],
  ['சிமெண்ட்', 'bags', 'Cement'],
  ['Nails', 'nos', 'Other'],
])('suggests the unit and category of %s', (name, unit, category) => {
  expect(suggestMaterialFields(name)).toEqual({ unit, category });
});
