import { TRANSITION_LISTENERS, isTransitionStarting } from './screenTransition';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['transitionEnd', TRANSITION_LISTENERS.transitionEnd],
  ['400 ms', () => jest.advanceTimersByTime(400)],
])('blocks presses from transitionStart until %s', (_, endTransition) => {
  TRANSITION_LISTENERS.transitionStart();
  expect(isTransitionStarting()).toBe(true);
  endTransition();
  expect(isTransitionStarting()).toBe(false);
});
