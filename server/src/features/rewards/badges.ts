import { calculateRank } from '@kaurimi/core/rules/rank';
import { STREAK_MILESTONES } from '@kaurimi/core/rules/streak';
import { v7 as createId } from 'uuid';

import type { FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import { notifyMembers } from '../notifications/notifyMembers';

const insertBadge = defineStatement(
  'insert_badge',
  'insert into badges (id, member_id, code, earned_at) values ($1, $2, $3, $4) on conflict do nothing',
);

function awardBadge(
  context: FamilyWriteContext,
  member: MemberRow,
  type: 'streak' | 'rank',
  level: number,
): void {
  const code = `${type}_${level}`;
  context.pipelineStatement(insertBadge, [createId(), member.id, code, context.nowIso]);
  notifyMembers(context, [member], {
    topic: 'achievements',
    messageKey: `events.badge.${type}`,
    messageParams: { level },
    deduplicationKey: `badge:${code}`,
  });
}

export function awardStreakBadges(
  context: FamilyWriteContext,
  member: MemberRow,
  previousStreakDays: number,
): void {
  for (const milestone of STREAK_MILESTONES) {
    if (previousStreakDays < milestone && milestone <= member.streakDays)
      awardBadge(context, member, 'streak', milestone);
  }
}

export function awardRankBadges(
  context: FamilyWriteContext,
  member: MemberRow,
  previousLifetimeEarned: number,
): void {
  const currentRank = calculateRank(member.lifetimeEarned);
  for (let rank = calculateRank(previousLifetimeEarned) + 1; rank <= currentRank; rank += 1) {
    awardBadge(context, member, 'rank', rank);
  }
}
