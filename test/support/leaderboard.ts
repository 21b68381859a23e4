import { setPlanCommand } from '@kaurimi/server/features/plan/setPlanCommand';

import { createFamily, earnCoins } from './families';

/** Unlike the function of this name in community.ts, it has two children by default: `mia` and `leo`. */
export async function createPremiumFamily(server, fields = {}) {
  const fixture = await createFamily(server, { plan: 'premium', childNames: ['Mia', 'Leo'], ...fields });
  return { ...fixture, mia: fixture.children[0], leo: fixture.children[1] };
}

export function setPlan(server, family, plan) {
  return setPlanCommand.run(server.runtime, [family.id, plan]);
}

/** Sets the clock to 10:00 UTC on `date`. */
export function setDate(server, date) {
  server.clock.setTime(`${date}T10:00:00Z`);
}

/** Pays each `[date, earner, coins]` in order, and leaves the clock on the last date. */
export async function earnOnDates(server, parent, earnings) {
  for (const [date, earner, coins] of earnings) {
    setDate(server, date);
    await earnCoins(parent, earner, coins);
  }
}
