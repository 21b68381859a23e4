import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import pLimit, { type LimitFunction } from 'p-limit';

const MAX_QUEUED_WRITES = 100;

/** Serializes each family's writes outside the pool, so a stalled family occupies one connection at most. */
export class FamilyQueue {
  private readonly queuesByFamilyId = new Map<string, { limit: LimitFunction; writeCount: number }>();

  async run<Result>(familyId: string, write: () => Promise<Result>): Promise<Result> {
    const queue = this.queuesByFamilyId.get(familyId) ?? { limit: pLimit(1), writeCount: 0 };
    if (queue.writeCount > MAX_QUEUED_WRITES) throw new RefusalError(refusals.familyBusy);
    this.queuesByFamilyId.set(familyId, queue);
    queue.writeCount += 1;
    try {
      return await queue.limit(write);
    } finally {
      queue.writeCount -= 1;
      if (queue.writeCount === 0) this.queuesByFamilyId.delete(familyId);
    }
  }
}
