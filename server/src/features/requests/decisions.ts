import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { type ApprovalOptions, requestRefusals, UNDO_WINDOW_HOURS } from '@kaurimi/core/api/requests';
import { addMilliseconds, HOUR_MS, isInFuture } from '@kaurimi/core/rules/duration';

import { assertParent, getMember, getMemberName } from '../../context/guards';
import type { MemberContext, MemberWriteContext } from '../../context/types';
import { defineStatement } from '../../db/connection';
import { notifyMembers } from '../notifications/notifyMembers';
import { cancelPhotoExpiry, expirePhoto } from '../photos/photoRetention';
import { reverseCompletion } from '../rewards/completionHandler';
import { listApprovers } from './insertRequest';
import { getRequestHandler } from './requestHandlers';
import { DECIDED_PHOTO_RETENTION_MS } from './serializeRequest';
import type { RequestRow } from './tables';

const updateDecision = defineStatement(
  'update_request_decision',
  `update requests set status = $2, decided_by = $3, decided_at = $4, decision_note = $5, approval_count = $6,
     title = $7, approved_on = $8, paid_coins = $9, save_percent = $10
   where id = $1`,
);

function saveDecision(context: MemberWriteContext, request: RequestRow): RequestRow {
  context.pipelineStatement(updateDecision, [
    request.id,
    request.status,
    request.decidedBy,
    request.decidedAt,
    request.decisionNote,
    request.approvalCount,
    request.title,
    request.approvedOn,
    request.paidCoins,
    request.savePercent,
  ]);
  if (request.photoId && request.status === 'pending') cancelPhotoExpiry(context, request.photoId);
  else if (request.photoId) expirePhoto(context, request.photoId, DECIDED_PHOTO_RETENTION_MS);
  return request;
}

function assertPending(context: MemberContext, { status, decidedBy }: RequestRow): void {
  if (status === 'pending') return;
  const name = getMemberName(context, decidedBy);
  if (name === undefined) throw new RefusalError(refusals.alreadyClosed);
  throw new RefusalError(refusals.alreadyDecided, { name, context: status });
}

function assertViewerMayDecide(context: MemberContext, request: RequestRow): void {
  assertParent(context);
  assertPending(context, request);
  if (!listApprovers(context, request).includes(context.viewer)) throw new RefusalError(refusals.ownRequest);
}

async function applyApproval(
  context: MemberWriteContext,
  request: RequestRow,
  decidedBy: string | null,
  options: ApprovalOptions,
): Promise<RequestRow> {
  const approvedRequest: RequestRow = {
    ...request,
    status: 'approved',
    decidedBy,
    decidedAt: context.nowIso,
    decisionNote: options.note || null,
    approvalCount: request.approvalCount + 1,
  };
  const changes = await getRequestHandler(request).approve(context, approvedRequest, options);
  return saveDecision(context, { ...approvedRequest, ...changes });
}

export function approveRequest(
  context: MemberWriteContext,
  request: RequestRow,
  options: ApprovalOptions = {},
): Promise<RequestRow> {
  assertViewerMayDecide(context, request);
  return applyApproval(context, request, context.viewer.id, options);
}

export function approveAutomatically(context: MemberWriteContext, request: RequestRow): Promise<RequestRow> {
  return applyApproval(context, request, null, {});
}

/** Releases what a pending request reserved and closes it. The caller checks the viewer's rights. */
export async function closeRequest(
  context: MemberWriteContext,
  request: RequestRow,
  status: 'rejected' | 'cancelled',
  decisionNote: string | null,
): Promise<RequestRow> {
  await getRequestHandler(request).release?.(context, request);
  return saveDecision(context, {
    ...request,
    status,
    decisionNote,
    decidedBy: context.viewer.id,
    decidedAt: context.nowIso,
  });
}

export function rejectRequest(
  context: MemberWriteContext,
  request: RequestRow,
  reason = '',
): Promise<RequestRow> {
  assertViewerMayDecide(context, request);
  // A member never asked for a gift, so is not told that one was rejected.
  if (request.type !== 'gift') {
    notifyMembers(context, [getMember(context, request.memberId)], {
      topic: request.refType === 'task' ? 'tasks' : 'coins',
      messageKey: `events.rejected.${request.type}`,
      messageParams: {
        name: context.viewer.name,
        title: request.title,
        reason,
        context: reason && 'withReason',
      },
    });
  }
  return closeRequest(context, request, 'rejected', reason || null);
}

export function cancelRequest(context: MemberWriteContext, request: RequestRow): Promise<RequestRow> {
  if (request.memberId !== context.viewer.id || request.type === 'gift') assertParent(context);
  assertPending(context, request);
  return closeRequest(context, request, 'cancelled', null);
}

export async function undoApproval(context: MemberWriteContext, request: RequestRow): Promise<RequestRow> {
  if (request.type !== 'completion' || request.status !== 'approved' || request.decidedAt === null) {
    throw new RefusalError(requestRefusals.notUndoable);
  }
  if (!isInFuture(addMilliseconds(request.decidedAt, UNDO_WINDOW_HOURS * HOUR_MS), context.now)) {
    throw new RefusalError(requestRefusals.undoExpired, { hours: UNDO_WINDOW_HOURS });
  }
  // Saved first, so that the streak is recalculated without this completion.
  const pendingRequest = saveDecision(context, {
    ...request,
    status: 'pending',
    decidedBy: null,
    decidedAt: null,
    decisionNote: null,
    approvedOn: null,
    paidCoins: null,
    savePercent: null,
  });
  await reverseCompletion(context, request);
  return pendingRequest;
}
