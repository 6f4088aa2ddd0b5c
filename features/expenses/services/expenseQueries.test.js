import { generateDemoData } from '../../../dev/demoData';
import { readAllPages } from '../../../tests/support/readAllPages';
import { createTestDeps } from '../../../tests/support/testDeps';
import { sumBy } from '../../../utils/collections';
import { createContact } from '../../contacts/services/contactService';
import { createHouse } from '../../houses/services/houseService';
import { getExpenseTotals, getSpentPaise, listExpenses } from './expenseQueries';
import { createExpense } from './expenseService';

it('pages through every bill exactly once, in agreement with the totals', async () => {
  const deps = await createTestDeps();
  const { houseId } = await generateDemoData(deps, { size: 'usual', hasMedia: false });
  expect((await getExpenseTotals(deps, { houseId })).totalPaise).toBe(await getSpentPaise(deps, houseId));

  // A page of 7 matches lies within the newest rows, and one of 1,200 does not.
  for (const [limit, filter] of [
    [70, {}],
    [7, { query: 'cement' }],
    [1200, { query: 'cement' }],
    [1200, { query: 'e' }],
    [70, { query: 'e', startDate: '2025-06-01', endDate: '2026-11-30' }],
  ]) {
    const bills = await readAllPages(deps, listExpenses, { houseId, ...filter, limit });
    const sortKeys = bills.map(({ date, id }) => date + id);
    expect(bills.length).toBeGreaterThan(7);
    expect(sortKeys).toEqual([...new Set(sortKeys)].sort().reverse());
    expect(await getExpenseTotals(deps, { houseId, ...filter })).toMatchObject({
      totalPaise: sumBy(bills, 'amountPaise'),
      billCount: bills.length,
    });
  }
});

describe('filters', () => {
  const toPart = (category, amountPaise) => ({ category, amountPaise, gstRate: 0, gstPaise: null });

  it.each([
    [{ query: '50%' }, [1]],
    [{ query: 'bill_' }, [3]],
    [{ query: `'; DROP TABLE expenses; --` }, []],
    [{ query: 'மணல்' }, [5]],
    [{ query: 'DEPOT jelly' }, [5]],
    [{ query: '4,100' }, [410000]],
    [{ category: 'Steel' }, [110000]],
    [{ startDate: '2026-12-31', endDate: '2026-12-31' }, [5]],
  ])('applies %j to the list and the totals', async (filter, expectedAmounts) => {
    const deps = await createTestDeps();
    const houseId = (await createHouse(deps, { name: 'House' })).id;
    const contactId = (await createContact(deps, { houseId, name: 'Sand Depot' })).id;
    for (const [index, note] of ['50% advance', '500 bricks', 'bill_7', 'bill 7'].entries()) {
      await createExpense(deps, { houseId, category: 'Other', amountPaise: index + 1, note });
    }
    await createExpense(deps, {
      houseId,
      category: 'Aggregate',
      amountPaise: 5,
      contactId,
      note: 'மணல் லாரி',
      date: '2026-12-31',
    });
    await createExpense(deps, {
      houseId,
      amountPaise: 410000,
      parts: [toPart('Cement', 300000), toPart('Steel', 110000)],
    });

    const { rows } = await listExpenses(deps, { houseId, ...filter });
    expect(rows.map((row) => row.amountPaise)).toEqual(expectedAmounts);
    expect((await getExpenseTotals(deps, { houseId, ...filter })).totalPaise).toBe(sumBy(rows, 'amountPaise'));
  });
});
