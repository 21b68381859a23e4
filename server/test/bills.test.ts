import { MAX_BILL_COUNT } from '@kaurimi/core/api/bills';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import { beforeEach, describe, expect, test } from 'vitest';

import { createFamily, getViewer } from '../../test/support/families';
import { removeMember } from '../../test/support/members';
import { setUpTestServer } from '../../test/support/testServer';
import {
  createBill,
  createFundedFamily,
  listLedgerRows,
  listNotificationKeys,
  payBill,
} from '../../test/support/spending';

const server = setUpTestServer();
let family, parent, child, sibling;
beforeEach(async () => {
  ({ family, parent, child, sibling } = await createFundedFamily(server, { timeZone: 'Asia/Kolkata' }));
});

async function listBills(member = parent) {
  return (await member.get('/bills')).items;
}

async function getShare(payer) {
  const [bill] = await listBills();
  return bill.shares.find(({ memberId }) => memberId === payer.id);
}

function updateBill(bill, payers, changes = {}) {
  return parent.put(`/bills/${bill.id}`, {
    title: bill.title,
    total: bill.total,
    payers: payers.map(({ id }) => ({ memberId: id })),
    ...changes,
  });
}

describe('creating a bill', () => {
  test('splits 100 among 3 payers into 34, 33 and 33', async () => {
    const bill = await createBill(parent, [child, sibling, parent], { kind: 'meal_split', total: 100 });
    expect(bill.shares).toMatchObject([
      { memberId: child.id, amount: 34, paid: false },
      { memberId: sibling.id, amount: 33, paid: false },
      { memberId: parent.id, amount: 33, paid: false },
    ]);
  });

  test('splits 90 at weights 70 and 30 into 63 and 27', async () => {
    const payers = [
      { memberId: child.id, weight: 70 },
      { memberId: sibling.id, weight: 30 },
    ];
    const bill = await parent.post('/bills', { kind: 'phone', title: 'Phone plan', total: 90, payers });
    expect(bill.shares).toMatchObject([{ amount: 63 }, { amount: 27 }]);
  });

  test('notifies its payers', async () => {
    await createBill(parent, [child]);
    expect(await listNotificationKeys(server, child)).toContain('bills.notifications.shareAssigned');
  });

  test('does not show it to a child who is not a payer', async () => {
    await createBill(parent, [child]);
    expect(await listBills(child)).toHaveLength(1);
    expect(await listBills(sibling)).toEqual([]);
  });

  test('is refused for a child', async () => {
    await expect(createBill(child, [sibling])).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is refused with no payer', async () => {
    await expect(createBill(parent, [])).rejects.toThrow('payers: Choose at least 1.');
  });

  test('is refused with a duplicate payer', async () => {
    await expect(createBill(parent, [child, child])).rejects.toThrow('Each payer can be listed only once.');
  });

  test('is refused when a share would be 0 coins', async () => {
    await expect(createBill(parent, [child, sibling], { total: 1 })).rejects.toThrow('Leo would pay 0 coins');
    expect(await listBills()).toEqual([]);
  });

  test('is refused with a payer from another family', async () => {
    const { parent: otherParent } = await createFamily(server, { childNames: [] });
    await expect(createBill(otherParent, [child])).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused when the family has the maximum number of bills', async () => {
    await server.query(
      `insert into bills (id, family_id, kind, title, total, recurrence, start_date)
       select gen_random_uuid(), $1, 'rent', 'Rent', 1, 'none', '2027-03-01' from generate_series(1, $2::integer)`,
      [family.id, MAX_BILL_COUNT],
    );
    await expect(createBill(parent, [child])).rejects.toMatchObject({ code: 'limit_reached' });
  });
});

