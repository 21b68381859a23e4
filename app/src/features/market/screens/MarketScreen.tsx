import { DEFAULT_MARKET_ICON, marketEndpoints, type MarketItem } from '@kaurimi/core/api/market';
import { useState } from 'react';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { BalanceTiles } from '@/features/spending/components/BalanceTiles';
import { DailyLimitTile } from '@/features/spending/components/DailyLimitTile';
import { HeldRequestsCard } from '@/features/spending/components/HeldRequestsCard';
import { UnsyncedRecordCard } from '@/features/spending/components/UnsyncedRecordCard';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { excludeSyncedRecords } from '@/lib/queue/excludeSyncedRecords';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MarketItemCard } from '../components/MarketItemCard';
import { PurchaseSheet } from '../components/PurchaseSheet';
import { useHeldPurchases } from '../useHeldPurchases';

export function MarketScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const [selectedItem, setSelectedItem] = useState<MarketItem | null>(null);
  const itemsQuery = useApiQuery(marketEndpoints.list, {});
  const items = itemsQuery.data?.items;
  const drafts = useUnsyncedInputs(marketEndpoints.create).map(({ body }) => body);
  const heldPurchases = useHeldPurchases(items);
  // Most parents only list items. One who also earns has coins to spend.
  const isBuyer = viewer.role !== 'parent' || viewer.spendable + viewer.held > 0;

  const footer = viewer.hasParentRights && (
    <ActionButtons
      primary={{
        label: t('market.form.createTitle'),
        icon: 'add',
        onPress: () => navigation.navigate('MarketItemForm'),
      }}
    />
  );
  const emptyState = items ? (
    <EmptyState
      icon="storefront"
      tone="warning"
      title={t('market.empty.title')}
      message={t(viewer.hasParentRights ? 'market.empty.parentMessage' : 'market.empty.earnerMessage')}
    />
  ) : (
    <QueryFallback query={itemsQuery} />
  );
  return (
    <>
      <ListFrame
        title={t('navigation.links.Market')}
        subtitle={t('market.subtitle')}
        footer={footer}
        items={items}
        getItemKey={(item) => item.id}
        renderItem={({ item }) => (
          <MarketItemCard item={item} onBuy={isBuyer ? setSelectedItem : undefined} />
        )}
        emptyState={drafts.length === 0 ? emptyState : undefined}
        afterItems={excludeSyncedRecords(drafts, items).map(
          ({ id, name, price, icon = DEFAULT_MARKET_ICON }) => (
            <UnsyncedRecordCard
              key={id}
              title={name}
              coins={price}
              leading={<EmojiTile icon={icon} size={56} />}
            />
          ),
        )}
      >
        {isBuyer && (
          <>
            <BalanceTiles member={viewer}>
              <DailyLimitTile />
            </BalanceTiles>
            <HeldRequestsCard requests={heldPurchases} />
          </>
        )}
      </ListFrame>
      {selectedItem && <PurchaseSheet item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </>
  );
}
