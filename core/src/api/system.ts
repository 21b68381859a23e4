import { z } from 'zod';

import { defineEndpoint } from './endpoint';

/** The only WebSocket message from the server. It carries no data: the client refetches. */
export const LIVE_CHANGE_MESSAGE = 'changed';
export const LIVE_UNAUTHENTICATED_CLOSE_CODE = 4401;

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Reply 200 once the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getOpenApiDocument: defineEndpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document',
    access: 'public',
  }),
  // Browsers cannot set WebSocket headers and URLs are logged, so the handshake itself is public.
  subscribe: defineEndpoint({
    method: 'GET',
    path: '/live',
    summary: "WebSocket. Send the session token as the first message to receive the family's change events",
    access: 'public',
  }),
};
