// Shows a PDF as a scrolling column. PDFViewer draws only the pages near the viewport and frees the others.
import { AnnotationEditorType, AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFViewer, SimpleLinkService } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { COLORS } from '../constants/theme';
import { highlightMatches } from './highlights';
import { addZoomGestures } from './zoomGestures';

const MAX_CANVAS_PIXELS = 4_000_000;
// Zoom is relative to the scale at which the current page fills the width.
const MAX_ZOOM = 12;
const DOUBLE_TAP_ZOOM = 2.5;
const ZOOM_TOLERANCE = 1.05;
const REDRAW_DELAY_MS = 200;

function createPdfViewer(container, eventBus) {
  const linkService = new SimpleLinkService({ eventBus });
  linkService.externalLinkEnabled = false;
  return new PDFViewer({
    container,
    eventBus,
    linkService,
    // Stamps, signatures and form values are drawn on the canvas; styles.css hides their interactive layer.
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    imageResourcesPath: 'data:,',
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
}

/**
 * Resolves to `{ showPage, multiplyZoom }` once the pages are laid out.
 * @param onViewChange Receives `{ pageNumber, canZoomIn, canZoomOut }`.
 */
export async function createViewer(pdfDocument, { pageNumber, highlightSource }, onViewChange) {
  const container = document.getElementById('container');
  document.documentElement.style.background = COLORS.navy;
  container.style.setProperty('--match-color', COLORS.warning);
  const eventBus = new EventBus();
  const pdfViewer = createPdfViewer(container, eventBus);
  const initialPageNumber = Math.min(pageNumber, pdfDocument.numPages);
  let hasRevealedMatch = false;

  const getZoom = () => pdfViewer.getPageView(pdfViewer.currentPageNumber - 1).width / container.clientWidth;
  const isZoomedIn = () => getZoom() > ZOOM_TOLERANCE;
  const reportView = () =>
    onViewChange({
      pageNumber: pdfViewer.currentPageNumber,
      canZoomIn: getZoom() * ZOOM_TOLERANCE < MAX_ZOOM,
      canZoomOut: isZoomedIn(),
    });

  function multiplyZoom(factor, origin = [container.clientWidth / 2, container.clientHeight / 2]) {
    const zoom = getZoom();
    const scaleFactor = Math.min(MAX_ZOOM, Math.max(1, zoom * factor)) / zoom;
    pdfViewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
    // PDFViewer rounds its scale. The remainder lets the small steps of a slow pinch add up.
    return (zoom * scaleFactor) / getZoom();
  }

  async function showPage(targetPageNumber) {
    // A page has the size of the first page until it is loaded.
    const page = await pdfDocument.getPage(targetPageNumber);
    const pageView = pdfViewer.getPageView(targetPageNumber - 1);
    if (!pageView.pdfPage) pageView.setPdfPage(page);
    pdfViewer.currentPageNumber = targetPageNumber;
    pdfViewer.currentScaleValue = 'page-width';
    pdfViewer.scrollPageIntoView({ pageNumber: targetPageNumber });
  }

  eventBus.on('textlayerrendered', (event) => {
    if (!highlightSource) return;
    const firstMatch = highlightMatches(event.source.div, new RegExp(highlightSource, 'giu'));
    if (hasRevealedMatch || event.pageNumber !== initialPageNumber) return;
    hasRevealedMatch = true;
    firstMatch?.scrollIntoView({ block: 'nearest' });
  });

  const pagesInitialized = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  pdfViewer.setDocument(pdfDocument);
  await Promise.all([pdfViewer.firstPagePromise, pagesInitialized]);
  await showPage(initialPageNumber);

  eventBus.on('pagechanging', reportView);
  eventBus.on('scalechanging', reportView);
  reportView();
  new ResizeObserver(() => pdfViewer.update()).observe(container);
  addZoomGestures(container, {
    multiplyZoom,
    toggleZoom: (origin) => multiplyZoom(isZoomedIn() ? 0 : DOUBLE_TAP_ZOOM, origin),
  });
  return { showPage, multiplyZoom };
}
