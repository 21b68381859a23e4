import { expect, test } from 'vitest';

import { createFamily, earnCoins, giveCoins } from '../../test/support/families';
import { buildNumberedEntries, postLedgerEntries } from '../../test/support/ledgerEntries';
import { removeMember } from '../../test/support/members';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function listCoins(client, query = '') {
  const { items } = await client.get(`/transactions?${query}`);
  return items.map(({ coins }) => coins);
}

async function createSiblingHistory() {
  const { parent, children } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
  const [mia, leo] = children;
  await earnCoins(parent, mia, 50);
  await earnCoins(parent, leo, 100);
  return { parent, mia, leo };
}

test('a parent gets the whole family, newest first', async () => {
  const { parent } = await createSiblingHistory();
  expect((await parent.get('/transactions')).items).toMatchObject([
    { memberName: 'Leo', kind: 'autosave', bucket: 'savings', coins: 20 },
    { memberName: 'Leo', kind: 'reward', bucket: 'spendable', coins: 80 },
    { memberName: 'Mia', kind: 'autosave', bucket: 'savings', coins: 10 },
    { memberName: 'Mia', kind: 'reward', bucket: 'spendable', coins: 40 },
  ]);
});

test('an earner gets only their own rows', async () => {
  const { mia } = await createSiblingHistory();
  expect(await listCoins(mia)).toEqual([10, 40]);
  expect(await listCoins(mia, 'kind=reward')).toEqual([40]);
});

test("an earner is refused a sibling's rows", async () => {
  const { mia, leo } = await createSiblingHistory();
  await expect(listCoins(mia, `memberId=${leo.id}`)).rejects.toMatchObject({ code: 'forbidden' });
});

test("another family's member is not found", async () => {
  const { child } = await createFamily(server);
  const { parent: foreignMember } = await createFamily(server, { childNames: [] });
  await expect(listCoins(foreignMember, `memberId=${child.id}`)).rejects.toMatchObject({ code: 'not_found' });
});

test('the member and kind filters apply alone and together', async () => {
  const { parent, mia } = await createSiblingHistory();
  expect(await listCoins(parent, `memberId=${mia.id}`)).toEqual([10, 40]);
  expect(await listCoins(parent, 'kind=reward')).toEqual([80, 40]);
  expect(await listCoins(parent, `memberId=${mia.id}&kind=autosave`)).toEqual([10]);
});

test("the date filter is inclusive and uses the family's time zone", async () => {
  const { family, parent, child } = await createFamily(server, { timeZone: 'Asia/Kolkata' });
  const localTimes = ['2027-03-01T23:59', '2027-03-02T00:00', '2027-03-02T23:59', '2027-03-03T00:00'];
  for (const [index, localTime] of localTimes.entries()) {
    server.clock.setTime(`${localTime}:00+05:30`);
    await postLedgerEntries(server, family, child, [{ coins: index + 1 }]);
  }
  expect(await listCoins(parent, 'from=2027-03-02&to=2027-03-02')).toEqual([3, 2]);
});

test.each(['', 'kind=adjustment', 'to=2027-03-01'])(
  'paging with filter "%s" returns each row once while new rows arrive',
  async (query) => {
    const { family, parent, child } = await createFamily(server);
    const entries = buildNumberedEntries(150);
    await postLedgerEntries(server, family, child, entries);
    const firstPage = await parent.get(`/transactions?${query}`);
    await giveCoins(parent, child, 999);
    const lastPage = await parent.get(`/transactions?${query}&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...lastPage.items]).toMatchObject(entries.toReversed());
    expect(lastPage.nextCursor).toBeNull();
  },
);

test("a removed member's rows keep their name", async () => {
  const { parent, leo } = await createSiblingHistory();
  await removeMember(parent, leo);
  const { items } = await parent.get('/transactions?kind=reward');
  expect(items.map(({ memberName }) => memberName)).toEqual(['Leo', 'Mia']);
});

test('a parent can filter by a removed member', async () => {
  const { parent, leo } = await createSiblingHistory();
  await removeMember(parent, leo);
  expect(await listCoins(parent, `memberId=${leo.id}`)).toEqual([20, 80]);
});

test.each(['cursor=12', 'kind=lottery', 'from=2027-02-30'])('%s is invalid input', async (query) => {
  const { parent } = await createFamily(server, { childNames: [] });
  await expect(listCoins(parent, query)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('the extreme valid cursor and dates are accepted', async () => {
  const { mia } = await createSiblingHistory();
  const query = 'cursor=9999999999999-999999999999999&from=1900-01-01&to=2200-12-31';
  expect(await listCoins(mia, query)).toEqual([10, 40]);
});
