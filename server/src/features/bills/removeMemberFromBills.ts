import type { MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { listBills } from './queries';
import { deleteBill } from './saveBill';
import { calculateListedUntil } from './settlement';

/** Deletes the bills that only `member` pays, except holiday funds, and settles those that only they still owe. */
export async function removeMemberFromBills(context: MemberWriteContext, member: MemberRow): Promise<void> {
  const unsettledBills = (await listBills(context)).filter(
    ({ listedUntil, shares }) =>
      listedUntil === null && shares.some(({ memberId }) => memberId === member.id),
  );
  for (const bill of unsettledBills) {
    if (bill.shares.length === 1 && bill.kind !== 'holiday_fund') {
      await deleteBill(context, bill);
    } else {
      const listedUntil = calculateListedUntil(bill, member.id, context.now);
      await context.db.updateTable('bills').set({ listedUntil }).where('id', '=', bill.id).execute();
    }
  }
}
