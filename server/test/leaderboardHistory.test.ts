import { describe, expect, test } from 'vitest';

import { earnCoins, giveCoins, submitCompletion, unlockPin } from '../../test/support/families';
import { createPremiumFamily, earnOnDates, setDate } from '../../test/support/leaderboard';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

/** Mia leads last week with 20 coins, and Leo's 50 coins from that week still wait for approval. */
async function createProvisionalWeek() {
  const fixture = await createPremiumFamily(server);
  await earnCoins(fixture.parent, fixture.mia, 20);
  const request = await submitCompletion(fixture.parent, fixture.leo, { reward: 50 });
  setDate(server, '2027-03-08');
  return { ...fixture, request };
}

async function getWinCount(member) {
  const { items } = await member.get('/leaderboard/wins');
  return items.find(({ memberId }) => memberId === member.id).winCount;
}

describe('past periods', () => {
  test('a week is provisional while its work waits for approval', async () => {
    const { mia } = await createProvisionalWeek();
    expect((await mia.get('/leaderboard/history')).items).toEqual([
      {
        startDate: '2027-03-01',
        endDate: '2027-03-07',
        winnerIds: [mia.id],
        winningCoins: 20,
        isProvisional: true,
      },
    ]);
  });

  test('a late approval changes the winner and settles the week', async () => {
    const { parent, leo, request } = await createProvisionalWeek();
    await parent.post(`/requests/${request.id}/approve`);
    expect((await leo.get('/leaderboard/history')).items).toMatchObject([
      { winnerIds: [leo.id], isProvisional: false },
    ]);
  });

  test('the running month is not listed', async () => {
    const { mia } = await createProvisionalWeek();
    expect(await mia.get('/leaderboard/history?period=month')).toEqual({ items: [], nextCursor: null });
  });

  test('pages reach back to the first week with work, with no gap', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await earnCoins(parent, mia, 20);
    setDate(server, '2027-06-07');
    const firstPage = await mia.get('/leaderboard/history');
    const secondPage = await mia.get(`/leaderboard/history?cursor=${firstPage.nextCursor}`);
    expect(firstPage.items.at(-1).startDate).toBe('2027-03-15');
    expect(secondPage).toMatchObject({
      items: [
        { startDate: '2027-03-08', winnerIds: [] },
        { startDate: '2027-03-01', winnerIds: [mia.id] },
      ],
      nextCursor: null,
    });
  });
});

describe('win counts', () => {
  test('a tie is a win for each member', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnOnDates(server, parent, [
      ['2027-03-01', mia, 20],
      ['2027-03-02', leo, 20],
      ['2027-03-08', mia, 5],
    ]);
    expect([await getWinCount(mia), await getWinCount(leo)]).toEqual([1, 1]);
  });

  test('a week counts once it ends, with no job run', async () => {
    const { parent, mia } = await createPremiumFamily(server);
    await earnCoins(parent, mia, 20);
    expect(await getWinCount(mia)).toBe(0);
    setDate(server, '2027-03-08');
    expect(await getWinCount(mia)).toBe(1);
  });

  test('a cached count follows a late approval and its undo', async () => {
    const { parent, leo, request } = await createProvisionalWeek();
    expect(await getWinCount(leo)).toBe(0);
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getWinCount(leo)).toBe(1);
    await parent.post(`/requests/${request.id}/undo`);
    expect(await getWinCount(leo)).toBe(0);
  });

  test('a cached count follows a change of who is on the board', async () => {
    const { parent, mia, leo, request } = await createProvisionalWeek();
    await parent.post(`/requests/${request.id}/approve`);
    expect(await getWinCount(mia)).toBe(0);
    await unlockPin(parent);
    await parent.patch('/leaderboard/settings', { members: [{ memberId: leo.id, isOnBoard: false }] });
    expect(await getWinCount(mia)).toBe(1);
  });
});

describe('the recap', () => {
  test('includes a member whose only work still waits for approval', async () => {
    const { mia, leo } = await createProvisionalWeek();
    expect(await mia.get('/leaderboard/recap?date=2027-03-01')).toMatchObject({
      isProvisional: true,
      highlights: [
        { memberId: mia.id, type: 'mostCoins', count: 20 },
        { memberId: leo.id, type: 'tasksDone', count: 1 },
      ],
    });
  });

  test('names the longest run of work days', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnOnDates(server, parent, [
      ['2027-03-01', mia, 90],
      ['2027-03-02', leo, 5],
      ['2027-03-03', leo, 5],
    ]);
    expect((await leo.get('/leaderboard/recap')).highlights[1]).toMatchObject({
      type: 'longestStreak',
      count: 2,
    });
  });

  test('counts deposits less withdrawals for the best saver', async () => {
    const { parent, mia, leo } = await createPremiumFamily(server);
    await earnCoins(parent, mia, 100);
    await earnCoins(parent, leo, 10);
    await giveCoins(parent, leo, 50);
    await leo.post('/savings/deposit', { coins: 40 });
    await leo.post('/savings/withdraw', { coins: 10 });
    expect((await leo.get('/leaderboard/recap')).highlights[1]).toMatchObject({
      type: 'bestSaver',
      count: 32,
    });
  });
});
