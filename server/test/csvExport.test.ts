import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { createFamily, earnCoins } from '../../test/support/families';
import { buildNumberedEntries, postLedgerEntries } from '../../test/support/ledgerEntries';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function downloadRecords(client, query = '', headers = {}) {
  return parse(await client.get(`/transactions.csv?${query}`, undefined, headers), {
    bom: true,
    columns: true,
  });
}

async function exportEntry(entry, familyFields = {}) {
  const { family, parent } = await createFamily(server, { childNames: [], ...familyFields });
  await postLedgerEntries(server, family, parent, [{ coins: 100 }, { coins: 5, ...entry }]);
  return (await downloadRecords(parent))[0];
}

test('a Free family exports one row for each transaction', async () => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 50);
  expect(await downloadRecords(parent)).toMatchObject([
    { Member: 'Mia', Kind: 'Auto-save', Account: 'Savings', Coins: '10', Note: 'Feed the cat' },
    { Member: 'Mia', Kind: 'Reward', Account: 'To spend', Coins: '40', Description: 'Task reward' },
  ]);
});

test('an empty history exports a byte order mark and the header', async () => {
  const { parent } = await createFamily(server, { childNames: [] });
  const { body, headers } = await parent.request('GET', '/transactions.csv');
  expect(body.toString()).toBe('\ufeffDate,Member,Kind,Account,Coins,Description,Note\r\n');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
});

test("the date is in the family's time zone", async () => {
  server.clock.setTime('2027-03-01T20:00:00Z');
  const record = await exportEntry({}, { timeZone: 'Asia/Kolkata' });
  expect(record.Date).toMatch(/^2027-03-02 01:3\d$/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the note %s is escaped as text', async (note) => {
  expect((await exportEntry({ note })).Note).toBe(`'${note}`);
});

test('a member name that looks like a formula is escaped as text', async () => {
  expect((await exportEntry({}, { parentName: '=Ada' })).Member).toBe("'=Ada");
});

test('negative coins stay a number', async () => {
  expect((await exportEntry({ coins: -50 })).Coins).toBe('-50');
});

test('delimiters, quotes, line breaks and all scripts survive in a note', async () => {
  const note = 'Zoé, "आरव";\nমিতা\r🎁';
  expect((await exportEntry({ note })).Note).toBe(note);
});

test.each([
  ['fr', { Pièces: '40', Description: 'Récompense de tâche' }],
  ['hi', { सिक्के: '40', विवरण: 'काम का इनाम' }],
  ['bn', { সদস্য: 'Mia', বিবরণ: 'কাজের পুরস্কার' }],
])('the header and lines follow language=%s', async (language, expected) => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 50);
  expect(await downloadRecords(parent, 'kind=reward', { 'accept-language': language })).toMatchObject([
    expected,
  ]);
});

test('an earner exports only their own rows', async () => {
  const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
  for (const child of children) await earnCoins(parent, child, 50);
  expect(await downloadRecords(children[1])).toMatchObject([{ Member: 'Leo' }, { Member: 'Leo' }]);
});

test("an earner is refused another member's export", async () => {
  const { parent, child } = await createFamily(server);
  await expect(downloadRecords(child, `memberId=${parent.id}`)).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([2000, 2001])('an export of %i rows has each row once across batches', async (rowCount) => {
  const { family, parent } = await createFamily(server, { childNames: [] });
  const entries = buildNumberedEntries(rowCount);
  await postLedgerEntries(server, family, parent, entries);
  const records = await downloadRecords(parent);
  expect(records.map((record) => ({ coins: Number(record.Coins) }))).toEqual(entries.toReversed());
});

test('a client that stops reading holds no database connection', async () => {
  const { family, parent } = await createFamily(server, { childNames: [] });
  // About 17 MB, which exceeds the socket buffers.
  await postLedgerEntries(server, family, parent, buildNumberedEntries(20_000, { note: 'আ'.repeat(280) }));
  const response = await fetch(`${server.url}/transactions.csv`, {
    headers: { authorization: `Bearer ${parent.token}` },
  });
  const { pool } = server.runtime;
  await expect.poll(() => pool.totalCount - pool.idleCount, { timeout: 20_000 }).toBe(0);
  await response.body.cancel();
});
