import type { Endpoint, EndpointResponse, ParsedInput } from '@kaurimi/core/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type {
  MemberContext,
  PublicContext,
  SessionContext,
  SessionRecord,
  TransactionContext,
} from '../context/types';
import type { Runtime } from '../runtime';

declare module 'fastify' {
  interface FastifyRequest {
    /** null on public routes. */
    session: SessionRecord | null;
    /** The JSON body as it was sent, or empty. */
    bodyText: string;
  }
}

type ReadContext<E extends Endpoint> = E['access'] extends 'public'
  ? PublicContext
  : E['access'] extends 'session'
    ? SessionContext
    : MemberContext;

type RouteContext<E extends Endpoint> = E['method'] extends 'GET'
  ? ReadContext<E>
  : ReadContext<E> & TransactionContext;

export interface HttpExchange {
  request: FastifyRequest;
  reply: FastifyReply;
  runtime: Runtime;
}

export interface Route {
  endpoint: Endpoint;
  /** `read` runs on one pipelined connection, `write` in one transaction, and `raw` holds no connection. */
  mode: 'read' | 'write' | 'raw';
  handle(context: PublicContext, input: unknown, exchange: HttpExchange): unknown;
}

/**
 * Binds a handler to an endpoint. The handler runs after `endpoint.access` is enforced and the input is
 * parsed. Any method but GET runs in one idempotent transaction, under the lock of the caller's family
 * when `access` is `member` or higher.
 */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (
    context: RouteContext<E>,
    input: ParsedInput<E>,
  ) => EndpointResponse<E> | Promise<EndpointResponse<E>>,
): Route {
  return { endpoint, mode: endpoint.method === 'GET' ? 'read' : 'write', handle: handle as Route['handle'] };
}

/**
 * Like `defineRoute`, but with no transaction and with the Fastify request and reply. For uploads, streams
 * and calls to other services, which must not hold a database connection.
 */
export function defineRawRoute<E extends Endpoint>(
  endpoint: E,
  handle: (
    context: ReadContext<E>,
    input: ParsedInput<E>,
    exchange: HttpExchange,
  ) => Promise<E extends { response: unknown } ? EndpointResponse<E> : unknown>,
): Route {
  return { endpoint, mode: 'raw', handle: handle as Route['handle'] };
}
