// Renders App with React Native's components, on the Node adapters and demo data.
// Import it before any app module, and use fake timers.
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import createAppStateAdapter from '../../adapters/appState';
import createBackButtonAdapter from '../../adapters/backButton';
import App from '../../App';
import { closeOverlays } from '../../contexts/overlays';
import { generateDemoData } from '../../dev/demoData';
import { createNodeAdapters } from '../../dev/node/createNodeDeps';
import { navigationRef } from '../../navigation/navigationRef';
import { getSharedDeps } from '../../services/deps';

const FRAME_MS = 16;
const TRANSITION_MS = 1000;
const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// The test renderer has no layout, and FlashList mounts no row without one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

/** Resolves to `{ adapters, deps, demoIds }`. Pickers stay open, and the PDF page stays loading. */
export async function createNativeInstallation(dataDirectory) {
  const waitForever = () => new Promise(() => undefined);
  const adapters = {
    ...createNodeAdapters({ dataDirectory, getCurrentTime: () => new Date(2027, 0, 7, 11) }),
    appState: { ...createAppStateAdapter(), getCurrentState: () => 'active' },
    backButton: createBackButtonAdapter(),
    biometrics: { isEnrolled: async () => true },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    imagePicker: { pickImages: waitForever, recoverImages: async () => [] },
    keepAwake: { setEnabled: async () => undefined },
    pdfView: { readPageHtml: waitForever },
    preferences: { readPreferences: async () => ({}), writePreferences: async () => undefined },
    screenPrivacy: { setEnabled: async () => undefined },
    splashScreen: { hide: jest.fn() },
  };
  const deps = await getSharedDeps(adapters);
  return { adapters, deps, demoIds: await generateDemoData(deps) };
}

const findHosts = (predicate) =>
  screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && predicate(props));

const measuredViews = new WeakSet();

/** Runs pending queries and reports a layout to new views, until no view is added or removed. */
async function waitForStableTree() {
  let views = [];
  let previousViews;
  do {
    previousViews = views;
    await act(async () => {
      for (const view of views.filter((view) => !measuredViews.has(view))) {
        measuredViews.add(view);
        view.props.onLayout?.({ nativeEvent: { layout: LAYOUT }, persist: () => undefined });
      }
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
    views = findHosts(() => true);
  } while (views.length !== previousViews.length || views.some((view) => !measuredViews.has(view)));
}

export async function renderApp(adapters) {
  render(<App adapters={adapters} />);
  await waitForStableTree();
}

/** Replaces the root stack with routes, and expands their collapsed sections. */
export async function showRoutes(...routes) {
  await act(async () => {
    closeOverlays();
    navigationRef.resetRoot({ routes });
  });
  // The replaced screens stay mounted until the transition ends.
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
  await waitForStableTree();
  const toggles = findHosts((props) => props.accessibilityState?.expanded === false);
  if (toggles.length > 0) await pressControls(toggles);
}

export async function pressControls(controls) {
  await act(async () => controls.forEach((control) => void fireEvent.press(control)));
  await waitForStableTree();
}
