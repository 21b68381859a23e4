import { type Challenge } from '@kaurimi/core/api/challenges';
import type { Page } from '@kaurimi/core/api/fields';
import { addDays } from '@kaurimi/core/rules/calendar';
import { getChallengeStatus } from '@kaurimi/core/rules/challenges';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import type { FamilyContext, FamilyState } from '../../context/types';
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from '../../db/pagination';
import type { ChallengeRow } from './tables';

export function serializeChallenge({ family, today }: FamilyState, challenge: ChallengeRow): Challenge {
  return {
    ...challenge,
    progress: challenge.countedRequestIds.length,
    endsAt: getDayStartInstant(addDays(challenge.endDate, 1), family.timeZone).toISOString(),
    status: getChallengeStatus(challenge, today),
  };
}

export function selectChallenges({ db, family }: FamilyContext) {
  return db.selectFrom('challenges').where('familyId', '=', family.id);
}

export async function listChallenges(
  context: FamilyContext,
  cursor: string | undefined,
): Promise<Page<Challenge>> {
  const challenges = await selectChallenges(context)
    .selectAll()
    .where('sequence', '<', parseCursor(cursor))
    .orderBy('sequence', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(
    challenges,
    (challenge) => challenge.sequence,
    (challenge) => serializeChallenge(context, challenge),
  );
}
