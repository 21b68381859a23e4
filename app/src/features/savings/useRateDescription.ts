import type { Member } from '@kaurimi/core/api/members';

import { useLocale } from '@/lib/i18n/useLocale';

/** Returns text such as "5% a month". */
export function useRateDescription(member: Member | undefined): string {
  const { t, formatPercent } = useLocale();
  if (!member?.interestBasisPoints) return t('savings.rate.none');
  return t(`savings.rate.${member.interestPeriod}`, { percent: formatPercent(member.interestRatePct) });
}
