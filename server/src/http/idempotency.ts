import { RefusalError, refusals } from '@kaurimi/core/api/refusals';

import type { TransactionContext } from '../context/types';
import { defineStatement } from '../db/connection';
import { decryptText, encryptText, hashSha256 } from '../security/secrets';

export interface IdempotentRequest {
  keyHash: Buffer;
  requestHash: Buffer;
  /** Derived from values that only the caller holds. null when the response has no secret. */
  encryptionKey: Buffer | null;
}

interface RequestIdentity {
  idempotencyKey: string;
  /** Keys of different callers never collide. */
  callerId: string;
  /** The method, URL and body. */
  requestText: string;
  /** For sensitive endpoints: keys the request hash, which would otherwise reveal a PIN to brute force. */
  secret: string | null;
}

const selectRecord = defineStatement<{ requestHash: Buffer; response: Buffer }>(
  'select_idempotency_record',
  'select request_hash as "requestHash", response from idempotency_records where key_hash = $1',
);
const insertRecord = defineStatement(
  'insert_idempotency_record',
  `insert into idempotency_records (key_hash, family_id, request_hash, response, created_at)
   values ($1, $2, $3, $4, $5)`,
);
const takeAdvisoryLock = defineStatement('lock_idempotency_key', 'select pg_advisory_xact_lock($1)');

export function identifyRequest({
  idempotencyKey,
  callerId,
  requestText,
  secret,
}: RequestIdentity): IdempotentRequest {
  const keyedRequestText = `${idempotencyKey}\n${secret}\n${requestText}`;
  return {
    keyHash: hashSha256(`${callerId}\n${idempotencyKey}`),
    requestHash: hashSha256(`request\n${keyedRequestText}`),
    encryptionKey: secret === null ? null : hashSha256(`encryption\n${keyedRequestText}`),
  };
}

/** Serializes duplicates of a request that takes no family lock. */
export function lockIdempotencyKey(context: TransactionContext, request: IdempotentRequest): void {
  context.pipelineStatement(takeAdvisoryLock, [request.keyHash.readBigInt64BE()]);
}

/** Returns the serialized first response, or null when the key is new. Requires a lock that covers the key. */
export async function findStoredResponse(
  context: TransactionContext,
  request: IdempotentRequest,
): Promise<string | null> {
  const [record] = await context.runStatement(selectRecord, [request.keyHash]);
  if (!record) return null;
  if (!record.requestHash.equals(request.requestHash)) throw new RefusalError(refusals.idempotencyKeyReused);
  return request.encryptionKey
    ? decryptText(record.response, request.encryptionKey)
    : record.response.toString();
}

export function storeResponse(
  context: TransactionContext,
  request: IdempotentRequest,
  response: string,
): void {
  const [familyId = null] = context.changedFamilyIds;
  const storedResponse = request.encryptionKey
    ? encryptText(response, request.encryptionKey)
    : Buffer.from(response);
  context.pipelineStatement(insertRecord, [
    request.keyHash,
    familyId,
    request.requestHash,
    storedResponse,
    context.nowIso,
  ]);
}
