import type { Member } from '@kaurimi/core/api/members';
import { savingsEndpoints } from '@kaurimi/core/api/savings';
import { calculateMinimumEarningBalance, getInterestBalance } from '@kaurimi/core/rules/interest';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StatTile } from '@/components/ui/StatTile';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import { useRateDescription } from '../useRateDescription';

function InterestDetails({ member }: { member: Member }) {
  const { t, formatDate } = useLocale();
  const query = useApiQuery(savingsEndpoints.getInterest, { query: { memberId: member.id } });
  const missingCoins =
    calculateMinimumEarningBalance(member.interestBasisPoints) - getInterestBalance(member);
  return (
    <>
      <QueryBoundary query={query}>
        {({ nextPayment, totalInterest }) => (
          <Row gap="sm" align="stretch" wrap>
            {nextPayment && (
              <StatTile
                label={t('savings.interest.next')}
                tone="good"
                note={formatDate(nextPayment.date, 'weekdayDate')}
              >
                <CoinAmount coins={nextPayment.coins} variant="heading" isSigned />
              </StatTile>
            )}
            <StatTile label={t('savings.interest.total')}>
              <CoinAmount coins={totalInterest} variant="heading" />
            </StatTile>
          </Row>
        )}
      </QueryBoundary>
      {missingCoins > 0 && <Notice message={t('savings.interest.belowMinimum', { count: missingCoins })} />}
      <AppText variant="caption" color="secondary">
        {t(member.interestOnGoals ? 'savings.interest.includesGoals' : 'savings.interest.excludesGoals')}
      </AppText>
    </>
  );
}

export function InterestCard({ member }: { member: Member }) {
  const { t } = useLocale();
  const hasInterest = member.interestBasisPoints > 0;
  return (
    <Card
      overline={t('savings.interest.title')}
      title={useRateDescription(member)}
      description={hasInterest ? undefined : t('savings.interest.noneHint')}
      trailing={<IconTile icon="leaf" tone={hasInterest ? 'good' : 'neutral'} />}
    >
      {hasInterest && <InterestDetails member={member} />}
    </Card>
  );
}
