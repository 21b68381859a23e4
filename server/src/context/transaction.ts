import { RefusalError } from '@kaurimi/core/api/refusals';

import { type DatabaseAccess, defineStatement, getClientAccess } from '../db/connection';
import type { Runtime } from '../runtime';
import { lockFamilyState } from './familyState';
import type { BaseContext, FamilyWriteContext, TransactionContext } from './types';

const beginTransaction = defineStatement('begin', 'begin');
const commitTransaction = defineStatement('commit', 'commit');

/** A refusal that commits instead of rolling back, so that a failure counter persists. */
export class FailedAttemptError extends RefusalError {}

export function createContext(runtime: Runtime, access: DatabaseAccess = runtime.poolAccess): BaseContext {
  const { services, settings, log } = runtime;
  const now = services.clock.now();
  return {
    db: access.db,
    runStatement: access.runStatement,
    services,
    settings,
    log,
    now,
    nowIso: now.toISOString(),
  };
}

export async function runTransaction<Result>(
  runtime: Runtime,
  action: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const client = await runtime.pool.connect();
  const access = getClientAccess(client);
  const pipelinedResults: Promise<unknown>[] = [];
  const context: TransactionContext = {
    ...createContext(runtime, access),
    changedFamilyIds: new Set(),
    pipelineStatement(statement, values) {
      const result = access.runStatement(statement, values);
      // commit() rethrows the failure; this handler only prevents an unhandledRejection before then.
      result.catch(() => {});
      pipelinedResults.push(result);
    },
  };

  async function commit(): Promise<void> {
    context.pipelineStatement(commitTransaction, []);
    await Promise.all(pipelinedResults);
  }

  let connectionError: Error | undefined;
  try {
    context.pipelineStatement(beginTransaction, []);
    const result = await action(context);
    await commit();
    runtime.changePublisher.publish(context.changedFamilyIds);
    return result;
  } catch (error) {
    if (error instanceof FailedAttemptError) await commit();
    else await client.query('rollback').catch((rollbackError: Error) => (connectionError = rollbackError));
    throw error;
  } finally {
    client.release(connectionError);
  }
}

/** Runs `action` in a transaction that holds the family's lock. For work outside a write route. */
export function runFamilyTransaction<Result>(
  runtime: Runtime,
  familyId: string,
  action: (context: FamilyWriteContext) => Promise<Result>,
): Promise<Result> {
  return runtime.familyQueue.run(familyId, () =>
    runTransaction(runtime, async (context) =>
      action({ ...context, ...(await lockFamilyState(context, familyId)) }),
    ),
  );
}
