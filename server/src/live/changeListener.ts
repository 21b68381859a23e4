import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import type { Runtime } from '../runtime';
import { CHANGE_CHANNEL } from './changePublisher';

const RECONNECT_DELAY_MS = 500;

interface ChangeHandlers {
  onChange(familyId: string): void;
  /** Notifications sent while the listener was disconnected are lost. */
  onConnect(): void;
}

/** Keeps one LISTEN connection open, reconnecting as needed. Returns a function that stops it. */
export function startChangeListener(runtime: Runtime, handlers: ChangeHandlers): () => Promise<void> {
  let isStopped = false;
  let disconnect = () => {};

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      connectionString: runtime.settings.DATABASE_URL,
      application_name: 'kaurimi-listener',
      connectionTimeoutMillis: 5_000,
      keepAlive: true,
    });
    const disconnected = new Promise<void>((resolve) => (disconnect = resolve));
    client.on('error', disconnect).on('end', disconnect);
    client.on('notification', ({ payload }) => payload && handlers.onChange(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      handlers.onConnect();
      await disconnected;
    } catch (error) {
      runtime.log.warn({ err: error }, 'LISTEN connection failed');
    } finally {
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!isStopped) {
      await listenUntilDisconnected();
      if (!isStopped) await sleep(RECONNECT_DELAY_MS);
    }
  }

  const listening = listenUntilStopped();
  return () => {
    isStopped = true;
    disconnect();
    return listening;
  };
}
