import type { Member } from '@kaurimi/core/api/members';
import type { PropsWithChildren } from 'react';

import { Row } from '@/components/layout/Row';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { StatTile } from '@/components/ui/StatTile';
import { BUCKET_TONES } from '@/design/bucketTones';
import { useLocale } from '@/lib/i18n/useLocale';

/** The member's confirmed spendable balance. `children` are further tiles. */
export function BalanceTiles({ member, children }: PropsWithChildren<{ member: Member }>) {
  const { t } = useLocale();
  const heldNote = member.held > 0 ? t('transfers.balance.held', { count: member.held }) : undefined;
  return (
    <Row gap="sm" align="stretch" wrap>
      <StatTile tone={BUCKET_TONES.spendable} label={t('common.bucket.spendable')} note={heldNote}>
        <PulseOnChange key={member.id} value={member.spendable}>
          <CoinAmount coins={member.spendable} variant="display" />
        </PulseOnChange>
      </StatTile>
      {children}
    </Row>
  );
}
