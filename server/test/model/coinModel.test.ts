import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/support/testServer';
import { MODEL_SERVER_OPTIONS, ModelRun } from './modelRun';
import { OPERATIONS } from './operations';

const server = setUpTestServer(MODEL_SERVER_OPTIONS);

test(
  'random operations with repeats, parallel calls and clock jumps neither make nor lose a coin',
  { timeout: 600_000 },
  async () => {
    const modelRun = new ModelRun(server, { seed: 1, operationCount: 5_000, stepsPerRound: 15 });
    while (!modelRun.isFinished) await modelRun.runOnNewFamilies();
    expect([...modelRun.acceptedOperationNames].sort()).toEqual(Object.keys(OPERATIONS).sort());
  },
);
