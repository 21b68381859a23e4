import type { NewChallenge } from '@kaurimi/core/api/challenges';

import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { ChallengeProgress } from './ChallengeProgress';

export function UnsyncedChallengeCard({ challenge }: { challenge: NewChallenge }) {
  const { t, formatDate } = useLocale();
  return (
    <Card overline={t('challenges.until', { date: formatDate(challenge.endDate) })} title={challenge.title}>
      <ChallengeProgress challenge={challenge} progress={0} statusPill={<PendingSyncPill />} />
    </Card>
  );
}
