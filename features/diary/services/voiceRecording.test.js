import { createTestDeps, listStoredFiles, writeCacheFile } from '../../../tests/support/testDeps';
import { createEmitter } from '../../../utils/async';
import { recordVoiceNote } from './voiceRecording';
import { buildWaveform } from './waveform';

async function startTestRecording({ content = 'audio' } = {}) {
  const baseDeps = await createTestDeps();
  const uri = await writeCacheFile(baseDeps, content);
  const recorderStatus = { isRecording: true, durationMs: 4200, levelDb: 0 };
  const stop = jest.fn(async () => ({ uri, extension: 'm4a', mimeType: 'audio/mp4' }));
  const appState = { ...createEmitter(), getCurrentState: () => 'active' };
  const deps = {
    ...baseDeps,
    appState,
    audio: { startRecording: async () => ({ getStatus: () => recorderStatus, stop }) },
  };
  const controller = new AbortController();
  let result;
  await new Promise((resolve) => {
    const onProgress = ({ durationSec }) => durationSec > 0 && resolve();
    result = recordVoiceNote(deps, { signal: controller.signal, onProgress }, (columns) => columns);
  });
  return { deps, uri, recorderStatus, stop, controller, result };
}

it.each([
  ['Stop', ({ controller }) => controller.abort(), 4],
  ['the limit', ({ recorderStatus }) => Object.assign(recorderStatus, { durationMs: 300_900 }), 300],
  ['a call', ({ recorderStatus }) => Object.assign(recorderStatus, { isRecording: false, durationMs: 0 }), 4],
  ['the lock screen', ({ deps }) => ['inactive', 'background'].forEach(deps.appState.emit), 4],
])('keeps a note that %s ends', async (_, endRecording, expectedDurationSec) => {
  const recording = await startTestRecording();
  endRecording(recording);
  expect(await recording.result).toMatchObject({
    durationSec: expectedDurationSec,
    byteCount: 5,
    waveform: '9'.repeat(28),
  });
  expect(recording.stop).toHaveBeenCalledTimes(1);
  expect(await recording.deps.files.getSize(recording.uri)).toBeNull();
});

it('reports an empty recording and stores no file', async () => {
  const { deps, controller, result } = await startTestRecording({ content: '' });
  controller.abort();
  await expect(result).rejects.toThrow('is empty or missing');
  expect(listStoredFiles(deps)).toEqual([]);
});

it('builds a waveform from measured levels only', () => {
  expect(buildWaveform([])).toBeNull();
  expect(buildWaveform([-Infinity, 0])).toBe('0'.repeat(14) + '9'.repeat(14));
  expect(buildWaveform([...Array(1499).fill(-160), -25])).toBe(`${'0'.repeat(27)}5`);
});
