import { billRefusals, type BillTerms, MAX_BILL_COUNT, type NewBill } from '@kaurimi/core/api/bills';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { getCurrentBillPeriodIndex, hasFrozenShares, splitBill } from '@kaurimi/core/rules/bills';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { getMember } from '../../context/guards';
import type { MemberWriteContext } from '../../context/types';
import { notifyMembers } from '../notifications/notifyMembers';
import { getBill, listBills } from './queries';
import type { BillRow, BillShareRow, BillWithShares } from './tables';

function buildShares(context: MemberWriteContext, bill: BillRow, terms: BillTerms): BillShareRow[] {
  const unpaidPeriodIndex = getCurrentBillPeriodIndex(bill, context.today);
  return splitBill(terms.total, terms.payers).map((share, payerIndex) => {
    const payer = getMember(context, share.memberId);
    if (share.amount === 0) throw new RefusalError(billRefusals.emptyShare, { name: payer.name });
    return { ...share, billId: bill.id, payerIndex, unpaidPeriodIndex, isActive: true };
  });
}

/** A continuing payer keeps their unpaid periods. Any other owes from the current period, unless they paid it. */
async function saveShares({ db }: MemberWriteContext, billId: string, shares: BillShareRow[]): Promise<void> {
  const payerIds = shares.map((share) => share.memberId);
  await db
    .updateTable('billShares')
    .set({ isActive: false })
    .where('billId', '=', billId)
    .where('memberId', 'not in', payerIds)
    .execute();
  await db
    .insertInto('billShares')
    .values(shares)
    .onConflict((conflict) =>
      conflict.columns(['billId', 'memberId']).doUpdateSet((expression) => ({
        payerIndex: expression.ref('excluded.payerIndex'),
        weight: expression.ref('excluded.weight'),
        amount: expression.ref('excluded.amount'),
        isActive: true,
        unpaidPeriodIndex: sql`case when bill_shares.is_active then bill_shares.unpaid_period_index
          else greatest(bill_shares.unpaid_period_index, excluded.unpaid_period_index) end`,
      })),
    )
    .execute();
}

/** Splits the bill by `terms`, and notifies each payer whose amount is new or different. */
async function assignShares(
  context: MemberWriteContext,
  bill: BillWithShares,
  terms: BillTerms,
): Promise<void> {
  const shares = buildShares(context, bill, terms);
  await saveShares(context, bill.id, shares);
  for (const { memberId, amount } of shares) {
    const previousAmount = bill.shares.find((share) => share.memberId === memberId)?.amount;
    if (amount === previousAmount || memberId === context.viewer.id) continue;
    notifyMembers(context, [getMember(context, memberId)], {
      topic: 'bills',
      messageKey: 'bills.notifications.shareAssigned',
      messageParams: { name: context.viewer.name, title: terms.title, count: amount },
    });
  }
}

function hasSameSplit({ total, shares }: BillWithShares, terms: BillTerms): boolean {
  return (
    terms.total === total &&
    terms.payers.length === shares.length &&
    terms.payers.every(
      ({ memberId, weight }, index) =>
        memberId === shares[index]?.memberId && weight === shares[index].weight,
    )
  );
}

export async function createBill(context: MemberWriteContext, input: NewBill): Promise<BillWithShares> {
  if ((await listBills(context)).length >= MAX_BILL_COUNT) {
    throw new RefusalError(billRefusals.tooManyBills, { limit: MAX_BILL_COUNT });
  }
  const { id = createId(), kind, title, total, recurrence } = input;
  const bill = await context.db
    .insertInto('bills')
    .values({ id, familyId: context.family.id, kind, title, total, recurrence, startDate: context.today })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!bill) throw new RefusalError(refusals.alreadyExists);
  await assignShares(context, { ...bill, shares: [] }, input);
  return getBill(context, id);
}

export async function updateBill(
  context: MemberWriteContext,
  bill: BillWithShares,
  terms: BillTerms,
): Promise<BillWithShares> {
  if (!hasFrozenShares(bill)) await assignShares(context, bill, terms);
  else if (!hasSameSplit(bill, terms)) throw new RefusalError(billRefusals.sharesFrozen);

  const { title, total } = terms;
  await context.db.updateTable('bills').set({ title, total }).where('id', '=', bill.id).execute();
  return getBill(context, bill.id);
}

/** Keeps the row: a new bill with the same client-generated id would repeat this bill's ledger causes. */
export async function deleteBill({ db, nowIso }: MemberWriteContext, bill: BillRow): Promise<void> {
  await db.updateTable('bills').set({ deletedAt: nowIso }).where('id', '=', bill.id).execute();
}
