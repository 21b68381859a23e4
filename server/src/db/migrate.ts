import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';

import { StartupError } from '../startup';
import { migrations } from './migrations/index';
import './pool';

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

/** Safe to call from several processes at once: Kysely serializes migrators on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await assertDatabaseReachable(databaseUrl);
  // A separate pool, because the request pool's lock_timeout would abort the wait for that lock.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (error) throw error;
}
