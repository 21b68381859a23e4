import type { FamilyWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { type Job, runForFamilies } from '../../jobs/job';
import { createAllowanceBatch } from '../allowances/allowancePayments';
import { listAllowanceRows } from '../allowances/queries';
import { createInterestBatch } from './interestPayments';
import { listInterestSchedules } from './interestSchedule';

const selectDueFamilies = defineStatement<{ id: string }>(
  'select_families_with_due_payments',
  `select id from families where deleted_at is null and id in (
     select family_id from allowances where check_at <= $1
     union all
     select family_id from interest_schedules where check_at <= $1
   )`,
);
const cancelSchedules = defineStatement(
  'cancel_payment_schedules',
  `with cancelled as (update allowances set check_at = null where member_id = $1)
   update interest_schedules set check_at = null where member_id = $1`,
);

/**
 * Pays every due allowance and interest period of the family, in date order. Call it before a write that
 * would change the amount of a period that is already due.
 */
export async function payDuePeriods(context: FamilyWriteContext): Promise<void> {
  const [interestSchedules, allowances] = await Promise.all([
    listInterestSchedules(context),
    listAllowanceRows(context),
  ]);
  const currentMemberIds = new Set(context.members.map(({ id }) => id));
  const isDue = ({ checkAt }: { checkAt: string | null }) => checkAt !== null && checkAt <= context.nowIso;
  const hasCurrentMember = ({ memberId }: { memberId: string }) => currentMemberIds.has(memberId);

  for (const row of [...interestSchedules, ...allowances]) {
    if (isDue(row) && !hasCurrentMember(row)) context.pipelineStatement(cancelSchedules, [row.memberId]);
  }

  // The sort is stable, so on one date the ended period's interest precedes the new period's allowance.
  const batches = [
    ...interestSchedules
      .filter(isDue)
      .filter(hasCurrentMember)
      .map((row) => createInterestBatch(context, row)),
    ...allowances
      .filter(isDue)
      .filter(hasCurrentMember)
      .map((row) => createAllowanceBatch(context, row)),
  ];
  const payments = batches
    .flatMap((batch) => batch.dueDates.map((date) => ({ batch, date })))
    .sort((first, second) => first.date.localeCompare(second.date));
  for (const { batch, date } of payments) await batch.payPeriod(date);
  for (const batch of batches) batch.recordResult();
}

/** One job for both, because each interest payment depends on the allowances paid before it. */
export const scheduledPaymentsJob: Job = {
  name: 'pay-allowances-and-interest',
  async run(context, runtime) {
    const families = await context.runStatement(selectDueFamilies, [context.nowIso]);
    await runForFamilies(
      runtime,
      families.map(({ id }) => id),
      payDuePeriods,
    );
  },
};
