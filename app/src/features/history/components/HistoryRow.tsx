import type { HistoryEntry, TransactionKind } from '@kaurimi/core/api/transactions';
import { describeTransaction } from '@kaurimi/core/rules/describeTransaction';
import { memo } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const KIND_ICONS: Record<TransactionKind, IconName> = {
  reward: 'star',
  allowance: 'calendar',
  autosave: 'wallet',
  interest: 'trending-up',
  spend: 'storefront',
  bill: 'receipt',
  gift: 'gift',
  cashout: 'cash',
  transfer: 'swap-horizontal',
  challenge: 'rocket',
  adjustment: 'create',
};

interface HistoryRowProps {
  entry: HistoryEntry;
  showsMemberName: boolean;
}

export const HistoryRow = memo(function HistoryRow({ entry, showsMemberName }: HistoryRowProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { note, coins } = entry;
  const isCredit = coins > 0;
  const description = describeTransaction(entry, t);
  const bucket = t(`common.bucket.${entry.bucket}`);
  const account = showsMemberName ? t('history.memberBucket', { name: entry.memberName, bucket }) : bucket;
  const hasReceipt = entry.causeType === 'completion';

  // Not a ListRow: its trailing column would leave too little width for the description on a small phone.
  const content = (
    <Row align="flex-start">
      <IconTile icon={KIND_ICONS[entry.kind]} size={36} tone={isCredit ? 'good' : 'warning'} />
      <Column gap="xxs" grow>
        <Row align="flex-start" justify="space-between">
          <AppText variant="bodyStrong">{note || description}</AppText>
          <CoinAmount coins={coins} color={isCredit ? 'good' : 'text'} isSigned />
        </Row>
        <Row>
          <Column gap="xxs" grow>
            {note ? (
              <AppText variant="caption" color="secondary">
                {description}
              </AppText>
            ) : null}
            <AppText variant="label" color="muted">
              {account}
            </AppText>
          </Column>
          {hasReceipt && <Icon name="chevron-forward" color="muted" size={18} />}
        </Row>
      </Column>
    </Row>
  );
  if (!hasReceipt) return content;
  return (
    <Touchable
      label={[note, description, account, t('common.coins', { count: coins })].join(', ')}
      onPress={() => navigation.navigate('Receipt', { requestId: entry.causeId })}
    >
      {content}
    </Touchable>
  );
});
