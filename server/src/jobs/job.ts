import pMap from 'p-map';

import { FamilyNotFoundError } from '../context/familyState';
import { runFamilyTransaction } from '../context/transaction';
import type { BaseContext, FamilyWriteContext } from '../context/types';
import type { Runtime } from '../runtime';

/**
 * An idempotent sweep for work that is due. Every server process runs every job, possibly at the same
 * time, so a job must re-check what is due after it takes the family lock.
 */
export interface Job {
  name: string;
  run(context: BaseContext, runtime: Runtime): Promise<void>;
}

/** A family can be deleted between a job's query and its lock. */
function ignoreDeletedFamily(error: unknown): void {
  if (!(error instanceof FamilyNotFoundError)) throw error;
}

/** Runs `action` in one locked transaction per family. A failing family does not stop the others. */
export async function runForFamilies(
  runtime: Runtime,
  familyIds: Iterable<string>,
  action: (context: FamilyWriteContext) => Promise<void>,
): Promise<void> {
  await pMap(
    new Set(familyIds),
    (familyId) => runFamilyTransaction(runtime, familyId, action).catch(ignoreDeletedFamily),
    {
      // Leaves half of the pool for requests.
      concurrency: Math.ceil(runtime.settings.DATABASE_POOL_SIZE / 2),
      stopOnError: false,
    },
  );
}
