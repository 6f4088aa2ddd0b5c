// State of the one progress indicator for work that can take over a second.
import { create } from 'zustand';

export const useLongTaskStore = create(() => ({ task: null, progress: null }));

/**
 * Runs work({ reportProgress, signal }) behind the progress indicator and settles with its result.
 * reportProgress takes `{ completedCount, totalCount, label }`; Cancel aborts signal.
 */
export async function runLongTask({ title, isCancellable = false }, work) {
  const controller = new AbortController();
  const task = { title, cancel: isCancellable ? () => controller.abort() : null };
  const updateTask = (state) => useLongTaskStore.getState().task === task && useLongTaskStore.setState(state);
  useLongTaskStore.setState({ task, progress: null });
  try {
    return await work({ signal: controller.signal, reportProgress: (progress) => updateTask({ progress }) });
  } finally {
    updateTask({ task: null, progress: null });
  }
}
