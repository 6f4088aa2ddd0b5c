// Tells controls when a screen has only just begun to open or close. The second tap of a double tap arrives then, and
// must not press the button that the next screen has in the same position, such as Mark paid.

const DOUBLE_TAP_INTERVAL_MS = 400;

let startTimeMs = null;

export const TRANSITION_LISTENERS = {
  transitionStart() {
    startTimeMs = performance.now();
  },
  transitionEnd() {
    startTimeMs = null;
  },
};

/** The interval also bounds a transition that is interrupted and never emits transitionEnd. */
export function isTransitionStarting() {
  return startTimeMs !== null && performance.now() - startTimeMs < DOUBLE_TAP_INTERVAL_MS;
}
