import { getPhotoUrl } from '@kaurimi/core/api/photos';
import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { addMilliseconds, DAY_MS, isInFuture } from '@kaurimi/core/rules/duration';
import { convertCoinsToMoney } from '@kaurimi/core/rules/money';

import type { BaseContext } from '../../context/types';
import type { RequestRow } from './tables';

export const DECIDED_PHOTO_RETENTION_MS = 30 * DAY_MS;

export function getRequestPhotoUrl(
  { now }: BaseContext,
  request: Pick<RequestRow, 'photoId' | 'decidedAt'>,
): string | null {
  const { photoId, decidedAt } = request;
  const isRetained =
    decidedAt === null || isInFuture(addMilliseconds(decidedAt, DECIDED_PHOTO_RETENTION_MS), now);
  return photoId && isRetained ? getPhotoUrl(photoId) : null;
}

export function serializeRequest(context: BaseContext, request: RequestRow): ApprovalRequest {
  const { coins, coinRateScaled } = request;
  return {
    ...request,
    photoUrl: getRequestPhotoUrl(context, request),
    moneyValue: coinRateScaled === null ? null : convertCoinsToMoney(coins, coinRateScaled),
  };
}
