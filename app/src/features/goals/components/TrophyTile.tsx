import type { Goal } from '@kaurimi/core/api/goals';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { getToneSurface } from '@/components/ui/toneSurface';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { formatSaverNames } from '../formatSaverNames';
import { useSavingDuration } from '../useSavingDuration';
import { GoalPicture } from './GoalPicture';

export const TrophyTile = memo(function TrophyTile({
  goal,
  showsNames,
}: {
  goal: Goal;
  showsNames: boolean;
}) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const duration = useSavingDuration(goal);
  const detail = showsNames ? formatSaverNames(goal, profiles) : t('common.coins', { count: goal.target });
  return (
    <Touchable
      label={[goal.title, detail, duration].join(', ')}
      onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
      style={styles.tile}
    >
      <GoalPicture goal={goal} size={56} tone="warning" />
      <AppText variant="bodyStrong" align="center">
        {goal.title}
      </AppText>
      <AppText variant="caption" color="secondary" align="center">
        {detail}
      </AppText>
      <AppText variant="label" tone="warning" align="center">
        {duration}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStyleHook((palette) => ({
  tile: {
    ...getToneSurface(palette, 'warning'),
    flexGrow: 1,
    flexBasis: 130,
    alignItems: 'center',
    gap: space.xxs,
    padding: space.md,
    borderRadius: corner.lg,
  },
}));
