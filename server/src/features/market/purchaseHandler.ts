import { getMember } from '../../context/guards';
import { releaseRequestHold, settleRequestHold } from '../cashouts/requestHolds';
import { notifyMembers } from '../notifications/notifyMembers';
import type { RequestHandler } from '../requests/types';
import { deleteReservation, releaseStock } from './stockReservations';

export const purchaseHandler: RequestHandler = {
  async approve(context, request) {
    settleRequestHold(context, request, { causeType: 'purchase', kind: 'spend' });
    await deleteReservation(context, request.id);
    notifyMembers(context, [getMember(context, request.memberId)], {
      topic: 'market',
      messageKey: 'market.notifications.approved',
      messageParams: { name: context.viewer.name, title: request.title },
    });
  },
  async release(context, request) {
    releaseRequestHold(context, request);
    await releaseStock(context, request.id);
  },
};
