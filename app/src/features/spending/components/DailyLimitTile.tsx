import { transferEndpoints } from '@kaurimi/core/api/transfers';
import { calculateRemainingLimit } from '@kaurimi/core/rules/spendLimit';

import { CoinAmount } from '@/components/ui/CoinAmount';
import { StatTile } from '@/components/ui/StatTile';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

/** Renders nothing for a viewer with no daily spend limit, and until today's spending has loaded. */
export function DailyLimitTile() {
  const { t } = useLocale();
  const { id, dailySpendLimit } = useViewer();
  const { data: spending } = useApiQuery(
    transferEndpoints.getDailySpending,
    { params: { id } },
    { enabled: dailySpendLimit !== null },
  );
  if (dailySpendLimit === null || !spending) return null;
  return (
    <StatTile
      tone="warning"
      label={t('transfers.balance.remainingLimit')}
      note={t('transfers.balance.dailyLimit', { limit: dailySpendLimit })}
    >
      <CoinAmount coins={calculateRemainingLimit(dailySpendLimit, spending.spentCoins)} variant="display" />
    </StatTile>
  );
}
