import { Readable } from 'node:stream';

import type { TransactionFilter } from '@kaurimi/core/api/transactions';
import type { MessageKey, Translate } from '@kaurimi/core/i18n/options';
import { getTranslator } from '@kaurimi/core/i18n/translator';
import { describeTransaction } from '@kaurimi/core/rules/describeTransaction';
import { getLocalDateTime } from '@kaurimi/core/rules/timeZone';
import { type Options, stringify } from 'csv-stringify/sync';

import { getMemberName } from '../../context/guards';
import type { MemberContext } from '../../context/types';
import type { TransactionRow } from '../../db/tables';
import { listTransactions, type TransactionKey } from './queries';

// Small enough for a batch to be collected by the young-generation GC, which keeps the heap from growing.
const BATCH_SIZE = 250;
const COLUMNS = ['date', 'member', 'kind', 'bucket', 'coins', 'description', 'note'] as const;
const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Spreadsheets in some locales also split on semicolons and tabs.
  quoted_match: /[\r\n;\t]/,
  escape_formulas: true,
};

/** Caches messages without parameters, whose lookup would otherwise dominate the time of an export. */
function memoizeTranslator(t: Translate): Translate {
  const messages = new Map<MessageKey, string>();
  return (key, params) => {
    if (params) return t(key, params);
    const message = messages.get(key) ?? t(key);
    messages.set(key, message);
    return message;
  };
}

function buildRecord(context: MemberContext, row: TransactionRow, t: Translate) {
  const { date, time } = getLocalDateTime(row.createdAt, context.family.timeZone);
  return {
    date: `${date} ${time}`,
    member: getMemberName(context, row.memberId),
    kind: t(`history.kinds.${row.kind}`),
    bucket: t(`common.bucket.${row.bucket}`),
    coins: row.coins,
    description: describeTransaction(row, t),
    note: row.note,
  };
}

async function* generateCsvChunks(context: MemberContext, filter: TransactionFilter): AsyncGenerator<string> {
  const t = memoizeTranslator(getTranslator(context.language));
  const columns = COLUMNS.map((key) => ({ key, header: t(`history.csv.${key}`) }));
  let cursor: TransactionKey | undefined;
  do {
    const isFirstBatch = cursor === undefined;
    const rows = await listTransactions(context, filter, { cursor, limit: BATCH_SIZE });
    const records = rows.map((row) => buildRecord(context, row, t));
    yield stringify(records, { ...CSV_OPTIONS, columns, header: isFirstBatch, bom: isFirstBatch });
    cursor = rows.length === BATCH_SIZE ? rows.at(-1) : undefined;
  } while (cursor);
}

/** Each batch is a separate pool query that runs on demand, so a slow client holds no database connection. */
export function createCsvStream(context: MemberContext, filter: TransactionFilter): Readable {
  return Readable.from(generateCsvChunks(context, filter), { objectMode: false });
}
