// Remote procedure calls over a transport of strings. The app and the pdf.js page each hold one end.

/**
 * Returns `{ callMethod, receiveMessage }`. callMethod(methodName, ...parameters) settles as the remote method does.
 * @param postMessage Delivers a string to receiveMessage of the other end.
 * @param methods The functions that the other end may call. Parameters and results are JSON values.
 */
export function createRpcChannel(postMessage, methods) {
  const pendingCalls = new Map();
  let callCount = 0;

  async function answerCall({ callId, methodName, parameters }) {
    let response;
    try {
      response = { callId, result: await methods[methodName](...parameters) };
    } catch (error) {
      response = { callId, errorMessage: `${methodName} failed with ${error.name}: ${error.message}` };
    }
    postMessage(JSON.stringify(response));
  }

  function settleCall({ callId, result, errorMessage }) {
    const pendingCall = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    if (errorMessage) pendingCall?.reject(new Error(errorMessage));
    else pendingCall?.resolve(result);
  }

  return {
    callMethod: (methodName, ...parameters) =>
      new Promise((resolve, reject) => {
        callCount += 1;
        pendingCalls.set(callCount, { resolve, reject });
        postMessage(JSON.stringify({ callId: callCount, methodName, parameters }));
      }),

    receiveMessage(messageJson) {
      const message = JSON.parse(messageJson);
      if (message.methodName) answerCall(message);
      else settleCall(message);
    },
  };
}
