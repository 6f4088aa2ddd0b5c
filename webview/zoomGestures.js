// Pinch and double tap.
import { TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs';

/**
 * @param actions.multiplyZoom Takes a factor and an origin `[x, y]`, and returns the factor that remains to be applied.
 * @param actions.toggleZoom Takes an origin.
 */
export function addZoomGestures(container, { multiplyZoom, toggleZoom }) {
  let pinchOrigin;
  let remainingFactor = 1;

  // TouchManager reports screen coordinates, which differ from the WebView's by the height of the app's header.
  function startPinch({ touches: [firstTouch, secondTouch] }) {
    if (!secondTouch) return;
    pinchOrigin = ['clientX', 'clientY'].map((axis) => (firstTouch[axis] + secondTouch[axis]) / 2);
    remainingFactor = 1;
  }

  container.addEventListener('touchstart', startPinch, { capture: true, passive: true });
  container.addEventListener('dblclick', ({ clientX, clientY }) => {
    getSelection().removeAllRanges();
    toggleZoom([clientX, clientY]);
  });
  new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching(_, previousDistance, distance) {
      remainingFactor = multiplyZoom((remainingFactor * distance) / previousDistance, pinchOrigin);
    },
  });
}
