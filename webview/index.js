// Entry point of the pdf.js page. services/pdf/pdfSession.js is the other end of its channel.
import { createRpcChannel } from '../utils/rpcChannel';
import { getOpenDocument, openDocument, readPageText } from './pdfDocument';
// The viewer components read the global that pdf.js defines, so this import follows pdfDocument.
import { createViewer } from './viewer';

let viewer = null;

const channel = createRpcChannel((message) => window.ReactNativeWebView.postMessage(message), {
  openDocument: (options) => openDocument(options, (offset, length) => channel.callMethod('readChunk', offset, length)),
  readPageText,
  async showDocument(options) {
    viewer = await createViewer(getOpenDocument(), options, (view) => channel.callMethod('reportView', view));
  },
  showPage: (pageNumber) => viewer.showPage(pageNumber),
  multiplyZoom: (factor) => viewer.multiplyZoom(factor),
});

// Android dispatches a message on document, and iOS on window.
for (const target of [document, window]) target.addEventListener('message', ({ data }) => channel.receiveMessage(data));
channel.callMethod('reportReady');
