// Mutual exclusion, progress and cancellation of an export or a restore.
import { runWithFileDeletionPaused } from '../../../services/attachments/mediaFiles';
import { yieldToEventLoop } from '../../../utils/async';
import { assertNotCancelled } from '../../../utils/errors';

// A yield costs a frame on a phone, so it is timed and not done per chunk.
const YIELD_INTERVAL_MS = 80;

function createProgress({ reportProgress, signal }) {
  let phase;
  let lastYieldTimeMs = performance.now();

  function reportPhase() {
    const percent = Math.min(100, Math.floor((100 * phase.completedCount) / Math.max(1, phase.totalCount)));
    reportProgress?.({ completedCount: percent, totalCount: 100, label: `${phase.label} · ${percent}%` });
  }

  return {
    startPhase(label, totalCount) {
      phase = { label, totalCount, completedCount: 0 };
      reportPhase();
    },

    /** @throws {CancelledError} If signal is aborted. */
    async advancePhase(count) {
      phase.completedCount += count;
      if (performance.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
        reportPhase();
        await yieldToEventLoop();
        lastYieldTimeMs = performance.now();
      }
      assertNotCancelled(signal);
    },
  };
}

/**
 * Runs task(progress) after any earlier export or restore, while no media file is deleted.
 * @param options `{ reportProgress, signal }` of runLongTask; both are optional.
 */
export function runBackupTask(deps, options, task) {
  return deps.media.enqueueBackupTask(() => runWithFileDeletionPaused(deps, () => task(createProgress(options))));
}
