import type { BillShare } from '@kaurimi/core/api/bills';

import { CoinAmount } from '@/components/ui/CoinAmount';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/lib/i18n/useLocale';

export function OwedTile({ shares }: { shares: BillShare[] }) {
  const { t } = useLocale();
  const owedCoins = shares.reduce((sum, share) => sum + share.owedCoins, 0);
  return (
    <StatTile
      tone={owedCoins > 0 ? 'warning' : 'good'}
      label={t('bills.summary.owed')}
      note={owedCoins > 0 ? undefined : t('bills.summary.allPaid')}
    >
      <CoinAmount coins={owedCoins} variant="display" />
    </StatTile>
  );
}
