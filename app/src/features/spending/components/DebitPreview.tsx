import { Row } from '@/components/layout/Row';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/lib/i18n/useLocale';

import { useAvailableCoins } from '../useAvailableCoins';

/** Shows an amount that the viewer is about to pay, and the spendable coins that would remain. */
export function DebitPreview({ label, coins }: { label: string; coins: number }) {
  const { t } = useLocale();
  const remainingCoins = Math.max(0, useAvailableCoins() - coins);
  return (
    <Row gap="sm" align="stretch" wrap>
      <StatTile tone="warning" label={label}>
        <CoinAmount coins={coins} variant="title" />
      </StatTile>
      <StatTile tone="accent" label={t('transfers.balance.afterDebit')}>
        <CoinAmount coins={remainingCoins} variant="title" />
      </StatTile>
    </Row>
  );
}
