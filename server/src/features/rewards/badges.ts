import { calculateRank } from '@kaurimi/core/rules/rank';
import { STREAK_MILESTONES } from '@kaurimi/core/rules/streak';
import { v7 as createId } from 'uuid';

import type { FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import { notifyMembers } from '../notifications/notifyMembers';

const insertBadge = defineStatement<{ id: string }>(
  'insert_badge',
  `insert into badges (id, member_id, code, earned_at) values ($1, $2, $3, $4)
   on conflict do nothing returning id`,
);

function notifyOfBadge(
  context: FamilyWriteContext,
  member: MemberRow,
  type: 'streak' | 'rank',
  level: number,
): void {
  notifyMembers(context, [member], {
    topic: 'achievements',
    messageKey: `events.badge.${type}`,
    messageParams: { level },
    deduplicationKey: `badge:${type}_${level}`,
  });
}

/** Awards the milestones above `previousStreakDays`, up to `streakDays`. */
export async function awardStreakBadges(
  context: FamilyWriteContext,
  member: MemberRow,
  previousStreakDays: number,
  streakDays: number,
): Promise<void> {
  for (const milestone of STREAK_MILESTONES.filter(
    (days) => previousStreakDays < days && days <= streakDays,
  )) {
    const values = [createId(), member.id, `streak_${milestone}`, context.nowIso];
    // A later run can reach the milestone again after its notification, and so its deduplication key, is pruned.
    const insertedRows = await context.runStatement(insertBadge, values);
    if (insertedRows.length > 0) notifyOfBadge(context, member, 'streak', milestone);
  }
}

export function awardRankBadges(
  context: FamilyWriteContext,
  member: MemberRow,
  previousLifetimeEarned: number,
): void {
  const currentRank = calculateRank(member.lifetimeEarned);
  for (let rank = calculateRank(previousLifetimeEarned) + 1; rank <= currentRank; rank += 1) {
    context.pipelineStatement(insertBadge, [createId(), member.id, `rank_${rank}`, context.nowIso]);
    notifyOfBadge(context, member, 'rank', rank);
  }
}
