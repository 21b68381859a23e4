import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import { listChallengeWinners } from '@kaurimi/core/rules/challenges';

import type { FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { notifyMembers } from '../notifications/notifyMembers';
import type { RequestRow } from '../requests/tables';
import { hasCapacityForPayment } from '../rewards/paymentCapacity';
import { payWithAutoSave } from '../rewards/splitPayment';
import type { ChallengeRow } from './tables';

type AdvancedChallenge = Pick<ChallengeRow, 'id' | 'title' | 'reward' | 'wonAt'>;

const addCompletion = defineStatement<AdvancedChallenge>(
  'add_challenge_completion',
  `update challenges set
     counted_request_ids = array_append(counted_request_ids, $2),
     won_at = case when cardinality(counted_request_ids) + 1 >= target_count then $5::timestamptz end
   where family_id = $1 and won_at is null and created_at <= $3 and end_date >= $4
   returning id, title, reward, won_at as "wonAt"`,
);
const removeCompletion = defineStatement(
  'remove_challenge_completion',
  `update challenges set counted_request_ids = array_remove(counted_request_ids, $2)
   where family_id = $1 and won_at is null and end_date >= $3`,
);

async function payWinners(
  context: FamilyWriteContext,
  { id, title, reward }: AdvancedChallenge,
  earnedOn: CalendarDate,
): Promise<void> {
  // A refusal for one winner would roll back another member's approval, and every later one.
  const winners = listChallengeWinners(context.members).filter((member) =>
    hasCapacityForPayment(member, reward),
  );
  for (const member of winners) {
    await payWithAutoSave(
      context,
      { type: 'challenge', id, key: member.id },
      { member, coins: reward, kind: 'challenge', note: title, earnedOn },
    );
  }
  notifyMembers(context, winners, {
    topic: 'challenges',
    messageKey: 'challenges.notifications.paid',
    messageParams: { title, count: reward },
  });
  const otherMembers = context.members.filter((member) => !winners.includes(member));
  notifyMembers(context, otherMembers, {
    topic: 'challenges',
    messageKey: 'challenges.notifications.won',
    messageParams: { title },
  });
}

/** Adds an approved completion to each challenge in whose window the work was done, and pays those it wins. */
export async function advanceChallenges(
  context: FamilyWriteContext,
  completion: RequestRow,
  workDate: CalendarDate,
): Promise<void> {
  if (context.family.plan !== 'premium') return;
  const challenges = await context.runStatement(addCompletion, [
    context.family.id,
    completion.id,
    completion.doneAt,
    workDate,
    context.nowIso,
  ]);
  for (const challenge of challenges) {
    if (challenge.wonAt !== null) await payWinners(context, challenge, workDate);
  }
}

/** Removes an undone completion from the challenges that counted it. A won challenge stays won. */
export function revertChallengeProgress(context: FamilyWriteContext, completion: RequestRow): void {
  context.pipelineStatement(removeCompletion, [context.family.id, completion.id, completion.workDate]);
}
