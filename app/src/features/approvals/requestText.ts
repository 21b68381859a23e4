import type { Family } from '@kaurimi/core/api/family';
import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import type { Translate } from '@kaurimi/core/i18n/options';

import { formatSplit } from '@/features/tasks/taskText';
import type { Locale } from '@/lib/i18n/useLocale';

export function getRequestTitle(request: ApprovalRequest, t: Translate): string {
  if (request.type === 'cashout') return t('approvals.request.cashoutTitle');
  if (request.type === 'gift') return t('approvals.request.giftTitle', { sender: request.senderName ?? '' });
  return request.title;
}

/** Returns the line below the title, which says what an approval does. */
export function getRequestDetail(
  request: ApprovalRequest,
  savePercent: number,
  family: Family,
  locale: Locale,
): string {
  const { t, formatMoney } = locale;
  switch (request.type) {
    case 'completion':
      return formatSplit(request.paidCoins ?? request.coins, savePercent, locale);
    case 'proposal':
      return t('approvals.request.proposal');
    case 'gift':
      return request.message
        ? t('approvals.request.giftMessage', { message: request.message })
        : t('approvals.request.gift');
    case 'cashout':
      return t('approvals.request.cashout', {
        money: formatMoney(request.moneyValue ?? '0', family.currencyCode),
      });
    case 'purchase':
      return t(request.refType === 'goal' ? 'approvals.request.redemption' : 'approvals.request.purchase');
  }
}
