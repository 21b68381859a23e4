import type { Transaction } from '../api/transactions';
import type { Translate } from '../i18n/options';

type DescribedFields = Pick<
  Transaction,
  'causeType' | 'kind' | 'bucket' | 'coins' | 'isReversal' | 'counterpartyName'
>;

function describePosting(transaction: DescribedFields, t: Translate): string {
  const { causeType, kind, bucket } = transaction;
  const isCredit = transaction.coins > 0;
  const name = transaction.counterpartyName ?? '';
  switch (causeType) {
    case 'completion':
    case 'challenge':
    case 'allowance':
      return t(kind === 'autosave' ? `history.lines.${causeType}Saved` : `history.lines.${causeType}`);
    case 'gift':
      return t('history.lines.gift', { name });
    case 'memberTransfer':
      return t(isCredit ? 'history.lines.receivedFrom' : 'history.lines.sentTo', { name });
    case 'adjustment':
      return t(isCredit ? 'history.lines.bonus' : 'history.lines.deduction');
    case 'goalChipIn':
      return t('history.lines.chipIn');
    case 'savingsMove': {
      const isDeposit = bucket === 'savings' ? isCredit : !isCredit;
      return t(isDeposit ? 'history.lines.savingsDeposit' : 'history.lines.savingsWithdrawal');
    }
    case 'goalMove':
    case 'goalAutoSave': {
      const isDeposit = bucket === 'goal' ? isCredit : !isCredit;
      return t(isDeposit ? 'history.lines.goalDeposit' : 'history.lines.goalWithdrawal');
    }
    default:
      return t(`history.lines.${causeType}`);
  }
}

/** Returns the localized line for History and the CSV export. It excludes the user-written `note`. */
export function describeTransaction(transaction: DescribedFields, t: Translate): string {
  if (!transaction.isReversal) return describePosting(transaction, t);
  const originalLine = describePosting({ ...transaction, coins: -transaction.coins }, t);
  return t('history.lines.reversal', { line: originalLine });
}
