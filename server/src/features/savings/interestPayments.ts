import {
  calculateMemberInterest,
  getNextInterestDate,
  listInterestDates,
} from '@kaurimi/core/rules/interest';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import { getMember, requireFound } from '../../context/guards';
import type { FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { postEntries } from '../../ledger/postEntries';
import { notifyMembers } from '../notifications/notifyMembers';
import type { InterestScheduleRow } from './tables';
import type { PaymentBatch } from './types';

const advanceSchedule = defineStatement(
  'advance_interest_schedule',
  `update interest_schedules
   set next_payment_date = $2, check_at = $3, last_payment_date = $4, total_interest = total_interest + $5
   where member_id = $1`,
);

export function createInterestBatch(
  context: FamilyWriteContext,
  schedule: InterestScheduleRow,
): PaymentBatch {
  const member = getMember(context, schedule.memberId);
  const firstDate = requireFound(schedule.nextPaymentDate);
  const dueDates = listInterestDates(member.interestPeriod, firstDate, context.today);
  let paidCoins = 0;

  return {
    dueDates,

    payPeriod(date) {
      const coins = calculateMemberInterest(member);
      postEntries(context, { type: 'interest', id: member.id, key: date }, [
        { memberId: member.id, kind: 'interest', bucket: 'savings', coins },
      ]);
      paidCoins += coins;
    },

    recordResult() {
      const lastDate = dueDates.at(-1);
      const nextDate = lastDate ? getNextInterestDate(member.interestPeriod, lastDate) : firstDate;
      context.pipelineStatement(advanceSchedule, [
        member.id,
        nextDate,
        getDayStartInstant(nextDate, context.family.timeZone),
        lastDate ?? schedule.lastPaymentDate,
        paidCoins,
      ]);
      if (paidCoins === 0) return;
      notifyMembers(context, [member], {
        topic: 'savings',
        messageKey: 'savings.notifications.interestPaid',
        messageParams: { count: paidCoins },
      });
    },
  };
}
