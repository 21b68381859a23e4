import type { AllowanceTerms } from '@kaurimi/core/api/allowances';
import { getFirstAllowanceDate } from '@kaurimi/core/rules/allowance';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';
import { v7 as createId } from 'uuid';

import type { FamilyWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { payDuePeriods } from '../savings/scheduledPayments';
import { listAllowanceRows } from './queries';
import type { AllowanceRow } from './tables';

export async function saveAllowance(
  context: FamilyWriteContext,
  member: MemberRow,
  terms: AllowanceTerms,
): Promise<AllowanceRow> {
  // Periods that are already due are paid with the previous amount and schedule.
  await payDuePeriods(context);
  const previous = (await listAllowanceRows(context)).find(({ memberId }) => memberId === member.id);
  const nextPaymentDate = getFirstAllowanceDate(terms, previous, context.today);
  const checkAt = terms.paused
    ? null
    : getDayStartInstant(nextPaymentDate, context.family.timeZone).toISOString();
  const columns = { ...terms, nextPaymentDate, checkAt };
  return context.db
    .insertInto('allowances')
    .values({ ...columns, id: createId(), memberId: member.id, familyId: context.family.id })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
}
