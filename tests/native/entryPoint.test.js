import { registerRootComponent } from 'expo';
import { createDeviceFiles } from '../support/deviceFiles';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../../App', () => () => null);
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));
jest.mock('expo-notifications', () => require('../support/expoNotificationsMock'));
jest.mock('expo-sqlite', () => ({}));
jest.mock('idb-keyval', () => ({ createStore: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

function loadPhoneAdapters() {
  createDeviceFiles();
  require('../../index');
  const [[renderRoot]] = registerRootComponent.mock.calls;
  return renderRoot().props.adapters;
}

function loadStandIns() {
  Object.assign(globalThis, { addEventListener: jest.fn(), localStorage: { getItem: () => null } });
  return require('../../dev/standIns').adapters;
}

/** A `simulator` member controls a stand-in, and is not part of its interface. */
function listMembers(adapters) {
  return Object.entries(adapters)
    .flatMap(([adapterName, { simulator, ...members }]) =>
      Object.entries(members).map(([memberName, member]) => `${adapterName}.${memberName}: ${typeof member}`),
    )
    .sort();
}

it('hands App the same adapter members as the browser entry point', () => {
  jest.useFakeTimers();
  const members = listMembers(loadPhoneAdapters());
  expect(members).toContain('files.copy: function');
  expect(members).toEqual(listMembers(loadStandIns()));
});
