import { generateDemoData } from '../../../dev/demoData';
import { createTestDeps } from '../../../tests/support/testDeps';
import { sumBy } from '../../../utils/collections';
import { createContact } from '../../contacts/services/contactService';
import { createHouse } from '../../houses/services/houseService';
import { getExpenseTotals, getSpentPaise, listExpenses } from './expenseQueries';
import { createExpense } from './expenseService';

it('pages through every bill exactly once, in agreement with the totals', async () => {
  const deps = await createTestDeps();
  const { houseId } = await generateDemoData(deps, { hasMedia: false });
  const bills = [];
  let cursor;
  do {
    const page = await listExpenses(deps, { houseId, cursor, limit: 7 });
    bills.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);

  expect(sumBy(bills, 'amountPaise')).toBe(await getSpentPaise(deps, houseId));
  expect(await getExpenseTotals(deps, { houseId })).toMatchObject({
    totalPaise: sumBy(bills, 'amountPaise'),
    billCount: new Set(bills.map((bill) => bill.id)).size,
  });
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
