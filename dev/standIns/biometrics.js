// Face or fingerprint recognition that ends as the simulated phone's biometricsOutcome: Match, Cancel or NotEnrolled.
import { useDeviceStore } from './deviceStore';

const PROMPT_DURATION_MS = 400;

export const biometrics = {
  isEnrolled: async () => useDeviceStore.getState().biometricsOutcome !== 'NotEnrolled',

  /** The app is `inactive` during the prompt, as it is on iOS. */
  async authenticate() {
    useDeviceStore.setState({ appState: 'inactive' });
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
    const { biometricsOutcome, biometricsPromptCount } = useDeviceStore.getState();
    useDeviceStore.setState({ appState: 'active', biometricsPromptCount: biometricsPromptCount + 1 });
    return biometricsOutcome === 'Match';
  },
};
