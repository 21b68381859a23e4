import { beforeAll, expect, test } from 'vitest';

import { createFamily, earnCoins } from '../../test/support/families';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

beforeAll(async () => {
  const { parent, child } = await createFamily(server);
  await earnCoins(parent, child, 50);
});

test.each(['update transactions set coins = 1', 'delete from transactions', 'truncate transactions'])(
  'the database rejects "%s"',
  async (statement) => {
    await expect(server.query(statement)).rejects.toThrow(/append-only/);
  },
);

test.each(['spendable', 'held', 'savings', 'goal_balance'])(
  'the database rejects a negative %s',
  async (column) => {
    await expect(server.query(`update members set ${column} = -1`)).rejects.toThrow(/check constraint/);
  },
);

test('the database rejects a second payment for one decision', async () => {
  const columns =
    'family_id, member_id, kind, bucket, coins, note, cause_type, cause_id, cause_key, is_reversal, entry_index, created_at';
  await expect(
    server.query(`insert into transactions (${columns}) select ${columns} from transactions`),
  ).rejects.toThrow(/one_posting_per_cause/);
});
