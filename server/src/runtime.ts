import type pg from 'pg';
import { type Logger, pino } from 'pino';

import { FamilyQueue } from './context/familyQueue';
import { createPoolAccess, type DatabaseAccess } from './db/connection';
import { createPool } from './db/pool';
import { ChangePublisher } from './live/changePublisher';
import type { ServerServices } from './services/types';
import type { Settings } from './settings';

/** The process-wide resources shared by the HTTP server, the scheduled jobs and the admin commands. */
export interface Runtime {
  settings: Settings;
  services: ServerServices;
  log: Logger;
  pool: pg.Pool;
  poolAccess: DatabaseAccess;
  familyQueue: FamilyQueue;
  changePublisher: ChangePublisher;
  close(): Promise<void>;
}

export function createRuntime(settings: Settings, services: ServerServices): Runtime {
  const log = pino({
    level: settings.LOG_LEVEL,
    // PostgreSQL errors quote row values in `detail`, and pg attaches the client with its credentials.
    redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
  });
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, (error) =>
    log.warn({ err: error }, 'PostgreSQL connection failed'),
  );
  const changePublisher = new ChangePublisher(pool, log);
  return {
    settings,
    services,
    log,
    pool,
    poolAccess: createPoolAccess(pool),
    familyQueue: new FamilyQueue(),
    changePublisher,
    async close() {
      await changePublisher.flush();
      await pool.end();
    },
  };
}
