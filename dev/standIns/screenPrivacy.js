// Records whether the app would be hidden from the app switcher and from screenshots.
import { useDeviceStore } from './deviceStore';

export const screenPrivacy = {
  setEnabled: async (isEnabled) => useDeviceStore.setState({ isScreenPrivacyEnabled: isEnabled }),
};
