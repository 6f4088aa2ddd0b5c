// Intercepts every file and database call of the adapters, to inject a failure or to end the process.

const HANDLE_FACTORY_NAMES = ['openConnection', 'openReader', 'openWriter'];

function wrapMethods(target, interceptor) {
  const wrapMethod =
    (methodName) =>
    async (...parameters) => {
      // A close that fails still releases its handle.
      if (methodName === 'close') await target.close();
      interceptor.onCall?.({ methodName, parameters });
      if (methodName === 'close') return undefined;
      const result = await target[methodName](...parameters);
      return HANDLE_FACTORY_NAMES.includes(methodName) ? wrapMethods(result, interceptor) : result;
    };
  return Object.fromEntries(
    Object.entries(target).map(([name, member]) => [name, typeof member === 'function' ? wrapMethod(name) : member]),
  );
}

/** Returns adapters that call interceptor.onCall({ methodName, parameters }), if it is set, before each call. */
export function interceptAdapters(adapters, interceptor) {
  return {
    ...adapters,
    files: wrapMethods(adapters.files, interceptor),
    sqlite: wrapMethods(adapters.sqlite, interceptor),
  };
}

/**
 * Runs operation while the call at failingIndex rejects, and resolves to `{ error, hasInjected }`.
 * @param options.isPermanent Also rejects every later call, as if the process had ended.
 */
export async function runWithFailingCall(interceptor, { failingIndex, isPermanent }, operation) {
  let callCount = 0;
  interceptor.onCall = ({ methodName }) => {
    const callIndex = callCount++;
    if (isPermanent ? callIndex >= failingIndex : callIndex === failingIndex) {
      throw new Error(`Injected failure of ${methodName} at call ${callIndex}`);
    }
  };
  const [{ reason: error }] = await Promise.allSettled([operation()]);
  interceptor.onCall = null;
  return { error, hasInjected: callCount > failingIndex };
}
