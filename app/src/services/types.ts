import type { Plan } from '@kaurimi/core/api/family';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Resolves to the device's push token, or to null when permission is denied. */
  register(): Promise<string | null>;
  /** Returns a function that removes the handler. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

/** Each method resolves to the family's plan in the store. A cancelled purchase leaves it unchanged. */
export interface BillingService {
  getPlan(familyId: string): Promise<Plan>;
  purchase(plan: Plan, familyId: string): Promise<Plan>;
  restore(familyId: string): Promise<Plan>;
}

/** What an entry point passes to `createApp`. The app works without any of the optional ones. */
export interface AppServices {
  apiUrl: string;
  /** Permits a plain-HTTP `apiUrl` beyond loopback, for a development server on a local network. */
  allowPlainHttp?: boolean;
  httpAdapter?: AxiosAdapter;
  createWebSocket?: (url: string) => WebSocket;
  push?: PushService;
  billing?: BillingService;
  /** Rendered at the end of the Welcome screen. */
  WelcomeFooter?: ComponentType;
}
