import { createServer } from '@kaurimi/server/createServer';
import { migrateDatabase } from '@kaurimi/server/db/migrate';
import { runDueJobs } from '@kaurimi/server/jobs/scheduler';
import { createRuntime } from '@kaurimi/server/runtime';
import { createProductionServices } from '@kaurimi/server/services/productionServices';
import { parseSettings } from '@kaurimi/server/settings';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';

import { AdjustableClock } from '../../dev/server/standIns';
import { createTestEnvironment } from './testEnvironment';

/** A Monday. */
export const TEST_START_TIME = '2027-03-01T10:00:00Z';

/** Starts the real server in this process, with an adjustable clock and no scheduler. */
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

/**
 * Starts an instance that shares only the database and the clock of `server`, until the test ends. One instance
 * queues a family's writes in memory, so only a second one contends for the database lock.
 */
export async function startSecondInstance(server, options = {}) {
  const instance = await startTestServer(server.environment, { clock: server.clock, ...options });
  onTestFinished(instance.close);
  return instance;
}

/** Like `startSecondInstance`, but one instance serves every test of the file or `describe` block. */
export function setUpSecondInstance(server) {
  const instance = {};
  beforeAll(async () => {
    Object.assign(instance, await startTestServer(server.environment, { clock: server.clock }));
  });
  afterAll(() => instance.close?.());
  return instance;
}
