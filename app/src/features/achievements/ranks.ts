import type { Translate } from '@kaurimi/core/i18n/options';

const RANKS = [
  { key: 'shell', emoji: '🐚' },
  { key: 'crab', emoji: '🦀' },
  { key: 'fish', emoji: '🐠' },
  { key: 'turtle', emoji: '🐢' },
  { key: 'dolphin', emoji: '🐬' },
  { key: 'whale', emoji: '🐳' },
] as const;

/** `rank` is 1 to 6. */
function getRankDefinition(rank: number) {
  return RANKS[rank - 1] ?? RANKS[0];
}

export function getRankName(rank: number, t: Translate): string {
  return t(`achievements.ranks.${getRankDefinition(rank).key}`);
}

export function getRankEmoji(rank: number): string {
  return getRankDefinition(rank).emoji;
}
