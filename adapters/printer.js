// Prints HTML to an A4 PDF file.
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createTaskQueue } from '../utils/async';
import { AppError } from '../utils/errors';
import { addPageMarginRule, getPaperSize } from '../utils/paper';
import { awaitWithTimeout } from '../utils/promiseTimeout';

// On iOS the call never settles if the renderer runs out of memory.
const PRINT_TIMEOUT_MS = 60_000;

function createTimeoutError() {
  return new AppError(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`, {
    userMessage: 'This phone could not finish the PDF. Try again with fewer pages.',
  });
}

async function printToFile({ html, isLandscape = false, marginPt = 0 }) {
  // iOS takes the margins from an option, and Android from CSS.
  const content =
    Platform.OS === 'ios'
      ? { html, margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt } }
      : { html: addPageMarginRule(html, marginPt), textZoom: 100 };
  const printJob = printToFileAsync({ ...content, ...getPaperSize(isLandscape) });
  return (await awaitWithTimeout(printJob, PRINT_TIMEOUT_MS, createTimeoutError)).uri;
}

export default function createPrinterAdapter() {
  // Parallel print jobs hang on Android.
  const enqueue = createTaskQueue();
  return {
    /**
     * Resolves to the URI of a temporary file that the caller moves or removes.
     * @param options `{ html, isLandscape, marginPt }`, where html is a result of buildHtmlDocument.
     */
    printToFile: (options) => enqueue(() => printToFile(options)),
  };
}
