import type { RequestHandler } from '../requests/types';

export const purchaseHandler: RequestHandler = {
  approve(_context, request) {
    throw new Error(`No route creates requests of type=${request.type}`);
  },
};
