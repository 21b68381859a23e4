import { createFamily, giveCoins } from './families';

/** A family whose children Mia (`child`) and Leo (`sibling`) each have 100 spendable coins. */
export async function createFundedFamily(server, fields = {}) {
  const fixture = await createFamily(server, { childNames: ['Mia', 'Leo'], ...fields });
  for (const child of fixture.children) await giveCoins(fixture.parent, child, 100);
  return { ...fixture, sibling: fixture.children[1] };
}

export function createMarketItem(parent, fields = {}) {
  return parent.post('/market/items', { name: 'Ice cream', icon: 'iceCream', price: 30, ...fields });
}

export function buyMarketItem(buyer, item, body = {}) {
  return buyer.post(`/market/items/${item.id}/buy`, body);
}

/** Creates a bill that `payers` share equally. */
export function createBill(parent, payers, fields = {}) {
  return parent.post('/bills', {
    kind: 'rent',
    title: 'Room rent',
    total: 20,
    payers: payers.map(({ id }) => ({ memberId: id })),
    ...fields,
  });
}

/** Pays the period and amount that `bill` shows for `payer`, even if that copy of the bill is stale. */
export function payBill(payer, bill, overrides = {}) {
  const share = bill.shares.find(({ memberId }) => memberId === payer.id);
  return payer.post(`/bills/${bill.id}/pay`, {
    periodStart: share.unpaidPeriodStart,
    coins: share.amount,
    ...overrides,
  });
}

export function sendCoins(sender, recipient, coins, fields = {}) {
  return sender.post('/transfers', { recipientId: recipient.id, coins, ...fields });
}

export function listLedgerRows(server, member, kind) {
  return server.query(
    `select coins, bucket, note, counterparty_name as "counterpartyName" from transactions
     where member_id = $1 and kind = $2 order by id`,
    [member.id, kind],
  );
}

export async function listNotificationKeys(server, member) {
  const rows = await server.query('select message_key from notifications where member_id = $1', [member.id]);
  return rows.map((row) => row.message_key);
}
