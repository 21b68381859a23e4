import { createTestEnvironment } from '../../../test/support/testEnvironment';
import { startTestServer } from '../../../test/support/testServer';
import { MODEL_SERVER_OPTIONS, ModelRun } from './modelRun';

// Usage: npm run test:model -- [operationCount] [seed]
const [operationCount = 1_000_000, seed = 2] = process.argv.slice(2).map(Number);

const environment = await createTestEnvironment();
const server = await startTestServer(environment, MODEL_SERVER_OPTIONS);
try {
  const modelRun = new ModelRun(server, { seed, operationCount, stepsPerRound: 60 });
  while (!modelRun.isFinished) {
    await modelRun.runOnNewFamilies();
    console.log(`seed=${seed} ${JSON.stringify(modelRun.statistics)}`);
  }
  console.log('The server and the model agree.');
} finally {
  await server.close();
  await environment.close();
}
