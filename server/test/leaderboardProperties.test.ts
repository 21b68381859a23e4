import { HOUR_MS } from '@kaurimi/core/rules/duration';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTask } from '../../test/support/families';
import { createPremiumFamily } from '../../test/support/leaderboard';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

const CHILD_NAMES = ['Mia', 'Leo', 'Zoé'];
const MAX_BACKDATE_HOURS = 6 * 24;

/** Each run starts a few days before the zone's clock change, or before a month ends. */
const SCENARIOS = [
  ['Europe/Paris', '2027-03-25T20:30:00Z'],
  ['America/New_York', '2027-10-30T02:30:00Z'],
  ['America/Santiago', '2027-09-02T02:30:00Z'],
  ['Australia/Lord_Howe', '2027-03-30T12:15:00Z'],
  ['Asia/Kolkata', '2027-12-29T18:15:00Z'],
  ['Pacific/Kiritimati', '2028-02-26T09:30:00Z'],
];

const operationArbitrary = fc.record({
  type: fc.constantFrom('complete', 'complete', 'approve', 'approve', 'approveAndUndo'),
  delayHours: fc.integer({ min: 0, max: 40 }),
  index: fc.nat(20),
  backdateHours: fc.integer({ min: 0, max: MAX_BACKDATE_HOURS }),
  // Few distinct amounts, so that ties are common.
  coins: fc.constantFrom(1, 10, 20),
});

/** Returns the `doneAt` of each completion by request id. */
async function runOperations({ parent, children }, operations) {
  const tasks = [];
  for (const { type, coins } of operations) {
    if (type === 'complete') tasks.push(await createTask(parent, { reward: coins }));
  }
  server.clock.advanceBy((MAX_BACKDATE_HOURS + 1) * HOUR_MS);

  const doneTimes = {};
  const pendingIds = [];
  for (const { type, delayHours, index, backdateHours, coins } of operations) {
    server.clock.advanceBy(delayHours * HOUR_MS);
    if (type === 'complete') {
      const doneAt = new Date(server.clock.now() - backdateHours * HOUR_MS).toISOString();
      const { id } = await children[index % children.length].post(`/tasks/${tasks.pop().id}/done`, {
        doneAt,
      });
      doneTimes[id] = doneAt;
      pendingIds.push(id);
    } else if (pendingIds.length > 0) {
      const [requestId] = pendingIds.splice(index % pendingIds.length, 1);
      await parent.post(`/requests/${requestId}/approve`, { coins });
      // Fills the cache of win counts, so that later operations must invalidate it.
      await parent.get('/leaderboard/wins');
      if (type === 'approve') continue;
      await parent.post(`/requests/${requestId}/undo`);
      pendingIds.push(requestId);
    }
  }
  return doneTimes;
}

/** Dates each ledger row with PostgreSQL's time zone rules, so that no date code is shared with the server. */
function listLedgerRows(family, doneTimes, period) {
  return server.query(
    `select member_id as "memberId", coins,
       date_trunc($3, (($2::jsonb ->> cause_id::text)::timestamptz at time zone $4))::date as "startDate"
     from transactions where family_id = $1`,
    [family.id, JSON.stringify(doneTimes), period, family.timeZone],
  );
}

function calculateExpectedRows(children, ledgerRows) {
  const totals = children.map(({ id }) => ({
    memberId: id,
    coins: ledgerRows.filter(({ memberId }) => memberId === id).reduce((sum, { coins }) => sum + coins, 0),
  }));
  return totals
    .map((total) => ({
      ...total,
      place: total.coins === 0 ? null : 1 + totals.filter(({ coins }) => coins > total.coins).length,
    }))
    .sort((first, second) => second.coins - first.coins);
}

async function expectBoardRows(parent, query, expectedRows) {
  const { rows } = await parent.get(`/leaderboard?${query}`);
  expect(rows).toMatchObject(expectedRows);
  for (const row of rows) {
    const { days, months } = await parent.get(`/leaderboard/members/${row.memberId}?${query}`);
    const parts = [...days.flatMap(({ earnings }) => earnings), ...months];
    expect(parts.reduce((sum, { coins }) => sum + coins, 0)).toBe(row.coins);
    expect(parts.reduce((sum, { taskCount = 1 }) => sum + taskCount, 0)).toBe(row.taskCount);
  }
}

async function expectPeriodsToMatchLedger({ parent, children }, period, ledgerRows) {
  const runningStartDate = (await parent.get(`/leaderboard?period=${period}`)).startDate;
  const winnerIds = [];
  for (const startDate of new Set([runningStartDate, ...ledgerRows.map((row) => row.startDate)])) {
    const expectedRows = calculateExpectedRows(
      children,
      ledgerRows.filter((row) => row.startDate === startDate),
    );
    await expectBoardRows(parent, `period=${period}&date=${startDate}`, expectedRows);
    if (startDate === runningStartDate) continue;
    winnerIds.push(...expectedRows.filter(({ place }) => place === 1).map(({ memberId }) => memberId));
  }
  const { items } = await parent.get(`/leaderboard/wins?period=${period}`);
  expect(items.flatMap(({ memberId, winCount }) => Array(winCount).fill(memberId)).sort()).toEqual(
    winnerIds.sort(),
  );
}

test.each(SCENARIOS)('in %s, every board equals a plain sum over the ledger', async (timeZone, startTime) => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 30, maxLength: 45 }),
    async (operations) => {
      server.clock.setTime(new Date(Date.parse(startTime) - MAX_BACKDATE_HOURS * HOUR_MS));
      const fixture = await createPremiumFamily(server, { timeZone, childNames: CHILD_NAMES });
      const doneTimes = await runOperations(fixture, operations);

      const weekRows = await listLedgerRows(fixture.family, doneTimes, 'week');
      const monthRows = await listLedgerRows(fixture.family, doneTimes, 'month');
      await expectPeriodsToMatchLedger(fixture, 'week', weekRows);
      await expectPeriodsToMatchLedger(fixture, 'month', monthRows);
      await expectBoardRows(fixture.parent, 'period=all', calculateExpectedRows(fixture.children, weekRows));
    },
  );
  await fc.assert(property, { seed: Date.parse(startTime) / 1000, numRuns: 2, endOnFailure: true });
});
