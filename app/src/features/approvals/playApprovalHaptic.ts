import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from '@/lib/log';

export function playApprovalHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch((error) => logError('Playing a haptic', error));
}
