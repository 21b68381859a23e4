import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import type { Tables } from './tables';

/** A named prepared statement. Hot paths use these; everything else uses the query builder. */
export interface Statement<Row = never> {
  name: string;
  text: string;
  /** True when each result row is one JSON column named `row`. */
  hasJsonRows: boolean;
  /** Carries the row type. Never set at run time. */
  rowType?: Row;
}

export interface DatabaseAccess {
  db: Kysely<Tables>;
  runStatement<Row>(statement: Statement<Row>, values: unknown[]): Promise<Row[]>;
}

export function defineStatement<Row = never>(name: string, text: string): Statement<Row> {
  return { name, text, hasJsonRows: false };
}

/** For a select with many columns: pg parses one JSON value several times faster than the columns in it. */
export function defineWideSelect<Row>(name: string, selectText: string): Statement<Row> {
  return { name, text: `select to_json(result) as row from (${selectText}) as result`, hasJsonRows: true };
}

/**
 * Builds a select list that aliases snake_case columns to their camelCase keys. A key that ends in `At` is a
 * timestamp, and is formatted like `Date.toISOString` so that it reads the same inside JSON.
 */
export function buildSelectList<Row>(tableName: string, keys: readonly (keyof Row & string)[]): string {
  return keys
    .map((key) => {
      const column = `${tableName}.${key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`;
      const isoTimestamp = `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
      return `${key.endsWith('At') ? isoTimestamp : column} as "${key}"`;
    })
    .join(', ');
}

function createQueryBuilder(pool: PostgresPool): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

async function queryRows<Row>(
  queryable: pg.Pool | pg.PoolClient,
  { name, text, hasJsonRows }: Statement<Row>,
  values: unknown[],
): Promise<Row[]> {
  const { rows } = await queryable.query({ name, text }, values);
  return hasJsonRows ? rows.map(({ row }) => row) : rows;
}

/** Runs each query on any free connection, outside a transaction. */
export function createPoolAccess(pool: pg.Pool): DatabaseAccess {
  return {
    db: createQueryBuilder(pool),
    runStatement: (statement, values) => queryRows(pool, statement, values),
  };
}

/** Sends the statements of the current tick in one system call instead of one each. */
function corkUntilNextTick({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked > 0) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

const accessByClient = new WeakMap<pg.PoolClient, DatabaseAccess>();

/** Runs every query on `client`, pipelined. The caller keeps the duty to release it. */
export function getClientAccess(client: pg.PoolClient): DatabaseAccess {
  let access = accessByClient.get(client);
  if (!access) {
    const borrowedClient = { query: client.query.bind(client), release() {} } as PostgresPoolClient;
    access = {
      db: createQueryBuilder({ connect: async () => borrowedClient, end: async () => {} }),
      runStatement(statement, values) {
        corkUntilNextTick(client);
        return queryRows(client, statement, values);
      },
    };
    accessByClient.set(client, access);
  }
  return access;
}
