import { marketEndpoints, type MarketItem } from '@kaurimi/core/api/market';
import { randomUUID } from 'expo-crypto';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { DebitPreview } from '@/features/spending/components/DebitPreview';
import { useLocale } from '@/lib/i18n/useLocale';
import { useEnqueueOnce } from '@/lib/queue/useEnqueueOnce';

export function PurchaseSheet({ item, onClose }: { item: MarketItem; onClose(): void }) {
  const { t } = useLocale();
  const enqueueOnce = useEnqueueOnce(onClose);

  function buyItem(): void {
    const body = { maxPrice: item.price, requestId: randomUUID() };
    const label = t('market.item.buyAction', { name: item.name });
    enqueueOnce(marketEndpoints.buy, { params: { id: item.id }, body }, label);
  }
  return (
    <ConfirmSheet
      title={t('market.purchase.title', { name: item.name })}
      message={t('market.purchase.message')}
      confirm={{ label: t('market.item.buy'), icon: 'cart', onPress: buyItem }}
      onClose={onClose}
    >
      <DebitPreview label={t('market.purchase.price')} coins={item.price} />
    </ConfirmSheet>
  );
}
