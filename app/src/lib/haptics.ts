import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// Haptics reject on a device that has no vibration motor, which is not an error for the user.
function ignoreUnavailableHaptics(): void {}

export function playTapHaptic(): void {
  impactAsync().catch(ignoreUnavailableHaptics);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreUnavailableHaptics);
}
