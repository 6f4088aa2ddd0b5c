// Face or fingerprint recognition. The system chooses between the two.
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export default function createBiometricsAdapter() {
  return {
    isEnrolled: () => isEnrolledAsync(),

    /** Resolves to true for a match, and to false for a mismatch, a cancellation or a denied permission. */
    async authenticate({ promptMessage, cancelLabel }) {
      const result = await authenticateAsync({
        promptMessage,
        cancelLabel,
        // Without these two options, the phone's own PIN is accepted.
        fallbackLabel: '',
        disableDeviceFallback: true,
        // `strong` excludes Android's Class 2 face unlock.
        biometricsSecurityLevel: 'weak',
      });
      return result.success === true;
    },
  };
}
