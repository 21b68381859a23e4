import { RefusalError } from '@kaurimi/core/api/refusals';

import { defineStatement } from '../db/connection';
import type { FamilyWriteContext } from './types';

const createSavepoint = defineStatement('create_savepoint', 'savepoint action');
const releaseSavepoint = defineStatement('release_savepoint', 'release savepoint action');
const rollBackToSavepoint = defineStatement('roll_back_to_savepoint', 'rollback to savepoint action');

/** If `action` throws a RefusalError, undoes its writes and its changes to `context`, then rethrows. */
export async function runWithSavepoint<Result>(
  context: FamilyWriteContext,
  action: () => Promise<Result>,
): Promise<Result> {
  const snapshots = [context.family, ...context.allMembers].map((row) => ({ row, values: { ...row } }));
  context.pipelineStatement(createSavepoint, []);
  try {
    const result = await action();
    context.pipelineStatement(releaseSavepoint, []);
    return result;
  } catch (error) {
    if (error instanceof RefusalError) {
      context.pipelineStatement(rollBackToSavepoint, []);
      context.pipelineStatement(releaseSavepoint, []);
      for (const { row, values } of snapshots) Object.assign(row, values);
    }
    throw error;
  }
}
