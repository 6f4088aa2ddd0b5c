// The interface of adapters/printer.js. Under Playwright, Chromium prints the HTML, as Android's WebView does.
// A plain browser cannot print to a file, so there each page is laid out as a CSS column and stored as a picture.
import { JPEG_QUALITY } from '../../constants/limits';
import { addPageMarginRule, getPaperSize } from '../../utils/paper';
import { loadPdfLib } from '../loadPdfLib';
import { writeTemporaryBlob } from './files';

const PIXELS_PER_POINT = 96 / 72;
const RASTER_SCALE = 2;

/** Resolves to `{ markup, pageCount }`, where markup is XHTML that shows the pages side by side. */
async function layOutPages(html, widthPx, heightPx) {
  const iframe = Object.assign(document.createElement('iframe'), { srcdoc: html, sandbox: 'allow-same-origin' });
  iframe.style.cssText = `position: fixed; visibility: hidden; width: ${widthPx}px; height: ${heightPx}px`;
  await new Promise((resolve) => {
    iframe.addEventListener('load', resolve);
    document.body.append(iframe);
  });
  try {
    const { body, documentElement } = iframe.contentDocument;
    body.style.cssText = `width: ${widthPx}px; height: ${heightPx}px; columns: ${widthPx}px; gap: 0; column-fill: auto`;
    for (const element of body.querySelectorAll('*')) {
      const { breakBefore, breakAfter } = getComputedStyle(element);
      if (breakBefore === 'page') element.style.breakBefore = 'column';
      if (breakAfter === 'page') element.style.breakAfter = 'column';
      // Chromium repeats a table header only if it is unbreakable, which is the default in print alone.
      if (element.matches('thead')) element.style.breakInside = 'avoid';
    }
    const markup = new XMLSerializer().serializeToString(documentElement);
    return { markup, pageCount: Math.round(body.scrollWidth / widthPx) };
  } finally {
    iframe.remove();
  }
}

async function printAsImages(html, paperSize, marginPt) {
  const [width, height] = [paperSize.width, paperSize.height].map((edgePt) => edgePt - 2 * marginPt);
  const [widthPx, heightPx] = [width, height].map((edgePt) => Math.round(edgePt * PIXELS_PER_POINT));
  const { markup, pageCount } = await layOutPages(html, widthPx, heightPx);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx * pageCount}" height="${heightPx}">
      <foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`,
  )}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: widthPx * RASTER_SCALE, height: heightPx * RASTER_SCALE });
  const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white' });
  const pdf = await loadPdfLib().PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, pageIndex * widthPx, 0, widthPx, heightPx, 0, 0, canvas.width, canvas.height);
    const jpeg = await pdf.embedJpg(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
    pdf.addPage([paperSize.width, paperSize.height]).drawImage(jpeg, { x: marginPt, y: marginPt, width, height });
  }
  return pdf.save();
}

export const printer = {
  async printToFile({ html, isLandscape = false, marginPt = 0 }) {
    const paperSize = getPaperSize(isLandscape);
    const bytes = window.printWithChromium
      ? Uint8Array.fromBase64(await window.printWithChromium(addPageMarginRule(html, marginPt), paperSize))
      : await printAsImages(html, paperSize, marginPt);
    return writeTemporaryBlob(new Blob([bytes], { type: 'application/pdf' }));
  },
};
