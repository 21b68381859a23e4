import { RefusalError } from '@kaurimi/core/api/refusals';
import { transferRefusals } from '@kaurimi/core/api/transfers';
import { addDays } from '@kaurimi/core/rules/calendar';
import { calculateRemainingLimit } from '@kaurimi/core/rules/spendLimit';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import type { FamilyContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import type { MemberRow } from '../../db/tables';

// Purchases are read from requests, not the ledger: each counts on the day of its hold, not of its approval.
const selectSpentCoins = defineStatement<{ coins: number }>(
  'select_spent_coins',
  `select coalesce(sum(coins), 0)::bigint as coins from (
     select coins from requests
     where member_id = $2 and ref_type = 'marketItem' and status in ('pending', 'approved')
       and created_at >= $3 and created_at < $4
     union all
     select -coins from transactions
     where family_id = $1 and cause_type = 'memberTransfer' and member_id = $2 and coins < 0
       and created_at >= $3 and created_at < $4
   ) as spending`,
);

/** Sums the member's market purchases and outgoing transfers on the family's current day. */
export async function sumCoinsSpentToday(context: FamilyContext, member: MemberRow): Promise<number> {
  const { family, today } = context;
  const [row] = await context.runStatement(selectSpentCoins, [
    family.id,
    member.id,
    getDayStartInstant(today, family.timeZone).toISOString(),
    getDayStartInstant(addDays(today, 1), family.timeZone).toISOString(),
  ]);
  return row?.coins ?? 0;
}

/** Returns Infinity for a member with no daily spend limit. */
async function getRemainingLimit(context: FamilyContext, member: MemberRow): Promise<number> {
  if (member.dailySpendLimit === null) return Infinity;
  return calculateRemainingLimit(member.dailySpendLimit, await sumCoinsSpentToday(context, member));
}

function assertWithinDailyLimit(coins: number, remainingLimit: number): void {
  if (coins > remainingLimit) {
    throw new RefusalError(transferRefusals.overDailyLimit, { count: remainingLimit });
  }
}

export async function assertPurchaseAllowed(
  context: FamilyContext,
  buyer: MemberRow,
  coins: number,
): Promise<void> {
  assertWithinDailyLimit(coins, await getRemainingLimit(context, buyer));
}

/** When `coins` exceeds both limits, the refusal states the lower one, which is the amount that can be sent. */
export async function assertTransferAllowed(
  context: FamilyContext,
  sender: MemberRow,
  coins: number,
): Promise<void> {
  const remainingLimit = await getRemainingLimit(context, sender);
  const transferCap = sender.transferCap ?? Infinity;
  if (coins > transferCap && transferCap <= remainingLimit) {
    throw new RefusalError(transferRefusals.overTransferCap, { count: transferCap });
  }
  assertWithinDailyLimit(coins, remainingLimit);
}
