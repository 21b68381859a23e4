import { challengeRefusals, MAX_ACTIVE_CHALLENGES, type NewChallenge } from '@kaurimi/core/api/challenges';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { v7 as createId } from 'uuid';

import { assertPremium, requireFound } from '../../context/guards';
import type { MemberWriteContext } from '../../context/types';
import { notifyMembers } from '../notifications/notifyMembers';
import { selectChallenges } from './queries';
import type { ChallengeRow } from './tables';

export async function createChallenge(
  context: MemberWriteContext,
  input: NewChallenge,
): Promise<ChallengeRow> {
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

export async function deleteChallenge(context: MemberWriteContext, id: string): Promise<void> {
  const challenge = await selectChallenges(context).select('wonAt').where('id', '=', id).executeTakeFirst();
  if (requireFound(challenge).wonAt !== null) throw new RefusalError(challengeRefusals.alreadyWon);
  assertPremium(context);
  await context.db.deleteFrom('challenges').where('id', '=', id).execute();
}
