import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone with no vibrator still sells.
const ignore = () => {};

export const createFeedback = () => ({
  tapped: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  succeeded: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  refused: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
  scanned: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(ignore),
});
