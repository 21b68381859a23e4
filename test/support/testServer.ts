import { createServer } from '@kaurimi/server/createServer';
import { migrateDatabase } from '@kaurimi/server/db/migrate';
import { runDueJobs } from '@kaurimi/server/jobs/scheduler';
import { createRuntime } from '@kaurimi/server/runtime';
import { createProductionServices } from '@kaurimi/server/services/productionServices';
import { parseSettings } from '@kaurimi/server/settings';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { AdjustableClock } from '../../dev/server/standIns';
import { createTestEnvironment } from './testEnvironment';

/** A Monday. */
export const TEST_START_TIME = '2027-03-01T10:00:00Z';

/**
 * Starts the real server in this process, with an adjustable clock and no scheduler. Call it again with the
 * same `environment` and `clock` for a second instance that shares only the database.
 */
export async function startTestServer(
  environment,
  { clock = new AdjustableClock(), services = {}, variables = {}, configureServer = undefined } = {},
) {
  const settings = parseSettings({ LOG_LEVEL: 'error', ...environment.variables, ...variables });
  await migrateDatabase(settings.DATABASE_URL);
  const runtime = createRuntime(settings, { ...createProductionServices(settings), clock, ...services });
  const fastify = await createServer(runtime);
  await configureServer?.(fastify, runtime);
  return {
    url: await fastify.listen({ host: '127.0.0.1', port: settings.PORT }),
    environment,
    inbox: environment.inbox,
    clock,
    runtime,
    fastify,
    query: async (text, values = []) => (await runtime.pool.query(text, values)).rows,
    async runJobs() {
      const failedJobNames = await runDueJobs(runtime);
      if (failedJobNames.length > 0) throw new Error(`Failed jobs: ${failedJobNames.join(', ')}`);
    },
    async close() {
      const closing = fastify.close();
      fastify.server.closeAllConnections();
      await closing;
      await runtime.close();
    },
  };
}

/** Gives a test file one server and one database, and resets the clock before each test. */
export function setUpTestServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    server.environment = await createTestEnvironment();
    Object.assign(server, await startTestServer(server.environment, options));
    server.clock.setTime(TEST_START_TIME);
  });
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await server.close?.();
    await server.environment?.close();
  });
  return server;
}
