import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playHaptic(kind: 'selection' | 'success' | 'error'): void {
  if (kind === 'selection') {
    void selectionAsync();
  } else {
    void notificationAsync(
      kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  }
}
