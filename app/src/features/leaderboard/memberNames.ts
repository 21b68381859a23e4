import type { Translate } from '@kaurimi/core/i18n/options';

const MAX_LISTED_NAMES = 3;

/** "Mia, Leo", or "Mia, Leo and 28 more" when a tie is too large to list. */
export function formatNames(members: { name: string }[], t: Translate): string {
  const names = members.map(({ name }) => name);
  if (names.length <= MAX_LISTED_NAMES) return names.join(', ');
  const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
  return t('leaderboard.namesAndMore', {
    names: listedNames.join(', '),
    count: names.length - listedNames.length,
  });
}
