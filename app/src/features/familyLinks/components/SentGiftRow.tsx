import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Separator } from '@/components/ui/Separator';
import { useLocale } from '@/lib/i18n/useLocale';

interface SentGiftRowProps {
  memberName: string;
  coins: number;
  message?: string | null;
  /** Omitted for a gift that has not synced. */
  sentOn?: CalendarDate;
  statusPill: ReactNode;
}

export function SentGiftRow({ memberName, coins, message, sentOn, statusPill }: SentGiftRowProps) {
  const { t, formatDate } = useLocale();
  return (
    <>
      <Separator />
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="bodyStrong">{t('familyLinks.gift.title', { name: memberName })}</AppText>
          <CoinAmount coins={coins} />
        </Row>
        {message ? <AppText color="secondary">{message}</AppText> : null}
        <Row gap="xs" justify="space-between" wrap>
          {statusPill}
          {sentOn ? (
            <AppText variant="label" color="muted">
              {formatDate(sentOn, 'fullDate')}
            </AppText>
          ) : null}
        </Row>
      </Column>
    </>
  );
}
