import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createFamily } from '../../test/support/families';
import { listPaidPeriods, setAllowance } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';
import { startScheduler } from '../src/jobs/scheduler';

vi.mock('node:timers/promises', async (importOriginal) => {
  const timers = await importOriginal();
  return { ...timers, setTimeout: vi.fn(timers.setTimeout) };
});

const server = setUpTestServer();

/** Resolves when the scheduler next sleeps. That sleep ends when `endSleep` is called or the scheduler stops. */
function interceptNextSleep() {
  return new Promise((resolve) => {
    sleep.mockImplementationOnce(
      (delayMs, _value, { signal }) =>
        new Promise((endSleep) => {
          signal.addEventListener('abort', endSleep);
          resolve({ delayMs, endSleep });
        }),
    );
  });
}

test('the scheduler sleeps at most 15 minutes between runs', async () => {
  const firstSleep = interceptNextSleep();
  onTestFinished(startScheduler(server.runtime));
  expect((await firstSleep).delayMs).toBeLessThanOrEqual(15 * MINUTE_MS);
});

test('the next run pays a period that became due during the sleep', async () => {
  const { parent, child } = await createFamily(server);
  await setAllowance(parent, child, { amount: 20, startDate: '2027-03-02' });
  const firstSleep = interceptNextSleep();
  const secondSleep = interceptNextSleep();
  onTestFinished(startScheduler(server.runtime));

  const { endSleep } = await firstSleep;
  server.clock.advanceBy(DAY_MS);
  endSleep();
  await secondSleep;

  expect(await listPaidPeriods(server, child, 'allowance')).toEqual([{ date: '2027-03-02', coins: 20 }]);
});
