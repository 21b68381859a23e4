import type { Access, Endpoint } from '@kaurimi/core/api/endpoint';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import type { FastifyRequest } from 'fastify';

import { createFamilyState, lockFamilyState } from '../context/familyState';
import { assertParent, assertPinUnlocked } from '../context/guards';
import { createContext, runTransaction } from '../context/transaction';
import type { BaseContext, FamilyState, PublicContext, TransactionContext } from '../context/types';
import { type DatabaseAccess, getClientAccess } from '../db/connection';
import { limitWrongCodes } from '../security/addressLimits';
import { parseBearerToken } from './authenticate';
import {
  findStoredResponse,
  type IdempotentRequest,
  identifyRequest,
  lockIdempotencyKey,
  storeResponse,
} from './idempotency';
import { getRequestLanguage, parseRequestInput } from './requestInput';
import type { HttpExchange, Route } from './route';

/** Returns null when `access` does not require a family. */
function getRequiredFamilyId(access: Access, request: FastifyRequest): string | null {
  if (access === 'public' || access === 'session') return null;
  if (!request.session?.familyId) throw new RefusalError(refusals.familyRequired);
  return request.session.familyId;
}

function authorizeRequest(
  access: Access,
  request: FastifyRequest,
  baseContext: BaseContext,
  familyState: FamilyState | null,
): PublicContext {
  const { session } = request;
  const context = Object.assign(baseContext, { language: getRequestLanguage(request), session });
  if (!session || !familyState) return context;

  const viewer = familyState.members.find((member) => member.id === session.memberId);
  if (!viewer) throw new RefusalError(refusals.unauthenticated);
  const memberContext = Object.assign(context, familyState, { session, viewer });
  if (access !== 'member') assertParent(memberContext);
  if (access === 'parentWithPin') assertPinUnlocked(memberContext);
  return memberContext;
}

function getIdempotentRequest(endpoint: Endpoint, request: FastifyRequest): IdempotentRequest | null {
  const idempotencyKey = request.headers['idempotency-key'];
  if (!idempotencyKey) return null;
  const requestText = `${request.method} ${request.url} ${request.bodyText || '{}'}`;
  const { session } = request;
  // Creating or joining a family gives the session a member, so its retry must be identified by the user.
  const callerId = endpoint.access === 'session' ? (session?.userId ?? session?.memberId) : session?.memberId;
  return identifyRequest({
    idempotencyKey: String(idempotencyKey),
    callerId: callerId ?? requestText,
    requestText,
    secret: endpoint.isSensitive ? parseBearerToken(request.headers.authorization) : null,
  });
}

/** Parsing also strips every field that the response schema does not declare. */
function serializeResponse(endpoint: Endpoint, result: unknown): string {
  return endpoint.response ? JSON.stringify(endpoint.response.parse(result)) : '';
}

function executeWrite(route: Route, exchange: HttpExchange): Promise<string> {
  const { endpoint } = route;
  const { request, runtime } = exchange;
  const familyId = getRequiredFamilyId(endpoint.access, request);
  const idempotentRequest = getIdempotentRequest(endpoint, request);

  async function executeOnce(transaction: TransactionContext): Promise<string> {
    if (idempotentRequest && !familyId) lockIdempotencyKey(transaction, idempotentRequest);
    // Pipelined in this order, so the stored response is read after the lock is granted.
    const [familyState, storedResponse] = await Promise.all([
      familyId ? lockFamilyState(transaction, familyId) : null,
      idempotentRequest ? findStoredResponse(transaction, idempotentRequest) : null,
    ]);
    if (storedResponse !== null) return storedResponse;

    const context = authorizeRequest(endpoint.access, request, transaction, familyState);
    const result = await route.handle(context, parseRequestInput(endpoint, request), exchange);
    const response = serializeResponse(endpoint, result);
    if (idempotentRequest) storeResponse(transaction, idempotentRequest, response);
    return response;
  }

  if (!familyId) return runTransaction(runtime, executeOnce);
  return runtime.familyQueue.run(familyId, () => runTransaction(runtime, executeOnce));
}

async function executeWithoutTransaction(
  route: Route,
  exchange: HttpExchange,
  access?: DatabaseAccess,
): Promise<unknown> {
  const { endpoint } = route;
  const { request, runtime } = exchange;
  const familyId = getRequiredFamilyId(endpoint.access, request);
  const baseContext = createContext(runtime, access);
  const familyState = familyId ? createFamilyState(request.session?.familySnapshot, baseContext.now) : null;
  const context = authorizeRequest(endpoint.access, request, baseContext, familyState);
  const result = await route.handle(context, parseRequestInput(endpoint, request), exchange);
  return endpoint.response ? serializeResponse(endpoint, result) : result;
}

async function executeRead(route: Route, exchange: HttpExchange): Promise<unknown> {
  const client = await exchange.runtime.pool.connect();
  try {
    return await executeWithoutTransaction(route, exchange, getClientAccess(client));
  } finally {
    client.release();
  }
}

const EXECUTORS = { read: executeRead, write: executeWrite, raw: executeWithoutTransaction };

export async function executeRoute(route: Route, exchange: HttpExchange): Promise<unknown> {
  const execute = EXECUTORS[route.mode];
  const payload = route.endpoint.verifiesCode
    ? await limitWrongCodes(createContext(exchange.runtime), exchange.request, () => execute(route, exchange))
    : await execute(route, exchange);
  if (!payload) return exchange.reply.code(204).send();
  if (route.endpoint.response) exchange.reply.type('application/json; charset=utf-8');
  return exchange.reply.send(payload);
}
