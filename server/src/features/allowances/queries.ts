import type { Allowance } from '@kaurimi/core/api/allowances';
import { getFirstAllowanceDate } from '@kaurimi/core/rules/allowance';
import { getDayStartInstant } from '@kaurimi/core/rules/timeZone';

import type { FamilyContext, FamilyState } from '../../context/types';
import { buildSelectList, defineWideSelect } from '../../db/connection';
import type { AllowanceRow } from './tables';

const ALLOWANCE_COLUMNS = buildSelectList<AllowanceRow>('allowances', [
  'id',
  'memberId',
  'familyId',
  'amount',
  'period',
  'startDate',
  'paused',
  'nextPaymentDate',
  'paidThroughDate',
  'checkAt',
]);
const selectAllowances = defineWideSelect<AllowanceRow>(
  'select_allowances',
  `select ${ALLOWANCE_COLUMNS} from allowances where family_id = $1`,
);

/** Includes the rows of removed members. */
export function listAllowanceRows(context: FamilyContext): Promise<AllowanceRow[]> {
  return context.runStatement(selectAllowances, [context.family.id]);
}

export function serializeAllowance(state: FamilyState, row: AllowanceRow): Allowance {
  const nextPaymentDate = row.paused ? getFirstAllowanceDate(row, row, state.today) : row.nextPaymentDate;
  const nextRunAt = getDayStartInstant(nextPaymentDate, state.family.timeZone).toISOString();
  return { ...row, nextPaymentDate, nextRunAt };
}

/** Lists the allowances of all current members, paused ones included. The caller restricts visibility. */
export async function listAllowances(context: FamilyContext): Promise<Allowance[]> {
  const rows = await listAllowanceRows(context);
  return rows
    .filter((row) => context.members.some(({ id }) => id === row.memberId))
    .map((row) => serializeAllowance(context, row));
}
