import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native/pure';
import { raw } from 'sql-template-tag';
import { createNativeInstallation, pressControls, renderApp, showRoutes } from '../support/nativeApp';
import { ROUTES } from '../../constants/routes';
import { createHouse } from '../../features/houses/services/houseService';
import { navigationRef } from '../../navigation/navigationRef';
import { STACK_SCREENS } from '../../navigation/stackScreens';
import { listNativeViolations } from '../support/nativeTree';
import { loadRouteSamples } from '../support/routeSamples';

const TAB_ROUTES = ['buildingList', 'houseDashboard', 'homeList', 'homeDashboard', 'calculatorsTab', 'settings'];
const ROUTE_NAMES = [...TAB_ROUTES.map((key) => ROUTES[key]), ...Object.keys(STACK_SCREENS)];
const FAILURE_PATTERN = /Something went wrong|could not be loaded|has been deleted|did not work/;

const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plinthbook-native-'));
let installation;
let listRouteSamples;

beforeAll(async () => {
  installation = await createNativeInstallation(dataDirectory);
  const queryRows = (sqlText) => installation.deps.database.getAll(raw(sqlText));
  listRouteSamples = await loadRouteSamples(queryRows, installation.demoIds);
  jest.useFakeTimers();
  await renderApp(installation.adapters);
});

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterAll(async () => {
  screen.unmount();
  await installation.deps.database.close();
  fs.rmSync(dataDirectory, { recursive: true, force: true });
});

function expectValidScreen() {
  expect([...new Set(listNativeViolations(screen.UNSAFE_root))]).toEqual([]);
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
  expect(screen.queryAllByText(FAILURE_PATTERN).map(({ props }) => props.children)).toEqual([]);
}

it.each(ROUTE_NAMES)('renders %s', async (routeName) => {
  for (const route of listRouteSamples(routeName)) {
    await showRoutes(route);
    expectValidScreen();
    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  }
});

it.each([
  [/^Date:/, ROUTES.expenseForm],
  [/^Category:/, ROUTES.contractForm],
])('renders the sheet of the field %s', async (label, routeName) => {
  await showRoutes(listRouteSamples(routeName)[0]);
  await pressControls([screen.getByLabelText(label)]);
  expect(screen.UNSAFE_getAllByProps({ role: 'dialog' }).length).toBeGreaterThan(0);
  expectValidScreen();
});

// Counts and totals are 0 here, which `&&` renders as text.
it('renders the lists of a house without records', async () => {
  const house = await act(() => createHouse(installation.deps, { name: 'புதிய வீடு', budgetPaise: 100_000_000 }));
  const listKeys = ['expenseList', 'categoryBudgets', 'scheduleList', 'diaryList', 'materialList', 'photoTimeline'];
  const routes = [...listKeys, 'constructionRecord'].map((key) => ({
    name: ROUTES[key],
    params: { houseId: house.id },
  }));
  await showRoutes({ name: ROUTES.tabs }, ...routes);
  expectValidScreen();
});
