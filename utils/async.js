// Scheduling helpers.

/** Returns enqueue(task), which runs async tasks one at a time in call order and settles with each task's result. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(() => task());
    tail = Promise.allSettled([result]);
    return result;
  };
}

/** Returns settleTogether(promise), which settles as promise does, after the promises that are pending by then. */
export function createBarrier() {
  const pendingPromises = new Set();
  return async function settleTogether(promise) {
    pendingPromises.add(promise);
    await Promise.allSettled([promise]);
    pendingPromises.delete(promise);
    await Promise.allSettled([...pendingPromises]);
    return promise;
  };
}

/** Resolves in a later macrotask, so that the UI can render and handle input. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns `{ subscribe, emit }`. subscribe(listener) returns the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
