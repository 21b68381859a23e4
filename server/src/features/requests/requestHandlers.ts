import { cashoutHandler } from '../cashouts/cashoutHandler';
import { giftHandler } from '../familyLinks/giftHandler';
import { redemptionHandler } from '../goals/redemptionHandler';
import { purchaseHandler } from '../market/purchaseHandler';
import { completionHandler } from '../rewards/completionHandler';
import { proposalHandler } from '../tasks/proposals';
import type { RequestRow } from './tables';
import type { RequestHandler } from './types';

export function getRequestHandler(request: RequestRow): RequestHandler {
  switch (request.type) {
    case 'completion':
      return completionHandler;
    case 'proposal':
      return proposalHandler;
    case 'cashout':
      return cashoutHandler;
    case 'gift':
      return giftHandler;
    case 'purchase':
      return request.refType === 'goal' ? redemptionHandler : purchaseHandler;
  }
}
