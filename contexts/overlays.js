// State of dialogs, sheets and the toast, which OverlayHost renders.
import { create } from 'zustand';
import { createEmitter } from '../utils/async';
import { AppError, CancelledError } from '../utils/errors';

export const useOverlayStore = create(() => ({ overlays: [], toast: null }));
export const errorEmitter = createEmitter();

let overlayCount = 0;

/** Shows `<Component {...props} onClose />` above the screens and resolves to the argument of onClose. */
export function openOverlay(Component, props) {
  return new Promise((resolve) => {
    overlayCount += 1;
    const id = overlayCount;
    const onClose = (result) => {
      useOverlayStore.setState(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) }));
      resolve(result);
    };
    useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, { id, Component, props, onClose }] }));
  });
}

/** Dismisses every open dialog, sheet and viewer. */
export function closeOverlays() {
  useOverlayStore.getState().overlays.forEach((overlay) => overlay.onClose());
}

export function showToast(message) {
  useOverlayStore.setState({ toast: { message } });
}

/** Shows error to the owner in a dialog. A cancellation is not shown. */
export function reportError(error) {
  if (error instanceof CancelledError) return;
  if (!(error instanceof AppError)) console.warn(error);
  errorEmitter.emit(error);
}
