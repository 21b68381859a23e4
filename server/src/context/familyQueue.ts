import { RefusalError, refusals } from '@kaurimi/core/api/refusals';

const MAX_WAITING_WRITES = 100;

/** Serializes each family's writes outside the pool, so a stalled family occupies one connection at most. */
export class FamilyQueue {
  /** Has an entry while one of the family's writes runs. Each callback resumes a waiting write. */
  private readonly waitersByFamilyId = new Map<string, (() => void)[]>();

  async run<Result>(familyId: string, write: () => Promise<Result>): Promise<Result> {
    const waiters = this.waitersByFamilyId.get(familyId);
    if (!waiters) this.waitersByFamilyId.set(familyId, []);
    else if (waiters.length < MAX_WAITING_WRITES) await new Promise<void>((resume) => waiters.push(resume));
    else throw new RefusalError(refusals.familyBusy);

    try {
      return await write();
    } finally {
      const resumeNextWrite = this.waitersByFamilyId.get(familyId)?.shift();
      if (resumeNextWrite) resumeNextWrite();
      else this.waitersByFamilyId.delete(familyId);
    }
  }
}
