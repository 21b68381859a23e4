import type { Member } from '@kaurimi/core/api/members';
import { calculateRankProgress, RANK_THRESHOLDS } from '@kaurimi/core/rules/rank';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale } from '@/lib/i18n/useLocale';

import { getRankEmoji, getRankName } from '../ranks';
import { MedalHeading } from './MedalHeading';

export function RankCard({ member: { rank, lifetimeEarned } }: { member: Member }) {
  const { t } = useLocale();
  const progress = calculateRankProgress(lifetimeEarned);
  const progressText = progress
    ? t('achievements.rank.remaining', {
        count: progress.required - progress.earned,
        name: getRankName(rank + 1, t),
      })
    : t('achievements.rank.top');
  return (
    <Card>
      <MedalHeading
        emoji={getRankEmoji(rank)}
        overline={t('achievements.rank.position', { rank, rankCount: RANK_THRESHOLDS.length })}
        title={getRankName(rank, t)}
        description={t('achievements.rank.lifetimeEarned', { count: lifetimeEarned })}
      />
      {progress && (
        <ProgressBar
          label={t('achievements.rank.progressLabel')}
          value={progress.earned}
          target={progress.required}
          valueText={progressText}
        />
      )}
      <AppText variant="captionStrong">{progressText}</AppText>
    </Card>
  );
}
