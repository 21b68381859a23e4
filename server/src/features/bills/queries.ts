import { sql } from 'kysely';

import { requireFound } from '../../context/guards';
import type { FamilyContext } from '../../context/types';
import type { BillRow, BillWithShares } from './tables';

function selectFamilyBills({ db, family }: FamilyContext) {
  return db.selectFrom('bills').selectAll().where('familyId', '=', family.id).where('deletedAt', 'is', null);
}

async function attachShares(context: FamilyContext, bills: BillRow[]): Promise<BillWithShares[]> {
  if (bills.length === 0) return [];
  const billIds = bills.map((bill) => bill.id);
  const memberIds = new Set(context.members.map((member) => member.id));
  const shares = await context.db
    .selectFrom('billShares')
    .selectAll()
    .where('billId', 'in', billIds)
    .where('isActive', '=', true)
    .orderBy('payerIndex')
    .execute();
  return bills.map((bill) => ({
    ...bill,
    shares: shares.filter((share) => share.billId === bill.id && memberIds.has(share.memberId)),
  }));
}

export async function listBills(context: FamilyContext): Promise<BillWithShares[]> {
  const bills = await selectFamilyBills(context)
    .where(sql`coalesce(listed_until, 'infinity')`, '>', context.nowIso)
    .orderBy('sequence', 'desc')
    .execute();
  return attachShares(context, bills);
}

export async function getBill(context: FamilyContext, billId: string): Promise<BillWithShares> {
  const bills = await selectFamilyBills(context).where('id', '=', billId).execute();
  const [bill] = await attachShares(context, bills);
  return requireFound(bill);
}
