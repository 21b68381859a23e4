import type { Inflow, SavingPlan } from '@kaurimi/core/rules/goalForecast';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { useLocale } from '@/lib/i18n/useLocale';

/** Lists where the forecast expects the missing coins to come from. */
export function ForecastSources({ plan, inflow }: { plan: SavingPlan; inflow: Inflow }) {
  const { t } = useLocale();
  const weeklyCoins = Math.max(1, Math.round(plan.ownWeeklyCoins + plan.otherMembersWeeklyCoins));
  const sources = [
    { label: t('goals.forecast.fromPace', { coins: weeklyCoins }), coins: inflow.paceCoins },
    { label: t('goals.forecast.fromAllowance'), coins: inflow.allowanceCoins },
    { label: t('goals.forecast.fromInterest'), coins: inflow.interestCoins },
  ].filter(({ coins }) => coins > 0);
  return (
    <Column gap="xs">
      {sources.map(({ label, coins }) => (
        <Row key={label} gap="sm" justify="space-between">
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <CoinAmount coins={coins} variant="captionStrong" isSigned />
        </Row>
      ))}
    </Column>
  );
}
