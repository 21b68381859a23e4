import type { DepositSource } from '@kaurimi/core/api/goals';
import type { Member } from '@kaurimi/core/api/members';
import { calculateForgoneInterest } from '@kaurimi/core/rules/goalDeposit';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

interface DepositNoticesProps {
  saver: Member;
  source: DepositSource;
  coins: number;
}

/** States what a deposit forfeits: interest, and access to spendable coins while savings are locked. */
export function DepositNotices({ saver, source, coins }: DepositNoticesProps) {
  const { t } = useLocale();
  const forgoneInterest = calculateForgoneInterest(saver, source, coins);
  return (
    <>
      {forgoneInterest !== null && (
        <Notice
          tone="neutral"
          message={
            forgoneInterest === 0
              ? t('goals.deposit.noInterest')
              : t(`goals.deposit.forgoneInterest.${saver.interestPeriod}`, { count: forgoneInterest })
          }
        />
      )}
      {saver.savingsLocked && source === 'spendable' && (
        <Notice tone="warning" icon="lock-closed" message={t('goals.deposit.locked')} />
      )}
    </>
  );
}
