import pg from 'pg';
import { onTestFinished } from 'vitest';

import { startProductionServer } from '../support/productionServer';
import { createTestEnvironment } from '../support/testEnvironment';

/** Gives one test its own database and a way to start production servers, and removes both afterwards. */
export async function setUpDeployment() {
  const environment = await createTestEnvironment();
  const database = new pg.Client(environment.variables.DATABASE_URL);
  await database.connect();
  const startedServers = [];
  onTestFinished(async () => {
    await Promise.all(startedServers.map((server) => server.stop('SIGKILL')));
    await database.end();
    await environment.close();
  });
  return {
    environment,
    database,
    async startServer(variables = {}) {
      const server = await startProductionServer(environment, variables);
      startedServers.push(server);
      return server;
    },
  };
}
