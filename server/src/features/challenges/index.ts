import {
  type Challenge,
  challengeEndpoints,
  challengeRefusals,
  MAX_ACTIVE_CHALLENGES,
  type NewChallenge,
} from '@kaurimi/core/api/challenges';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { addDays } from '@kaurimi/core/rules/calendar';
import { getChallengeStatus } from '@kaurimi/core/rules/challenges';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';
import { v7 as createId } from 'uuid';

import { assertPremium, requireFound } from '../../context/guards';
import type { FamilyContext, FamilyState, MemberWriteContext } from '../../context/types';
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { notifyMembers } from '../notifications/notifyMembers';
import type { Feature } from '../types';
import type { ChallengeRow } from './tables';

function serializeChallenge({ family, today }: FamilyState, challenge: ChallengeRow): Challenge {
  return {
    ...challenge,
    progress: challenge.countedRequestIds.length,
    endsAt: getDayStartInstant(addDays(challenge.endDate, 1), family.timeZone).toISOString(),
    status: getChallengeStatus(challenge, today),
  };
}

function selectChallenges({ db, family }: FamilyContext) {
  return db.selectFrom('challenges').where('familyId', '=', family.id);
}

async function createChallenge(context: MemberWriteContext, input: NewChallenge): Promise<ChallengeRow> {
  assertPremium(context);
  if (input.endDate < context.today) throw new RefusalError(challengeRefusals.endDateInPast);
  const activeChallenges = await selectChallenges(context)
    .select('id')
    .where('wonAt', 'is', null)
    .where('endDate', '>=', context.today)
    .execute();
  if (activeChallenges.length >= MAX_ACTIVE_CHALLENGES) {
    throw new RefusalError(challengeRefusals.tooManyActive, { limit: MAX_ACTIVE_CHALLENGES });
  }

  const challenge = await context.db
    .insertInto('challenges')
    .values({ ...input, id: input.id ?? createId(), familyId: context.family.id, createdAt: context.nowIso })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!challenge) throw new RefusalError(refusals.alreadyExists);

  const otherMembers = context.members.filter((member) => member !== context.viewer);
  notifyMembers(context, otherMembers, {
    topic: 'challenges',
    messageKey: 'challenges.notifications.started',
    messageParams: { name: context.viewer.name, title: challenge.title },
  });
  return challenge;
}

async function deleteChallenge(context: MemberWriteContext, id: string): Promise<void> {
  const challenge = await selectChallenges(context).select('wonAt').where('id', '=', id).executeTakeFirst();
  if (requireFound(challenge).wonAt !== null) throw new RefusalError(challengeRefusals.alreadyWon);
  assertPremium(context);
  await context.db.deleteFrom('challenges').where('id', '=', id).execute();
}

export const challengesFeature: Feature = {
  routes: [
    defineRoute(challengeEndpoints.list, async (context, { query }) => {
      const challenges = await selectChallenges(context)
        .selectAll()
        .where('sequence', '<', parseCursor(query.cursor))
        .orderBy('sequence', 'desc')
        .limit(PAGE_QUERY_LIMIT)
        .execute();
      return buildPage(
        challenges,
        (challenge) => challenge.sequence,
        (challenge) => serializeChallenge(context, challenge),
      );
    }),

    defineRoute(challengeEndpoints.create, async (context, { body }) =>
      serializeChallenge(context, await createChallenge(context, body)),
    ),

    defineRoute(challengeEndpoints.delete, (context, { params }) => deleteChallenge(context, params.id)),
  ],
};
