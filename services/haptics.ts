import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSaveHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playDeleteHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}
