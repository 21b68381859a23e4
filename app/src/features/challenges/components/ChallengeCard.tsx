import { type Challenge, challengeEndpoints } from '@kaurimi/core/api/challenges';
import { getChallengeStatus } from '@kaurimi/core/rules/challenges';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Card } from '@/components/ui/Card';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview } from '@/lib/session/useOverview';

import { ChallengeProgress } from './ChallengeProgress';
import { ChallengeStatusPill } from './ChallengeStatusPill';
import { DeleteChallengeButton } from './DeleteChallengeButton';

export function ChallengeCard({ challenge, canManage }: { challenge: Challenge; canManage: boolean }) {
  const { t, formatDate } = useLocale();
  const palette = usePalette();
  const { family, today } = useOverview();
  const { id, endDate, wonAt } = challenge;
  const isDeleting =
    useUnsyncedInputs(challengeEndpoints.delete, ({ params }) => params.id === id).length > 0;
  // Derived again here, because midnight causes no refetch of the list.
  const status = getChallengeStatus(challenge, today);
  const finishDate = wonAt ? getLocalDate(wonAt, family.timeZone) : endDate;
  const canDelete = canManage && status !== 'won' && !isDeleting;
  return (
    <Card
      overline={
        status === 'active'
          ? t('challenges.until', { date: formatDate(endDate) })
          : formatDate(finishDate, 'fullDate')
      }
      title={challenge.title}
      trailing={canDelete && <DeleteChallengeButton challenge={challenge} />}
    >
      <ChallengeProgress
        challenge={challenge}
        progress={challenge.progress}
        statusPill={
          isDeleting ? <PendingSyncPill /> : <ChallengeStatusPill status={status} endDate={endDate} />
        }
        barColor={status === 'expired' ? palette.muted : undefined}
      />
    </Card>
  );
}
