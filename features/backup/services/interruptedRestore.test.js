import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { openDeps } from '../../../services/deps';
import {
  copyInstallation,
  createDemoBackup,
  createDemoInstallation,
  readContent,
} from '../../../tests/support/backupFixtures';
import { runWithFailingCall } from '../../../tests/support/callInterceptor';
import { createTemporaryDirectory } from '../../../tests/support/testDeps';
import { restoreBackup } from './restoreBackup';

let source;
let template;

beforeEach(async () => {
  source = await createDemoBackup({ isSample: true });
  template = await createDemoInstallation({ seed: 2, isSample: true });
  await template.deps.database.close();
});

afterEach(() => jest.restoreAllMocks());

async function readReopenedContent(adapters) {
  const deps = await openDeps(adapters);
  return readContent(deps).finally(deps.database.close);
}

it('leaves wholly old or wholly new data when each file and database call fails in turn', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const outcomes = [];
  const outcomesByJson = { [JSON.stringify(template.content)]: 'old', [JSON.stringify(source.content)]: 'new' };
  for (let failingIndex = 0; ; failingIndex += 1) {
    const { adapters, dataDirectory, interceptor } = copyInstallation(template.dataDirectory);
    const deps = await openDeps(adapters);
    const { error, hasInjected } = await runWithFailingCall(interceptor, { failingIndex }, () =>
      restoreBackup(deps, { uri: source.uri }),
    );
    await deps.database.close();
    const outcome = outcomesByJson[JSON.stringify(await readReopenedContent(adapters))];
    outcomes.push(`${error ? 'rejected' : 'resolved'} with ${outcome ?? `mixed (call ${failingIndex})`} data`);
    fs.rmSync(dataDirectory, { recursive: true });
    if (!hasInjected) break;
  }
  expect([...new Set(outcomes)]).toEqual(['rejected with old data', 'resolved with new data']);
});

it('leaves wholly old data when the process is killed before the commit, and wholly new data after it', async () => {
  const scriptPath = path.join(createTemporaryDirectory(), 'killedRestore.cjs');
  const entryPoints = ['tests/support/killedRestore.js'];
  await build({ entryPoints, outfile: scriptPath, bundle: true, platform: 'node', external: ['node-sqlite3-wasm'] });

  const calls = [];
  const recording = copyInstallation(template.dataDirectory);
  const deps = await openDeps(recording.adapters);
  recording.interceptor.onCall = (call) => calls.push(call);
  await restoreBackup(deps, { uri: source.uri }).finally(deps.database.close);
  const writeIndex = calls.findLastIndex((call) => call.methodName === 'write');
  const insertIndex = calls.findLastIndex((call) => /INSERT INTO "/.test(call.parameters[0]));
  const commitIndex = calls.findLastIndex((call) => call.parameters[0] === 'COMMIT');

  for (const killIndex of [writeIndex, insertIndex, commitIndex, commitIndex + 1]) {
    const { adapters, dataDirectory } = copyInstallation(template.dataDirectory);
    const { signal } = spawnSync(process.execPath, [scriptPath, dataDirectory, source.uri, killIndex], {
      env: { NODE_PATH: path.resolve('node_modules') },
    });
    expect(signal).toBe('SIGKILL');
    expect(await readReopenedContent(adapters)).toEqual(killIndex > commitIndex ? source.content : template.content);
  }
});
