// The app's end of the connection to one pdf.js page. The page requests the byte ranges that it needs, chunk by chunk.
import { createEmitter } from '../../utils/async';
import { AppError } from '../../utils/errors';
import { awaitWithTimeout } from '../../utils/promiseTimeout';
import { createRpcChannel } from '../../utils/rpcChannel';

const READY_TIMEOUT_MS = 15_000;
const CALL_TIMEOUT_MS = 60_000;
// 512 KiB as base64.
const MAX_CHUNK_BYTES = 384 * 1024;
const MAX_ARGUMENT_COUNT = 8192;

const FAILURE_MESSAGES = {
  missing: 'This file is no longer on the phone.',
  unreadable: 'The file may be damaged. You can still share it to another app.',
  stopped: 'The viewer stopped working. Try again, or share the file to another app.',
  unsupported: 'The viewer did not start. Update this phone’s software and browser, or share the file to another app.',
};

export class PdfReadError extends AppError {
  /** @param reason A key of FAILURE_MESSAGES. */
  constructor(message, reason, cause) {
    super(message, { userMessage: FAILURE_MESSAGES[reason], cause });
    this.name = 'PdfReadError';
    this.reason = reason;
  }
}

function encodeBase64(bytes) {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    binaryText += String.fromCharCode.apply(null, bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return btoa(binaryText);
}

async function readBase64Chunk(deps, uri, offset, length) {
  const reader = await deps.files.openReader(uri);
  try {
    const bytes = await reader.read(offset, Math.min(length, MAX_CHUNK_BYTES));
    if (bytes.length === 0) throw new Error(`offset ${offset} is past the end of the file`);
    return encodeBase64(bytes);
  } finally {
    await reader.close();
  }
}

/**
 * Returns a session, whose calls reject with a PdfReadError or with the error that closed it.
 * @param postMessage Delivers a string to the page.
 */
export function createPdfSession(deps, postMessage) {
  const readyEmitter = createEmitter();
  const closeEmitter = createEmitter();
  const viewEmitter = createEmitter();
  const pageReady = new Promise((resolve) => readyEmitter.subscribe(resolve));
  let isReady = false;
  let closeError = null;
  let fileUri = null;

  function closeSession(error) {
    if (!closeError) {
      closeError = error;
      closeEmitter.emit(error);
    }
    return closeError;
  }

  const reportTermination = (message) => closeSession(new PdfReadError(message, 'stopped'));

  const channel = createRpcChannel((message) => closeError || postMessage(message), {
    reportReady() {
      if (isReady) reportTermination('The pdf.js page reloaded and lost its document');
      isReady = true;
      readyEmitter.emit();
    },
    reportView: viewEmitter.emit,
    readChunk: (offset, length) =>
      readBase64Chunk(deps, fileUri, offset, length).catch((cause) => {
        throw closeSession(new PdfReadError(`Reading ${fileUri} at offset ${offset} failed`, 'unreadable', cause));
      }),
  });

  function awaitResponse(response, methodName, timeoutMs) {
    let unsubscribe;
    const outcome = new Promise((resolve, reject) => {
      unsubscribe = closeEmitter.subscribe(reject);
      if (closeError) reject(closeError);
      response.then(resolve, (cause) => reject(new PdfReadError(cause.message, 'unreadable', cause)));
    });
    const createError = () =>
      closeSession(
        new PdfReadError(`${methodName} timed out after ${timeoutMs} ms`, isReady ? 'stopped' : 'unsupported'),
      );
    return awaitWithTimeout(outcome, timeoutMs, createError).finally(unsubscribe);
  }

  async function callPage(methodName, ...parameters) {
    await awaitResponse(pageReady, 'reportReady', READY_TIMEOUT_MS);
    return awaitResponse(channel.callMethod(methodName, ...parameters), methodName, CALL_TIMEOUT_MS);
  }

  return {
    receiveMessage: channel.receiveMessage,
    reportTermination,
    close: closeSession,
    subscribeToClose: closeEmitter.subscribe,

    /** The listener receives `{ pageNumber, canZoomIn, canZoomOut }`. */
    subscribeToView: viewEmitter.subscribe,

    /** Resolves to `{ pageCount }`, or to `{ isLocked: true }` if password is missing or wrong. */
    async openDocument(uri, password) {
      const byteCount = await deps.files.getSize(uri);
      if (!byteCount) throw new PdfReadError(`${uri} is missing or empty`, 'missing');
      fileUri = uri;
      return callPage('openDocument', { byteCount, password });
    },

    readPageText: (pageNumber) => callPage('readPageText', pageNumber),

    /** Takes `{ pageNumber, highlightSource }`, where highlightSource is the source of a regular expression. */
    showDocument: (options) => callPage('showDocument', options),
    showPage: (pageNumber) => callPage('showPage', pageNumber),
    multiplyZoom: (factor) => callPage('multiplyZoom', factor),
  };
}
