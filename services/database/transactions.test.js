import sql from 'sql-template-tag';
import { createTestDeps } from '../../tests/support/testDeps';
import { yieldToEventLoop } from '../../utils/async';
import { getUserMessage } from '../../utils/errors';
import { getSetting, setDeviceState, setSetting } from '../settings';
import { readSnapshot, runTransaction } from './transactions';

let deps;

beforeEach(async () => {
  deps = await createTestDeps();
});

it('rolls back the writes of every joined service when the callback rejects', async () => {
  const transaction = runTransaction(deps, async (deps) => {
    await setSetting(deps, 'first', 1);
    throw new Error('callback failure');
  });
  await expect(transaction).rejects.toThrow('callback failure');
  expect(await getSetting(deps, 'first')).toBeNull();
});

it('queues a read behind a running transaction', async () => {
  const transaction = runTransaction(deps, async (deps) => {
    await setSetting(deps, 'counter', 1);
    await yieldToEventLoop();
    await setSetting(deps, 'counter', 2);
  });
  expect(await getSetting(deps, 'counter')).toBe(2);
  await transaction;
});

it('notifies once per commit and not for a device table', async () => {
  const listener = jest.fn();
  deps.database.subscribe(listener);
  await runTransaction(deps, (deps) => Promise.all([setSetting(deps, 'first', 1), setSetting(deps, 'second', 2)]));
  await setDeviceState(deps, 'third', 3);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('rejects a write through the deps of a finished transaction or of a snapshot', async () => {
  const finishedDeps = await runTransaction(deps, async (deps) => deps);
  await expect(setSetting(finishedDeps, 'late', 1)).rejects.toThrow('after its queue entry finished');
  await expect(readSnapshot(deps, (deps) => setSetting(deps, 'late', 1))).rejects.toThrow('inside readSnapshot');
});

it('reports a full disk and stays usable', async () => {
  await deps.database.getAll(sql`PRAGMA max_page_count = 1`);
  const error = await setSetting(deps, 'large', 'x'.repeat(500_000)).catch((rejection) => rejection);
  expect(getUserMessage(error)).toMatch('out of space');
  await setSetting(deps, 'small', 1);
  expect(await getSetting(deps, 'small')).toBe(1);
});
