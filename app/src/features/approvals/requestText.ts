import type { Family } from '@kaurimi/core/api/family';
import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import type { Translate } from '@kaurimi/core/i18n/options';
import { splitReward } from '@kaurimi/core/rules/split';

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
  { t, formatMoney }: Locale,
): string {
  switch (request.type) {
    case 'completion': {
      const split = splitReward(request.paidCoins ?? request.coins, request.savePercent ?? savePercent);
      return t('approvals.request.split', { ...split });
    }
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
