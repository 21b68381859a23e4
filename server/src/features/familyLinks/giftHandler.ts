import { getMember } from '../../context/guards';
import { postEntries } from '../../ledger/postEntries';
import { notifyMembers } from '../notifications/notifyMembers';
import { getRequestCause } from '../requests/requestCause';
import type { RequestHandler } from '../requests/types';

/** A gift goes whole to spendable and does not count as earned. */
export const giftHandler: RequestHandler = {
  approve(context, request) {
    const member = getMember(context, request.memberId);
    const { coins, senderName } = request;
    const message = request.message ?? '';
    postEntries(context, getRequestCause('gift', request), [
      {
        memberId: member.id,
        kind: 'gift',
        bucket: 'spendable',
        coins,
        note: message,
        counterpartyName: senderName,
      },
    ]);
    notifyMembers(context, [member], {
      topic: 'coins',
      messageKey: 'familyLinks.notifications.giftReceived',
      messageParams: { sender: senderName ?? '', count: coins, message, context: message && 'withMessage' },
    });
  },
};
