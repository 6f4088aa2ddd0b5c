import fs from 'node:fs';
import path from 'node:path';
import { createExpense } from '../../features/expenses/services/expenseService';
import { createHouse } from '../../features/houses/services/houseService';
import { createTemporaryDirectory, createTestDeps, dumpTables } from '../../tests/support/testDeps';
import { MIGRATIONS } from './migrations';

async function createClosedDatabase(migrations) {
  const dataDirectory = createTemporaryDirectory();
  const deps = await createTestDeps({ dataDirectory, migrations });
  const house = await createHouse(deps, { name: 'House' });
  await createExpense(deps, { houseId: house.id, category: 'Sand', amountPaise: 100 });
  const tables = await dumpTables(deps);
  await deps.database.close();
  return { dataDirectory, tables, databasePath: path.join(dataDirectory, 'plinthbook.db') };
}

it('refuses a newer database and leaves its file unchanged', async () => {
  const { dataDirectory, databasePath } = await createClosedDatabase([...MIGRATIONS, 'SELECT 1']);
  const expectedBytes = fs.readFileSync(databasePath);
  await expect(createTestDeps({ dataDirectory })).rejects.toMatchObject({
    userMessage: expect.stringMatching('Update the app'),
  });
  expect(fs.readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

it('refuses a damaged database and leaves its file unchanged', async () => {
  const { dataDirectory, databasePath } = await createClosedDatabase();
  const damagedBytes = fs.readFileSync(databasePath).fill(7, 0, 64);
  fs.writeFileSync(databasePath, damagedBytes);
  await expect(createTestDeps({ dataDirectory })).rejects.toThrow('not a database');
  expect(fs.readFileSync(databasePath).equals(damagedBytes)).toBe(true);
});

it('rolls back a migration that breaks a foreign key', async () => {
  const { dataDirectory, tables } = await createClosedDatabase();
  await expect(createTestDeps({ dataDirectory, migrations: [...MIGRATIONS, 'DELETE FROM houses'] })).rejects.toThrow(
    'foreign_key_check',
  );
  expect(await dumpTables(await createTestDeps({ dataDirectory }))).toEqual(tables);
});
