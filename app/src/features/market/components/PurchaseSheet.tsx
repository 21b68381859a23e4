import { marketEndpoints, type MarketItem } from '@kaurimi/core/api/market';
import { randomUUID } from 'expo-crypto';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { DebitPreview } from '@/features/spending/components/DebitPreview';
import { useGuardedMutation } from '@/features/spending/useGuardedMutation';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';

export function PurchaseSheet({ item, onClose }: { item: MarketItem; onClose(): void }) {
  const { t } = useLocale();
  const queue = useActionQueue();
  const purchase = useGuardedMutation({
    mutationFn: async () =>
      queue.enqueue(
        marketEndpoints.buy,
        { params: { id: item.id }, body: { maxPrice: item.price, requestId: randomUUID() } },
        { label: t('market.item.buyAction', { name: item.name }) },
      ),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('market.purchase.title', { name: item.name })}
      message={t('market.purchase.message')}
      confirm={{ label: t('market.item.buy'), icon: 'cart', onPress: purchase.mutate }}
      onClose={onClose}
    >
      <DebitPreview label={t('market.purchase.price')} coins={item.price} />
    </ConfirmSheet>
  );
}
