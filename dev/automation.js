// The actions that the dev panel offers, and that browser tests and scripts call as `window.plinthbook`.
import { navigationRef } from '../navigation/navigationRef';
import { getSharedDeps } from '../services/deps';
import { generateDemoData } from './demoData';
import { adapters } from './standIns';
import { backgroundApp, useDeviceStore } from './standIns/deviceStore';

const SERVICE_CONTEXTS = [
  require.context('../services', true, /(?<!\.test)\.js$/),
  require.context('../features', true, /\/services\/.*(?<!\.test)\.js$/),
];

function findService(serviceName) {
  for (const context of SERVICE_CONTEXTS) {
    const modulePath = context.keys().find((key) => serviceName in context(key));
    if (modulePath) return context(modulePath)[serviceName];
  }
  throw new Error(`No service module exports ${serviceName}`);
}

export const automation = {
  adapters,
  navigationRef,
  backgroundApp,
  getDeps: () => getSharedDeps(adapters),
  getDevice: useDeviceStore.getState,
  setDevice: useDeviceStore.setState,

  /** Calls the exported service serviceName with deps and parameters. */
  callService: async (serviceName, ...parameters) =>
    findService(serviceName)(await automation.getDeps(), ...parameters),

  loadDemoData: async (options) => generateDemoData(await automation.getDeps(), options),
};
