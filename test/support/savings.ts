import { createFamily, unlockPin, updateFamily, updateMember } from './families';
import { postLedgerEntries } from './ledgerEntries';
import { startSecondInstance, TEST_START_TIME } from './testServer';

/** Creates a family whose child has the given balances and member settings. */
export async function createSavingsFamily(
  server,
  { spendable = 0, savings = 0, timeZone = 'UTC', ...settings } = {},
) {
  const members = await createFamily(server, { timeZone });
  await postLedgerEntries(server, members.family, members.child, [
    { bucket: 'spendable', coins: spendable },
    { bucket: 'savings', coins: savings },
  ]);
  await updateMember(members.parent, members.child, settings);
  return members;
}

/** Defaults to 20 coins a week from the date of TEST_START_TIME. */
export async function setAllowance(parent, member, fields = {}) {
  await unlockPin(parent);
  return parent.put(`/members/${member.id}/allowance`, {
    amount: 20,
    period: 'weekly',
    startDate: TEST_START_TIME.slice(0, 10),
    paused: false,
    ...fields,
  });
}

export function setTimeZone(parent, timeZone) {
  return updateFamily(parent, { timeZone });
}

export function runJobsAt(server, instant) {
  server.clock.setTime(instant);
  return server.runJobs();
}

/** Runs the jobs four times at once, on `server` and on a second instance that shares only its database. */
export async function runJobsConcurrently(server, services = {}) {
  const secondServer = await startSecondInstance(server, { services });
  await Promise.all([server, secondServer, server, secondServer].map((instance) => instance.runJobs()));
}

/** Lists `{ date, coins }` for each paid period, in ledger order. `causeType` is allowance or interest. */
export function listPaidPeriods(server, member, causeType) {
  return server.query(
    `select cause_key as date, sum(coins) as coins from transactions
     where member_id = $1 and cause_type = $2 group by cause_key order by min(id)`,
    [member.id, causeType],
  );
}

/** Newest first. */
export async function listInboxTexts(member, topic) {
  const { items } = await member.get('/notifications');
  return items.filter((item) => item.topic === topic).map(({ text }) => text);
}
