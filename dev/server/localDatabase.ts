import { assertDatabaseReachable } from '@kaurimi/server/db/migrate';
import { StartupError } from '@kaurimi/server/startup';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';

/** Development and tests connect here only to create and drop databases of their own. */
export const MAINTENANCE_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

async function runMaintenanceQuery(text: string): Promise<void> {
  await assertDatabaseReachable(MAINTENANCE_DATABASE_URL);
  const client = new pg.Client(MAINTENANCE_DATABASE_URL);
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  try {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    if (error.code !== DUPLICATE_DATABASE) {
      throw new StartupError(
        `Cannot create database ${databaseName} (${error.message}). Check the role in DATABASE_URL.`,
      );
    }
  }
  return MAINTENANCE_DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
