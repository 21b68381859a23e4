import type { InterestPeriod } from '@kaurimi/core/api/members';
import { calculateMinimumEarningBalance, calculateYearlyInterest } from '@kaurimi/core/rules/interest';
import { convertPercentToBasisPoints } from '@kaurimi/core/rules/money';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

const MIN_EXAMPLE_BALANCE = 100;

interface YearlyCostPreviewProps {
  /** The member's coins that earn interest. */
  balance: number;
  /** Must be positive. */
  ratePercent: number;
  period: InterestPeriod;
}

export function YearlyCostPreview({ balance, ratePercent, period }: YearlyCostPreviewProps) {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  const basisPoints = convertPercentToBasisPoints(ratePercent);
  // Interest on a small balance rounds down to 0, which would make every rate look free.
  const exampleBalance = Math.max(balance, MIN_EXAMPLE_BALANCE, calculateMinimumEarningBalance(basisPoints));
  const interest = calculateYearlyInterest(exampleBalance, basisPoints, period);
  const exceedsBalance = interest > exampleBalance;
  return (
    <Notice
      tone={exceedsBalance ? 'warning' : 'accent'}
      title={t('savings.settings.yearlyCost', { money: formatCoinValue(interest, family) })}
      message={t(exceedsBalance ? 'savings.settings.highGrowth' : 'savings.settings.growth', {
        count: exampleBalance,
        money: formatCoinValue(exampleBalance, family),
        total: exampleBalance + interest,
      })}
    />
  );
}
