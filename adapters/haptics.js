// Haptic feedback. A phone without a vibrator rejects the call, which must not fail the action that it accompanies.
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

function playFeedback(feedbackType) {
  return notificationAsync(feedbackType).catch((error) => console.warn('notificationAsync failed', error));
}

export default function createHapticsAdapter() {
  return {
    signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
    signalError: () => playFeedback(NotificationFeedbackType.Error),
  };
}
