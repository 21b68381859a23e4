import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createFamily, earnCoins } from '../../test/support/families';
import { listPaidPeriods, setAllowance } from '../../test/support/savings';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();
/** 00:15 on Monday 1 March in Kolkata. */
const MONTH_START_TIME = '2027-02-28T18:45:00Z';

describe.each([
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('a family in Kolkata on a server with TZ=%s', (processTimeZone, expectedOffsetMinutes) => {
  let parent, child;
  beforeEach(async () => {
    vi.stubEnv('TZ', processTimeZone);
    // A worker thread would ignore the variable, and the tests would then prove nothing.
    expect(new Date(MONTH_START_TIME).getTimezoneOffset()).toBe(expectedOffsetMinutes);
    server.clock.setTime(MONTH_START_TIME);
    ({ parent, child } = await createFamily(server, { plan: 'premium', timeZone: 'Asia/Kolkata' }));
  });
  afterEach(() => vi.unstubAllEnvs());

  test.each(['week', 'month'])("counts work in the family's %s", async (period) => {
    await earnCoins(parent, child, 10);
    expect(await parent.get(`/leaderboard?period=${period}`)).toMatchObject({
      startDate: '2027-03-01',
      rows: [{ memberId: child.id, coins: 10, place: 1 }],
    });
  });

  test("pays an allowance up to the family's date", async () => {
    await setAllowance(parent, child, { period: 'daily', startDate: '2027-02-28' });
    await server.runJobs();
    expect(await listPaidPeriods(server, child, 'allowance')).toMatchObject([
      { date: '2027-02-28' },
      { date: '2027-03-01' },
    ]);
  });
});
