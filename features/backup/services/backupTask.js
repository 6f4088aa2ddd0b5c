// Mutual exclusion, progress and cancellation of an export or a restore.
import { runWithFileDeletionPaused } from '../../../services/attachments/mediaFiles';
import { yieldToEventLoop } from '../../../utils/async';
import { assertNotCancelled } from '../../../utils/errors';

// A yield can cost a whole frame, so the interval between yields follows the duration of the last one.
const WORK_TO_YIELD_RATIO = 6;
const MAX_YIELD_INTERVAL_MS = 80;

function createProgress({ phaseCount, reportProgress, signal }) {
  let phase = { number: 0 };
  let nextYieldTimeMs = 0;

  function reportPhase() {
    const percent = Math.min(100, Math.floor((100 * phase.completedCount) / Math.max(1, phase.totalCount)));
    const label = `${phase.label} · step ${phase.number} of ${phaseCount}`;
    reportProgress?.({ completedCount: percent, totalCount: 100, label });
  }

  return {
    startPhase(label, totalCount) {
      phase = { number: phase.number + 1, label, totalCount, completedCount: 0 };
      reportPhase();
    },

    /** @throws {CancelledError} If signal is aborted. */
    async advancePhase(count) {
      phase.completedCount += count;
      const timeMs = performance.now();
      if (timeMs >= nextYieldTimeMs) {
        reportPhase();
        await yieldToEventLoop();
        const resumeTimeMs = performance.now();
        nextYieldTimeMs = resumeTimeMs + Math.min(MAX_YIELD_INTERVAL_MS, (resumeTimeMs - timeMs) * WORK_TO_YIELD_RATIO);
      }
      assertNotCancelled(signal);
    },
  };
}

/**
 * Runs task(progress) after any earlier export or restore, while no media file is deleted.
 * @param options `{ phaseCount }`, and optionally the `reportProgress` and `signal` of runLongTask.
 */
export function runBackupTask(deps, options, task) {
  return deps.media.enqueueBackupTask(() => runWithFileDeletionPaused(deps, () => task(createProgress(options))));
}