describe('paying', () => {
  test('debits spendable with one bill row', async () => {
    await payBill(child, await createBill(parent, [child], { total: 20 }));
    expect(await getViewer(child)).toMatchObject({ spendable: 80 });
    expect(await listLedgerRows(server, child, 'bill')).toMatchObject([{ coins: -20, note: 'Room rent' }]);
  });

  test("marks only the payer's own share as paid", async () => {
    const bill = await payBill(child, await createBill(parent, [child, sibling], { total: 20 }));
    expect(bill.shares).toMatchObject([
      { paid: true, owedCoins: 0 },
      { paid: false, owedCoins: 10 },
    ]);
  });

  test('without enough coins is refused and leaves the share unpaid', async () => {
    const bill = await createBill(parent, [child], { total: 101 });
    await expect(payBill(child, bill)).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await listBills()).toEqual([bill]);
  });

  test('a one-time bill twice is refused', async () => {
    const bill = await createBill(parent, [child]);
    await payBill(child, bill);
    await expect(payBill(child, bill)).rejects.toMatchObject({ code: 'already_paid' });
  });

  test('is refused for a member with no share', async () => {
    const bill = await createBill(parent, [child], { total: 20 });
    const call = sibling.post(`/bills/${bill.id}/pay`, { periodStart: bill.startDate, coins: 20 });
    await expect(call).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is refused when the share changed after the payer saw it', async () => {
    const staleBill = await createBill(parent, [child], { total: 20 });
    await updateBill(staleBill, [child], { total: 50 });
    await expect(payBill(child, staleBill)).rejects.toMatchObject({ code: 'share_changed' });
  });
});

describe('a weekly bill of 20 coins created on 1 March', () => {
  let bill;
  beforeEach(async () => {
    bill = await createBill(parent, [child], { total: 20, recurrence: 'weekly' });
  });

  test("is owed again at the family's midnight on 8 March, with no job run", async () => {
    await payBill(child, bill);
    server.clock.setTime('2027-03-07T23:50:00+05:30');
    expect(await getShare(child)).toMatchObject({ paid: true });
    server.clock.setTime('2027-03-08T00:00:00+05:30');
    expect(await getShare(child)).toMatchObject({ paid: false, unpaidPeriodStart: '2027-03-08' });
  });

  test('keeps missed periods owed', async () => {
    server.clock.advanceBy(14 * DAY_MS);
    expect(await getShare(child)).toMatchObject({ owedCoins: 60, unpaidPeriodStart: '2027-03-01' });
  });

  test('applies a payment that syncs a week late to the period that it names', async () => {
    server.clock.advanceBy(7 * DAY_MS);
    await payBill(child, bill, { periodStart: '2027-03-01' });
    expect(await getShare(child)).toMatchObject({ owedCoins: 20, unpaidPeriodStart: '2027-03-08' });
  });

  test('does not apply a repeated payment to the next unpaid period', async () => {
    server.clock.advanceBy(7 * DAY_MS);
    await payBill(child, bill);
    await expect(payBill(child, bill)).rejects.toMatchObject({ code: 'already_paid' });
    expect(await getViewer(child)).toMatchObject({ spendable: 80 });
  });

  test('refuses a payment for a period that has not started', async () => {
    await payBill(child, bill);
    const call = payBill(child, bill, { periodStart: '2027-03-08' });
    await expect(call).rejects.toMatchObject({ code: 'period_not_due' });
  });

  test('refuses a payment that skips an unpaid period', async () => {
    server.clock.advanceBy(7 * DAY_MS);
    const call = payBill(child, bill, { periodStart: '2027-03-08' });
    await expect(call).rejects.toMatchObject({ code: 'period_not_due' });
  });

  test('applies a new total to every unpaid period', async () => {
    server.clock.advanceBy(7 * DAY_MS);
    await updateBill(bill, [child], { total: 15 });
    expect(await getShare(child)).toMatchObject({ amount: 15, owedCoins: 30 });
  });

  test('charges a payer added later from the current period only', async () => {
    server.clock.advanceBy(14 * DAY_MS);
    await updateBill(bill, [child, sibling]);
    expect(await getShare(sibling)).toMatchObject({ owedCoins: 10, unpaidPeriodStart: '2027-03-15' });
  });

  test('does not reopen a paid period for a payer who is removed and added again', async () => {
    await payBill(child, bill);
    await updateBill(bill, [sibling]);
    await updateBill(bill, [child]);
    expect(await getShare(child)).toMatchObject({ paid: true });
  });

  test('does not charge a payer who is added again for the periods in between', async () => {
    await updateBill(bill, [sibling]);
    server.clock.advanceBy(14 * DAY_MS);
    await updateBill(bill, [child]);
    expect(await getShare(child)).toMatchObject({ owedCoins: 20 });
  });
});

