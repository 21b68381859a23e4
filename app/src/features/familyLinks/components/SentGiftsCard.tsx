import { relativeEndpoints, type RelativeHome } from '@kaurimi/core/api/familyLinks';

import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { excludeSyncedRecords } from '@/lib/queue/excludeSyncedRecords';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

import { SentGiftRow } from './SentGiftRow';

const STATUS_PILLS = {
  pending: { tone: 'warning', icon: 'hourglass' },
  approved: { tone: 'good', icon: 'checkmark-circle' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
} as const;

export function SentGiftsCard({ families, gifts }: RelativeHome) {
  const { t } = useLocale();
  const linkedMembers = families.flatMap(({ members }) => members);
  const drafts = useUnsyncedInputs(relativeEndpoints.sendGift).map(({ body }) => body);
  const unsyncedGifts = excludeSyncedRecords(drafts, gifts).reverse();
  const isEmpty = gifts.length === 0 && unsyncedGifts.length === 0;
  return (
    <Card title={t('familyLinks.sent.title')} description={isEmpty ? t('familyLinks.sent.empty') : undefined}>
      {unsyncedGifts.map((gift) => (
        <SentGiftRow
          key={gift.id}
          {...gift}
          memberName={linkedMembers.find(({ id }) => id === gift.memberId)?.name ?? ''}
          statusPill={<PendingSyncPill />}
        />
      ))}
      {gifts.map((gift) => (
        <SentGiftRow
          key={gift.id}
          {...gift}
          statusPill={<Pill {...STATUS_PILLS[gift.status]} label={t(`familyLinks.sent.${gift.status}`)} />}
        />
      ))}
    </Card>
  );
}
