import type { ParsedInput } from '@kaurimi/core/api/endpoint';
import type { settingsEndpoints } from '@kaurimi/core/api/settings';
import { scaleCoinRate } from '@kaurimi/core/rules/money';

import type { FamilyWriteContext } from '../../context/types';
import { updateFamily } from '../family/updateFamily';
import { recalculateStreak } from '../rewards/streaks';

type FamilySettings = ParsedInput<typeof settingsEndpoints.updateFamily>['body'];

export async function updateFamilySettings(
  context: FamilyWriteContext,
  { coinRate, ...changes }: FamilySettings,
): Promise<void> {
  const previousStreakBasis = context.family.streakBasis;
  const coinRateScaled = coinRate === undefined ? undefined : scaleCoinRate(coinRate);
  await updateFamily(context, { ...changes, coinRateScaled });
  if (context.family.streakBasis === previousStreakBasis) return;
  for (const member of context.members) await recalculateStreak(context, member);
}
