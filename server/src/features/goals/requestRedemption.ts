import { goalRefusals } from '@kaurimi/core/api/goals';
import { RefusalError } from '@kaurimi/core/api/refusals';

import type { MemberWriteContext } from '../../context/types';
import type { MemberRow } from '../../db/tables';
import { insertRequest, notifyApprovers } from '../requests/insertRequest';
import type { RequestRow } from '../requests/tables';
import { updateGoalRow } from './queries';
import type { GoalRow } from './tables';

export async function requestRedemption(
  context: MemberWriteContext,
  goal: GoalRow,
  saver: MemberRow,
): Promise<RequestRow> {
  if (goal.saved < goal.target) throw new RefusalError(goalRefusals.notReached, { title: goal.title });
  const request = await insertRequest(context, {
    type: 'purchase',
    refType: 'goal',
    refId: goal.id,
    memberId: saver.id,
    createdBy: context.viewer.id,
    coins: goal.target,
    title: goal.title,
    icon: goal.icon,
  });
  await updateGoalRow(context, goal.id, { redemptionRequestId: request.id });
  notifyApprovers(context, request);
  return request;
}
