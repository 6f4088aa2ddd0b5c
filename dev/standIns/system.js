// Stand-ins for the clock, app state, Back button (the Escape key), links, haptics and splash screen.
import { navigationRef } from '../../navigation/navigationRef';
import { backgroundApp, logDeviceEvent, useDeviceStore } from './deviceStore';

export const clock = {
  getCurrentTime: () => new Date(Date.now() + useDeviceStore.getState().clockOffsetMs),
  getMonotonicTimeMs: () => performance.now() + useDeviceStore.getState().monotonicOffsetMs,
};

export const appState = {
  getCurrentState: () => useDeviceStore.getState().appState,
  subscribe: (listener) =>
    useDeviceStore.subscribe((state, previousState) => {
      if (state.appState !== previousState.appState) listener(state.appState);
    }),
};

const backHandlers = new Set();

window.addEventListener('keydown', ({ key }) => {
  if (key !== 'Escape') return;
  const isConsumed = [...backHandlers].reverse().some((handler) => handler());
  if (!isConsumed && navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
});

export const backButton = {
  subscribe(handler) {
    backHandlers.add(handler);
    return () => {
      backHandlers.delete(handler);
    };
  },
  exitApp: () => backgroundApp(0),
};

export const links = {
  async openUrl(url) {
    if (url.startsWith('whatsapp:') && useDeviceStore.getState().isWhatsAppMissing) {
      throw new Error(`No activity handles ${url}`);
    }
    logDeviceEvent('link', url);
  },
  openSettings: async () => logDeviceEvent('link', 'app-settings:'),
};

export const haptics = {
  signalSuccess: async () => logDeviceEvent('haptic', 'success'),
  signalError: async () => logDeviceEvent('haptic', 'error'),
};

export const keepAwake = { setEnabled: async (isKeptAwake) => useDeviceStore.setState({ isKeptAwake }) };

export const splashScreen = { hide: () => performance.mark('splashScreenHidden') };
