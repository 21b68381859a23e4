import { randomUUID } from 'expo-crypto';

import type { PushMessage, PushService } from '@/services/types';

export interface PushStandIn extends PushService {
  /** Logs the message and calls every registered handler. */
  deliver(message: PushMessage): void;
}

export function createPushStandIn({ isPermissionGranted = true } = {}): PushStandIn {
  const handlers = new Set<(message: PushMessage) => void>();
  const pushToken = `stand-in-${randomUUID()}`;
  return {
    register: async () => (isPermissionGranted ? pushToken : null),
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    deliver(message) {
      console.info(`[push stand-in] ${message.title}: ${message.body}`);
      for (const handler of handlers) handler(message);
    },
  };
}
