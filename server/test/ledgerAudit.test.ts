import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { createPopulatedFamily } from '../../test/support/populatedFamily';
import { setUpTestServer } from '../../test/support/testServer';
import { listLedgerViolations } from '../src/features/audit/ledgerChecks';

const server = setUpTestServer();
beforeAll(async () => {
  await createPopulatedFamily(server);
});

test('the audit accepts a consistent database', async () => {
  expect(await listLedgerViolations(server.runtime.poolAccess)).toEqual([]);
});

test.each([
  ['members', 'savings', 'member balances differ'],
  ['members', 'held', 'member holds differ'],
  ['goal_parts', 'coins', 'goal parts differ'],
  ['goals', 'saved', 'goal total differs'],
  ['requests', 'paid_coins', 'not paid exactly once'],
])('the audit reports one extra coin in %s.%s', async (table, column, expectedText) => {
  await server.query(`update ${table} set ${column} = ${column} + 1`);
  onTestFinished(() => server.query(`update ${table} set ${column} = ${column} - 1`));
  expect(await listLedgerViolations(server.runtime.poolAccess)).toContainEqual(
    expect.stringContaining(expectedText),
  );
});
