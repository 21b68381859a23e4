import { notificationEndpoints } from '@kaurimi/core/api/notifications';
import { create } from 'zustand';

import type { ApiClient } from '@/lib/api/apiClient';
import { UnreachableError } from '@/lib/api/errors';
import { DEVICE_PLATFORM } from '@/lib/devicePlatform';
import { logError } from '@/lib/log';
import type { PushService } from '@/services/types';

type PushStatus = 'registering' | 'enabled' | 'denied' | 'unregistered';

export const usePushStatus = create<PushStatus>(() => 'unregistered');

/** Requests a push token and stores it on the server. Reports the outcome through `usePushStatus`. */
export async function registerDevice(push: PushService, api: ApiClient): Promise<void> {
  usePushStatus.setState('registering');
  try {
    const pushToken = await push.register();
    if (pushToken === null) await api.call(notificationEndpoints.unregisterDevice, {});
    else
      await api.call(notificationEndpoints.registerDevice, {
        body: { pushToken, platform: DEVICE_PLATFORM },
      });
    usePushStatus.setState(pushToken === null ? 'denied' : 'enabled');
  } catch (error) {
    if (!(error instanceof UnreachableError)) logError('Registering for push notifications', error);
    usePushStatus.setState('unregistered');
  }
}
