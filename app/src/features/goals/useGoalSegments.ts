import type { Goal } from '@kaurimi/core/api/goals';

import type { ProgressSegment } from '@/components/ui/ProgressBar';
import { coinColors, getMemberColor } from '@/design/palette';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

/** Returns one segment for each member and one for the chip-in, or undefined when only one member saves. */
export function useGoalSegments(goal: Goal): (ProgressSegment & { label: string })[] | undefined {
  const { t } = useLocale();
  const palette = usePalette();
  const profiles = useProfiles();
  const segments = goal.parts.flatMap(({ memberId, coins }) => {
    const profile = profiles.find(({ id }) => id === memberId);
    if (!profile) return [];
    return [
      {
        key: memberId,
        label: profile.name,
        value: coins,
        color: getMemberColor(palette, profile.colorIndex),
      },
    ];
  });
  if (goal.chipInCoins > 0) {
    segments.push({
      key: 'chipIn',
      label: t('goals.chipIn.part'),
      value: goal.chipInCoins,
      color: coinColors.rim,
    });
  }
  return segments.length > 1 ? segments : undefined;
}
