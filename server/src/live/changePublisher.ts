import type pg from 'pg';
import type { Logger } from 'pino';

export const CHANGE_CHANNEL = 'family_changed';
const BATCH_DELAY_MS = 20;

/** Announces committed changes to every server process. NOTIFY inside each commit would serialize commits. */
export class ChangePublisher {
  private readonly pendingFamilyIds = new Set<string>();
  private flushTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Logger,
  ) {}

  publish(familyIds: Iterable<string>): void {
    for (const familyId of familyIds) this.pendingFamilyIds.add(familyId);
    this.flushTimer ??= setTimeout(() => void this.flush(), BATCH_DELAY_MS);
  }

  async flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const familyIds = [...this.pendingFamilyIds];
    this.pendingFamilyIds.clear();
    if (familyIds.length === 0) return;
    try {
      await this.pool.query('select count(pg_notify($1, id)) from unnest($2::text[]) as id', [
        CHANGE_CHANNEL,
        familyIds,
      ]);
    } catch (error) {
      this.log.warn({ err: error, familyCount: familyIds.length }, 'NOTIFY failed');
    }
  }
}
