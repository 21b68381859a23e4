import type { ParsedInput } from '@kaurimi/core/api/endpoint';
import type { memberEndpoints } from '@kaurimi/core/api/members';
import { convertPercentToBasisPoints } from '@kaurimi/core/rules/money';

import type { MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { rescheduleInterest } from '../savings/interestSchedule';
import { payDuePeriods } from '../savings/scheduledPayments';
import { updateMember } from './updateMember';

type MemberSettings = ParsedInput<typeof memberEndpoints.update>['body'];

export async function updateMemberSettings(
  context: MemberWriteContext,
  member: MemberRow,
  { interestRatePct, ...changes }: MemberSettings,
): Promise<void> {
  const interestBasisPoints =
    interestRatePct === undefined ? undefined : convertPercentToBasisPoints(interestRatePct);
  // Periods that are already due are paid with the previous rate and save percentage.
  await payDuePeriods(context);
  await updateMember(context, member, { ...changes, interestBasisPoints });
  if (interestRatePct !== undefined || changes.interestPeriod !== undefined) {
    await rescheduleInterest(context, member);
  }
}
