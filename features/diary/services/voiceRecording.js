// Records one voice note and stores it.
import { importFile } from '../../../services/attachments/mediaImport';
import { AppError, CancelledError } from '../../../utils/errors';
import { MAX_VOICE_NOTE_SEC, WAVEFORM_BAR_COUNT } from '../constants';
import { pauseVoicePlayback } from './voicePlayer';
import { buildWaveform, toWaveformDigit } from './waveform';

const POLL_INTERVAL_MS = 200;

/** Resolves to `{ durationSec, levelsDb }` once the recording must end. */
function monitorRecording(deps, recording, { signal, onProgress }) {
  const levelsDb = [];
  let durationSec = 0;

  /** Returns false once the recorder has reached the limit, or was paused or stopped by the system. */
  function sampleStatus() {
    const { isRecording, durationMs, levelDb } = recording.getStatus();
    // A stopped recorder reports a duration of 0.
    durationSec = Math.min(MAX_VOICE_NOTE_SEC, Math.max(durationSec, durationMs / 1000));
    if (typeof levelDb === 'number') levelsDb.push(levelDb);
    onProgress({ durationSec, waveform: levelsDb.slice(-WAVEFORM_BAR_COUNT).map(toWaveformDigit).join('') });
    return isRecording && durationSec < MAX_VOICE_NOTE_SEC;
  }

  return new Promise((resolve) => {
    const intervalId = setInterval(() => {
      if (!sampleStatus() || deps.appState.getCurrentState() === 'background') endMonitoring();
    }, POLL_INTERVAL_MS);
    const unsubscribe = deps.appState.subscribe((state) => state !== 'active' && endMonitoring());

    function endMonitoring() {
      clearInterval(intervalId);
      unsubscribe();
      signal.removeEventListener('abort', endMonitoring);
      sampleStatus();
      resolve({ durationSec, levelsDb });
    }

    signal.addEventListener('abort', endMonitoring);
    if (signal.aborted) endMonitoring();
    else onProgress({ durationSec, waveform: '' });
  });
}

function createRecordingError(message, cause) {
  return new AppError(message, { userMessage: 'Nothing was recorded. Please record the voice note again.', cause });
}

async function importWithRetry(deps, source, commit, confirmRetry) {
  try {
    return await importFile(deps, source, commit);
  } catch (error) {
    if (!(await confirmRetry(error))) throw new CancelledError();
    return importWithRetry(deps, source, commit, confirmRetry);
  }
}

/**
 * Records until signal aborts, MAX_VOICE_NOTE_SEC pass, a call interrupts or the app leaves the foreground. The note is
 * kept in each case. Resolves to the result of commit.
 * @param options.onProgress Receives `{ durationSec, waveform }`, where waveform holds the latest levels.
 * @param options.confirmRetry Receives the error of a failed import, and resolves to false to discard the recording.
 * @param commit As for importFile.
 * @throws {PermissionDeniedError}
 */
export async function recordVoiceNote(deps, options, commit) {
  pauseVoicePlayback();
  const recording = await deps.audio.startRecording({ maxDurationSec: MAX_VOICE_NOTE_SEC });
  const { durationSec, levelsDb } = await monitorRecording(deps, recording, options);
  const file = await recording.stop().catch((cause) => {
    throw createRecordingError(`The recorder failed to stop after ${durationSec} s`, cause);
  });
  try {
    if (!(await deps.files.getSize(file.uri))) throw createRecordingError(`${file.uri} is empty or missing`);
    const columns = { durationSec: Math.max(1, Math.round(durationSec)), waveform: buildWaveform(levelsDb) };
    return await importWithRetry(deps, { ...file, ...columns }, commit, options.confirmRetry);
  } finally {
    await Promise.allSettled([deps.files.remove(file.uri)]);
  }
}
