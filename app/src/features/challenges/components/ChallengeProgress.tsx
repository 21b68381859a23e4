import type { NewChallenge } from '@kaurimi/core/api/challenges';
import type { ReactNode } from 'react';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale } from '@/lib/i18n/useLocale';

import { useRewardLabel } from '../useRewardLabel';

interface ChallengeProgressProps {
  challenge: Pick<NewChallenge, 'title' | 'targetCount' | 'reward'>;
  progress: number;
  statusPill: ReactNode;
  barColor?: string;
}

export function ChallengeProgress({ challenge, progress, statusPill, barColor }: ChallengeProgressProps) {
  const { t } = useLocale();
  const rewardLabel = useRewardLabel();
  const { title, targetCount, reward } = challenge;
  const progressText = t('challenges.progress', { progress, count: targetCount });
  return (
    <>
      <Row justify="space-between" wrap>
        <AppText variant="bodyStrong">{progressText}</AppText>
        {statusPill}
      </Row>
      <ProgressBar
        label={title}
        value={progress}
        target={targetCount}
        valueText={progressText}
        color={barColor}
      />
      <Row justify="space-between">
        <AppText variant="caption" color="secondary">
          {rewardLabel}
        </AppText>
        <CoinAmount coins={reward} variant="heading" />
      </Row>
    </>
  );
}
