import type { Page } from '@kaurimi/core/api/fields';
import { PAGE_SIZE } from '@kaurimi/core/rules/limits';

/** The extra row shows whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Returns the exclusive upper bound of a page in descending order. */
export function parseCursor(cursor: string | undefined): number {
  return cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor);
}

export function buildPage<Row, Item>(
  rows: Row[],
  getCursor: (row: Row) => number | string,
  serializeRow: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map(serializeRow),
    nextCursor: lastRow && rows.length > PAGE_SIZE ? String(getCursor(lastRow)) : null,
  };
}

export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
