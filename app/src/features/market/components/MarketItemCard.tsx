import type { MarketItem } from '@kaurimi/core/api/market';
import { memo } from 'react';

import { Row } from '@/components/layout/Row';
import { WrappingRow } from '@/components/layout/WrappingRow';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useAvailableCoins } from '@/features/spending/useAvailableCoins';
import { useLocale } from '@/lib/i18n/useLocale';
import { useHasUnsyncedAction } from '@/lib/queue/useHasUnsyncedAction';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface MarketItemCardProps {
  item: MarketItem;
  /** Omitted for a viewer who only lists items. */
  onBuy?(item: MarketItem): void;
}

export const MarketItemCard = memo(function MarketItemCard({ item, onBuy }: MarketItemCardProps) {
  const { id, name, icon, price, stock } = item;
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const isUnsynced = useHasUnsyncedAction(id);
  const missingCoins = price - useAvailableCoins();
  const hasBuyButton = onBuy !== undefined && stock !== 0;

  const actions = (
    <>
      {viewer.hasParentRights && (
        <IconButton
          icon="pencil"
          color="accent"
          label={t('market.item.editAction', { name })}
          onPress={() => navigation.navigate('MarketItemForm', { itemId: id })}
        />
      )}
      {hasBuyButton && (
        <Button
          isLarge
          label={t('market.item.buy')}
          accessibilityLabel={t('market.item.buyAction', { name })}
          isDisabled={isUnsynced || missingCoins > 0}
          onPress={() => onBuy(item)}
        />
      )}
    </>
  );
  return (
    <Card>
      <WrappingRow trailing={actions}>
        <ListRow
          leading={<EmojiTile icon={icon} size={56} tone={stock === 0 ? 'neutral' : 'warning'} />}
          title={name}
        >
          <Row gap="sm" wrap>
            <CoinAmount coins={price} variant="heading" />
            {stock === 0 && <Pill tone="danger" label={t('market.item.soldOut')} />}
            {stock !== null && stock > 0 && <Pill label={t('market.item.stock', { count: stock })} />}
            {isUnsynced && <PendingSyncPill />}
          </Row>
          {hasBuyButton && !isUnsynced && missingCoins > 0 && (
            <AppText variant="caption" color="secondary">
              {t('transfers.balance.missing', { count: missingCoins })}
            </AppText>
          )}
        </ListRow>
      </WrappingRow>
    </Card>
  );
});
