import type { Translate } from '@kaurimi/core/i18n/options';
import { RANK_THRESHOLDS } from '@kaurimi/core/rules/rank';
import { STREAK_MILESTONES } from '@kaurimi/core/rules/streak';

import { getRankEmoji, getRankName } from './ranks';

const STREAK_EMOJI: Record<(typeof STREAK_MILESTONES)[number], string> = {
  3: '🔥',
  7: '🌟',
  14: '🚀',
  30: '👑',
};

export interface BadgeDefinition {
  /** The server's badge code. null for rank 1, which every member holds from the start. */
  code: string | null;
  emoji: string;
  name: string;
  /** Shown until the badge is earned. */
  lockedCaption: string;
}

export function listStreakBadges(t: Translate): BadgeDefinition[] {
  return STREAK_MILESTONES.map((dayCount) => ({
    code: `streak_${dayCount}`,
    emoji: STREAK_EMOJI[dayCount],
    name: t('achievements.badges.streakName', { dayCount }),
    lockedCaption: t('achievements.badges.notYet'),
  }));
}

export function listRankBadges(t: Translate): BadgeDefinition[] {
  return RANK_THRESHOLDS.map((threshold, index) => {
    const rank = index + 1;
    return {
      code: rank === 1 ? null : `rank_${rank}`,
      emoji: getRankEmoji(rank),
      name: getRankName(rank, t),
      lockedCaption: t('achievements.badges.atCoins', { coins: threshold }),
    };
  });
}
