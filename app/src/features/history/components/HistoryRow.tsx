import type { HistoryEntry, TransactionKind } from '@kaurimi/core/api/transactions';
import { describeTransaction } from '@kaurimi/core/rules/describeTransaction';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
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
  const spokenParts = [note, description, account, t('common.coins', { count: coins })];
  const openReceipt = () => navigation.navigate('Receipt', { requestId: entry.causeId });
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[entry.kind]} size={36} tone={isCredit ? 'good' : 'warning'} />}
      title={note || description}
      subtitle={note ? description : undefined}
      trailing={<CoinAmount coins={coins} color={isCredit ? 'good' : 'text'} isSigned />}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={entry.causeType === 'completion' ? openReceipt : undefined}
    >
      <AppText variant="label" color="muted">
        {account}
      </AppText>
    </ListRow>
  );
});
