import { getNextInterestDate } from '@kaurimi/core/rules/interest';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import type { FamilyContext, FamilyWriteContext } from '../../context/types';
import { buildSelectList, defineWideSelect } from '../../db/connection';
import type { MemberRow } from '../../db/tables';
import type { InterestScheduleRow } from './tables';

const SCHEDULE_COLUMNS = buildSelectList<InterestScheduleRow>('interest_schedules', [
  'memberId',
  'familyId',
  'nextPaymentDate',
  'lastPaymentDate',
  'totalInterest',
  'checkAt',
]);
const selectSchedules = defineWideSelect<InterestScheduleRow>(
  'select_interest_schedules',
  `select ${SCHEDULE_COLUMNS} from interest_schedules where family_id = $1`,
);

/** Includes the rows of removed members. */
export function listInterestSchedules(context: FamilyContext): Promise<InterestScheduleRow[]> {
  return context.runStatement(selectSchedules, [context.family.id]);
}

export async function findInterestSchedule(
  context: FamilyContext,
  member: MemberRow,
): Promise<InterestScheduleRow | undefined> {
  const schedules = await listInterestSchedules(context);
  return schedules.find(({ memberId }) => memberId === member.id);
}

/** Sets the next payment date from the member's current rate and period. Pay the due periods first. */
export async function rescheduleInterest(context: FamilyWriteContext, member: MemberRow): Promise<void> {
  const lastPaymentDate = (await findInterestSchedule(context, member))?.lastPaymentDate;
  // After a westward time zone change, `today` can be earlier than a date that is already paid.
  const afterDate = lastPaymentDate && lastPaymentDate > context.today ? lastPaymentDate : context.today;
  const nextPaymentDate =
    member.interestBasisPoints > 0 ? getNextInterestDate(member.interestPeriod, afterDate) : null;
  const checkAt =
    nextPaymentDate && getDayStartInstant(nextPaymentDate, context.family.timeZone).toISOString();
  await context.db
    .insertInto('interestSchedules')
    .values({ memberId: member.id, familyId: context.family.id, nextPaymentDate, checkAt })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ nextPaymentDate, checkAt }))
    .execute();
}
