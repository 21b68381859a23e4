import type { Allowance, AllowanceTerms } from '@kaurimi/core/api/allowances';
import { getFirstAllowanceDate, listAllowanceDates } from '@kaurimi/core/rules/allowance';
import { splitReward } from '@kaurimi/core/rules/split';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

interface AllowancePreviewProps {
  terms: AllowanceTerms;
  /** The stored allowance that `terms` would replace. */
  previous: Allowance | undefined;
  savePercent: number;
}

export function AllowancePreview({ terms, previous, savePercent }: AllowancePreviewProps) {
  const { t, formatCoinValue, formatDate } = useLocale();
  const { family, today } = useOverview();
  const firstDate = getFirstAllowanceDate(terms, previous, today);
  const dueCount = listAllowanceDates(terms, firstDate, today).length;
  const date = formatDate(firstDate, 'fullDate');
  const message = t('allowances.form.split', {
    money: formatCoinValue(terms.amount, family),
    ...splitReward(terms.amount, savePercent),
  });

  if (dueCount === 0) return <Notice title={t('allowances.form.nextPayment', { date })} message={message} />;
  if (dueCount === 1) return <Notice title={t('allowances.form.dueToday')} message={message} />;
  const title = t('allowances.form.dueNow', { count: dueCount, total: dueCount * terms.amount, date });
  return <Notice tone="warning" title={title} message={message} />;
}
