import { userInfo } from 'node:os';

import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 5_000;
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 30_000;

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

const types = new pg.TypeOverrides();
// Balances are capped at 10^12, far below Number.MAX_SAFE_INTEGER.
types.setTypeParser(builtins.INT8, Number);
// sum(bigint) returns numeric. No column has that type.
types.setTypeParser(builtins.NUMERIC, Number);
// The default parser would interpret a date in the process's time zone.
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

// Like psql, default to the operating system's user name. pg reads only $USER, which may be unset.
pg.defaults.user ??= userInfo().username;

export function createPool(databaseUrl: string, poolSize: number, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'kaurimi',
    max: poolSize,
    types,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', onError);
  // The pool's handler covers idle clients only; an unhandled error on a checked-out client exits Node.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
