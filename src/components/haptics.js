import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

function logHapticError(error) {
  console.warn(`Haptic feedback is unavailable: ${error.message}`);
}

export function playSelectionHaptic() {
  selectionAsync().catch(logHapticError);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(logHapticError);
}

export function playErrorHaptic() {
  notificationAsync(NotificationFeedbackType.Error).catch(logHapticError);
}
