import { refusals } from '@kaurimi/core/api/refusals';
import { requestEndpoints } from '@kaurimi/core/api/requests';
import { transactionEndpoints } from '@kaurimi/core/api/transactions';
import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, buildTransaction } from './support/records';
import { pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
});

function buildEntry(fields = {}) {
  return buildTransaction({ memberId: backend.child.id, memberName: 'Mia', ...fields });
}

function renderHistory(member, entries) {
  backend.handle(transactionEndpoints.list, ({ query }) =>
    buildPage(
      entries
        .filter(({ kind }) => !query.kind || kind === query.kind)
        .filter(({ memberId }) => !query.memberId || memberId === query.memberId),
    ),
  );
  return renderApp(backend, member, { path: 'history' });
}

test("rows are grouped by the day in the family's time zone", async () => {
  backend.state.family.timeZone = 'Asia/Kolkata';
  await renderHistory(backend.parent, [
    buildEntry({ createdAt: '2027-03-01T19:00:00.000Z' }),
    buildEntry(),
    buildEntry(),
  ]);
  const headings = await screen.findAllByRole('heading', { name: /2027/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['March 2, 2027', 'March 1, 2027']);
});

test('the kind filter hides other kinds', async () => {
  const gift = buildEntry({ kind: 'gift', causeType: 'gift', counterpartyName: 'Grandma', note: '' });
  await renderHistory(backend.child, [buildEntry(), gift]);
  await pressControl('All kinds');
  await pressControl('Gift', 'radio');
  expect(await screen.findByText('Gift from Grandma')).toBeOnTheScreen();
  expect(screen.queryByText('Feed the cat')).toBeNull();
});

test('a parent who selects a member without rows sees the empty state', async () => {
  await renderHistory(backend.parent, [buildEntry()]);
  await pressControl('Ada', 'radio');
  expect(await screen.findByText('No coins have moved yet')).toBeOnTheScreen();
});

test('an earner has no member filter', async () => {
  await renderHistory(backend.child, [buildEntry()]);
  await screen.findByText('Task reward');
  expect(screen.queryByRole('radio', { name: 'Everyone' })).toBeNull();
});

test('a task reward opens its receipt', async () => {
  const entry = buildEntry();
  backend.refuse(requestEndpoints.getReceipt, refusals.notFound);
  await renderHistory(backend.child, [entry]);
  await pressControl(/Feed the cat, Task reward/);
  await waitFor(() =>
    expect(backend.listCalls(requestEndpoints.getReceipt)[0]?.params).toEqual({ id: entry.causeId }),
  );
});

test('Show older appends the next page', async () => {
  backend.handle(transactionEndpoints.list, ({ query }) =>
    query.cursor
      ? buildPage([buildEntry({ note: 'Walk the dog' })])
      : { items: [buildEntry()], nextCursor: '1-1' },
  );
  await renderApp(backend, backend.child, { path: 'history' });
  await pressControl('Show older');
  expect(await screen.findByText('Walk the dog')).toBeOnTheScreen();
  expect(screen.getByText('Feed the cat')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  backend.refuse(transactionEndpoints.list, refusals.internalError);
  await renderApp(backend, backend.child, { path: 'history' });
  await screen.findByText('This didn’t load');
  backend.handle(transactionEndpoints.list, () => buildPage([buildEntry()]));
  await pressControl('Try again');
  expect(await screen.findByText('Feed the cat')).toBeOnTheScreen();
});
