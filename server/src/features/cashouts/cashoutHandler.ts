import { getMember } from '../../context/guards';
import { notifyMembers } from '../notifications/notifyMembers';
import type { RequestHandler } from '../requests/types';
import { releaseRequestHold, settleRequestHold } from './requestHolds';

export const cashoutHandler: RequestHandler = {
  approve(context, request) {
    settleRequestHold(context, request, { causeType: 'cashout', kind: 'cashout' });
    notifyMembers(context, [getMember(context, request.memberId)], {
      topic: 'coins',
      messageKey: 'cashouts.notifications.approved',
      messageParams: { name: context.viewer.name, count: request.coins },
    });
  },
  release: releaseRequestHold,
};
