import { familyEndpoints } from '@kaurimi/core/api/family';
import { leaderboardEndpoints } from '@kaurimi/core/api/leaderboard';
import { getPeriodRange } from '@kaurimi/core/rules/leaderboardPeriod';
import { getDefaultView, listAvailableViews } from '@kaurimi/core/rules/leaderboardViews';
import { assignPlaces } from '@kaurimi/core/rules/places';

import { createMemoryBackend } from './memoryBackend';
import { buildMember, NOW } from './records';

const EMPTY_ROW = { coins: 0, previousPlace: null, pendingCoins: 0, taskCount: 0, streakDays: 0, rank: 1 };

/** A Premium family with the children Mia and Leo. `setBoard` takes a `[member, row fields]` for each row. */
export function createLeaderboardBackend() {
  const backend = createMemoryBackend();
  const mia = backend.child;
  const leo = buildMember({ name: 'Leo', colorIndex: 2 });
  let entries = [[mia], [leo]];
  backend.state.members.push(leo);
  backend.state.family.plan = 'premium';

  backend.handle(familyEndpoints.unlock, () => ({ unlockedUntil: NOW }));
  backend.handle(leaderboardEndpoints.get, ({ query: { period, date } }) => {
    const members = entries.map(([member]) => member);
    const rows = entries.map(([member, fields]) => ({ ...EMPTY_ROW, memberId: member.id, ...fields }));
    return {
      period,
      ...getPeriodRange(period, date),
      isProvisional: rows.some(({ pendingCoins }) => pendingCoins > 0),
      views: listAvailableViews(members),
      defaultView: getDefaultView(members, null),
      rows: assignPlaces(rows, ({ coins }) => coins),
    };
  });
  return Object.assign(backend, { mia, leo, setBoard: (...newEntries) => (entries = newEntries) });
}
