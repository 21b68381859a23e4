import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import type { Tables } from './tables';

/** A named prepared statement. Hot paths use these; everything else uses the query builder. */
export interface Statement<Row = never> {
  name: string;
  text: string;
  /** Carries the row type. Never set at run time. */
  rowType?: Row;
}

export interface DatabaseAccess {
  db: Kysely<Tables>;
  runStatement<Row>(statement: Statement<Row>, values: unknown[]): Promise<Row[]>;
}

export function defineStatement<Row = never>(name: string, text: string): Statement<Row> {
  return { name, text };
}

/** Builds a select list that aliases snake_case columns to their camelCase keys. */
export function buildSelectList<Row>(tableName: string, keys: readonly (keyof Row & string)[]): string {
  return keys
    .map((key) => `${tableName}.${key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)} as "${key}"`)
    .join(', ');
}

function createDatabaseAccess(queryable: pg.Pool | pg.PoolClient, pool: PostgresPool): DatabaseAccess {
  return {
    db: new Kysely<Tables>({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    }),
    async runStatement({ name, text }, values) {
      return (await queryable.query({ name, text, values })).rows;
    },
  };
}

/** Runs each query on any free connection, outside a transaction. */
export function createPoolAccess(pool: pg.Pool): DatabaseAccess {
  return createDatabaseAccess(pool, pool);
}

const accessByClient = new WeakMap<pg.PoolClient, DatabaseAccess>();

/** Runs every query on `client`. The caller keeps the duty to release it. */
export function getClientAccess(client: pg.PoolClient): DatabaseAccess {
  let access = accessByClient.get(client);
  if (!access) {
    const borrowedClient = { query: client.query.bind(client), release() {} } as PostgresPoolClient;
    access = createDatabaseAccess(client, { connect: async () => borrowedClient, end: async () => {} });
    accessByClient.set(client, access);
  }
  return access;
}
