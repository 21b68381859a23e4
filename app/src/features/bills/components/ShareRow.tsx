import type { BillShare } from '@kaurimi/core/api/bills';

import { Row } from '@/components/layout/Row';
import { WrappingRow } from '@/components/layout/WrappingRow';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile } from '@/lib/session/useOverview';

export function ShareRow({ share }: { share: BillShare }) {
  const { t } = useLocale();
  const payer = useProfile(share.memberId);
  if (!payer) return null;
  const status = share.paid ? (
    <Pill tone="good" icon="checkmark" label={t('bills.share.paid')} />
  ) : (
    <Pill tone="warning" icon="time-outline" label={t('bills.share.owed', { count: share.owedCoins })} />
  );
  return (
    <WrappingRow trailing={status}>
      <Row gap="sm">
        <Avatar member={payer} size={32} />
        <AppText variant="bodyStrong">{payer.name}</AppText>
        <CoinAmount coins={share.amount} variant="caption" color="secondary" />
      </Row>
    </WrappingRow>
  );
}
