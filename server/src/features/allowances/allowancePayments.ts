import { getNextAllowanceDate, listAllowanceDates } from '@kaurimi/core/rules/allowance';
import { addDays } from '@kaurimi/core/rules/calendar';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import { getMember, listParents } from '../../context/guards';
import type { FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { notifyMembers } from '../notifications/notifyMembers';
import { hasCapacityForPayment } from '../rewards/paymentCapacity';
import { payWithAutoSave } from '../rewards/splitPayment';
import type { PaymentBatch } from '../savings/types';
import type { AllowanceRow } from './tables';

const advanceAllowance = defineStatement(
  'advance_allowance',
  'update allowances set next_payment_date = $2, check_at = $3, paid_through_date = $4 where member_id = $1',
);

export function createAllowanceBatch(context: FamilyWriteContext, allowance: AllowanceRow): PaymentBatch {
  const member = getMember(context, allowance.memberId);
  const dueDates = listAllowanceDates(allowance, allowance.nextPaymentDate, context.today);
  let paidCount = 0;

  return {
    dueDates,

    async payPeriod(date) {
      // A refusal would roll back the whole family's payments, on this run and on every later one.
      if (!hasCapacityForPayment(member, allowance.amount)) return;
      await payWithAutoSave(
        context,
        { type: 'allowance', id: member.id, key: date },
        { member, coins: allowance.amount, kind: 'allowance', note: '', earnedOn: null },
      );
      paidCount += 1;
    },

    recordResult() {
      const lastDate = dueDates.at(-1);
      const nextDate = lastDate ? getNextAllowanceDate(allowance, lastDate) : allowance.nextPaymentDate;
      context.pipelineStatement(advanceAllowance, [
        member.id,
        nextDate,
        getDayStartInstant(nextDate, context.family.timeZone),
        lastDate ? addDays(nextDate, -1) : allowance.paidThroughDate,
      ]);
      if (paidCount > 0) {
        notifyMembers(context, [member], {
          topic: 'coins',
          messageKey: 'allowances.notifications.paid',
          messageParams: { count: paidCount * allowance.amount },
        });
      }
      if (paidCount < dueDates.length) {
        notifyMembers(context, listParents(context), {
          topic: 'family',
          messageKey: 'allowances.notifications.skipped',
          messageParams: { name: member.name },
        });
      }
    },
  };
}
