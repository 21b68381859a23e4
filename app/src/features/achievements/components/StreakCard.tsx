import { STREAK_MILESTONES } from '@kaurimi/core/rules/streak';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { coinColors } from '@/design/palette';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { MedalHeading } from './MedalHeading';

export function StreakCard({ streakDays }: { streakDays: number }) {
  const { t } = useLocale();
  const { streakBasis } = useFamily();
  const nextMilestone = STREAK_MILESTONES.find((milestone) => milestone > streakDays);
  const progressText = nextMilestone
    ? t('achievements.streak.remaining', { count: nextMilestone - streakDays, milestone: nextMilestone })
    : t('achievements.streak.top');
  return (
    <Card>
      <MedalHeading
        emoji="🔥"
        overline={t('achievements.streak.title')}
        title={
          streakDays > 0
            ? t('achievements.streak.days', { count: streakDays })
            : t('achievements.streak.none')
        }
        description={t(`achievements.streak.basis.${streakBasis}`)}
      />
      {nextMilestone && (
        <ProgressBar
          label={t('achievements.streak.title')}
          value={streakDays}
          target={nextMilestone}
          valueText={progressText}
          color={coinColors.rim}
        />
      )}
      <AppText variant="captionStrong">{progressText}</AppText>
    </Card>
  );
}