describe('a one-time bill with one of two shares paid', () => {
  let bill;
  beforeEach(async () => {
    bill = await payBill(child, await createBill(parent, [child, sibling]));
  });

  test('refuses a new total', async () => {
    const call = updateBill(bill, [child, sibling], { total: 50 });
    await expect(call).rejects.toMatchObject({ code: 'shares_frozen' });
  });

  test('accepts a new title', async () => {
    expect(await updateBill(bill, [child, sibling], { title: 'Pizza' })).toEqual({ ...bill, title: 'Pizza' });
  });

  test('stays listed while a share is unpaid', async () => {
    server.clock.advanceBy(30 * DAY_MS);
    expect(await listBills()).toHaveLength(1);
  });

  test('is listed for 7 days after its last payment', async () => {
    await payBill(sibling, bill);
    server.clock.advanceBy(6 * DAY_MS);
    expect(await listBills()).toHaveLength(1);
    server.clock.advanceBy(DAY_MS);
    expect(await listBills()).toEqual([]);
  });
});

test("removing a member drops their share and leaves the other's amount unchanged", async () => {
  await createBill(parent, [child, sibling], { total: 20 });
  await parent.delete(`/members/${sibling.id}`);
  expect(await listBills()).toMatchObject([{ shares: [{ memberId: child.id, amount: 10 }] }]);
});

test('removing the only payer deletes the bill', async () => {
  await createBill(parent, [child], { recurrence: 'weekly' });
  await removeMember(parent, child);
  expect(await listBills()).toEqual([]);
});

test('removing the last member who owes a one-time bill settles it', async () => {
  await payBill(child, await createBill(parent, [child, sibling]));
  await removeMember(parent, sibling);
  server.clock.advanceBy(8 * DAY_MS);
  expect(await listBills()).toEqual([]);
});

describe('a holiday fund', () => {
  test('collects the payments of every payer and period', async () => {
    const bill = await createBill(parent, [child, sibling], { kind: 'holiday_fund', recurrence: 'daily' });
    server.clock.advanceBy(DAY_MS);
    await payBill(sibling, bill);
    await payBill(child, bill);
    expect(await payBill(child, bill, { periodStart: '2027-03-02' })).toMatchObject({ collectedCoins: 30 });
  });

  test('stays listed after it is fully paid', async () => {
    await payBill(child, await createBill(parent, [child], { kind: 'holiday_fund', total: 20 }));
    server.clock.advanceBy(30 * DAY_MS);
    expect(await listBills(child)).toMatchObject([{ collectedCoins: 20 }]);
  });
});

describe('deleting a bill', () => {
  test('removes it from the list and refunds nothing', async () => {
    const bill = await payBill(child, await createBill(parent, [child], { total: 20 }));
    await parent.delete(`/bills/${bill.id}`);
    expect(await listBills()).toEqual([]);
    expect(await getViewer(child)).toMatchObject({ spendable: 80 });
  });

  test('refuses a payment that arrives afterwards', async () => {
    const bill = await createBill(parent, [child]);
    await parent.delete(`/bills/${bill.id}`);
    await expect(payBill(child, bill)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('does not free its id', async () => {
    const { id } = await createBill(parent, [child]);
    await parent.delete(`/bills/${id}`);
    await expect(createBill(parent, [child], { id })).rejects.toMatchObject({ code: 'already_exists' });
  });

  test("is refused for another family's parent", async () => {
    const bill = await createBill(parent, [child]);
    const { parent: otherParent } = await createFamily(server, { childNames: [] });
    await expect(otherParent.delete(`/bills/${bill.id}`)).rejects.toMatchObject({ code: 'not_found' });
  });
});
