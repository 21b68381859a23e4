import { RefusalError } from '@kaurimi/core/api/refusals';
import { type CompletionInput, MAX_BACKDATE_DAYS, taskRefusals } from '@kaurimi/core/api/tasks';
import { DAY_MS, MINUTE_MS } from '@kaurimi/core/rules/duration';
import { getLocalDate } from '@kaurimi/core/rules/timeZone';

import { getMember, getVisibleMember } from '../../context/guards';
import type { MemberContext, MemberWriteContext } from '../../context/types';
import { attachPhoto } from '../photos/photoRetention';
import { approveAutomatically, approveRequest } from '../requests/decisions';
import { insertRequest, listApprovers, notifyApprovers } from '../requests/insertRequest';
import type { RequestRow } from '../requests/tables';
import { hasCapacityForPayment } from '../rewards/paymentCapacity';
import { assertOccurrenceAvailable, saveClaim } from './claims';
import { loadOccurrenceState } from './occurrenceState';
import type { TaskRow } from './tables';

const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

/** Validates the device's time. A value within the skew tolerance of a bound is clamped to that bound. */
function resolveDoneAt(now: Date, task: TaskRow, doneAt: string | undefined): Date {
  if (doneAt === undefined) return now;
  const doneAtMs = Date.parse(doneAt);
  const nowMs = now.getTime();
  const createdAtMs = Date.parse(task.createdAt);
  if (doneAtMs > nowMs + CLOCK_SKEW_TOLERANCE_MS) throw new RefusalError(taskRefusals.doneInFuture);
  if (doneAtMs < createdAtMs - CLOCK_SKEW_TOLERANCE_MS)
    throw new RefusalError(taskRefusals.doneBeforeCreation);
  if (doneAtMs < nowMs - MAX_BACKDATE_DAYS * DAY_MS) {
    throw new RefusalError(taskRefusals.doneTooLongAgo, { days: MAX_BACKDATE_DAYS });
  }
  return new Date(Math.min(Math.max(doneAtMs, createdAtMs), nowMs));
}

/** Automatic approval stands in for the parent who enabled it, so it never covers that parent's own work. */
function qualifiesForAutoApproval(context: MemberContext, task: TaskRow, request: RequestRow): boolean {
  if (task.autoApprovalSetBy === null || request.isBackdated) return false;
  // A refused payment would also roll back the completion.
  if (!hasCapacityForPayment(getMember(context, request.memberId), request.coins)) return false;
  if (task.autoApprovalSetBy !== request.memberId) return true;
  return listApprovers(context, request).some((approver) => approver.id === request.memberId);
}

export async function completeTask(
  context: MemberWriteContext,
  task: TaskRow,
  input: CompletionInput,
): Promise<RequestRow> {
  const { viewer } = context;
  const doneAt = resolveDoneAt(context.now, task, input.doneAt);
  const workDate = getLocalDate(doneAt, context.family.timeZone);
  const state = await loadOccurrenceState(context, task, workDate);
  const defaultMemberId = viewer.hasParentRights ? state.assigneeId : null;
  const member = getVisibleMember(context, input.memberId ?? defaultMemberId ?? viewer.id);

  assertOccurrenceAvailable(context, state, member.id);
  if (input.photoId) await attachPhoto(context, input.photoId);
  else if (task.photoRequired && member === viewer) throw new RefusalError(taskRefusals.photoRequired);
  if (state.claimedBy) await saveClaim(context, state, null);

  const request = await insertRequest(context, {
    id: input.requestId,
    type: 'completion',
    memberId: member.id,
    createdBy: viewer.id,
    refType: 'task',
    refId: task.id,
    coins: task.reward,
    title: task.title,
    icon: task.icon,
    photoId: input.photoId,
    occurrenceDate: state.occurrence.startDate,
    doneAt: doneAt.toISOString(),
    workDate,
    isBackdated: workDate < context.today,
  });
  if (input.approve) return approveRequest(context, request);
  if (qualifiesForAutoApproval(context, task, request)) return approveAutomatically(context, request);
  notifyApprovers(context, request);
  return request;
}
