import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device without a vibrator rejects these calls. Feedback is optional, so the rejection is ignored.
export const haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {}),
  playWarning: () => notificationAsync(NotificationFeedbackType.Warning).catch(() => {}),
};
