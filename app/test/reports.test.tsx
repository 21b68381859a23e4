import { refusals } from '@kaurimi/core/api/refusals';
import { reportEndpoints } from '@kaurimi/core/api/reports';
import { transactionEndpoints } from '@kaurimi/core/api/transactions';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { NOW, TODAY } from './support/records';
import { pressControl, renderApp } from './support/renderApp';

const CSV_BYTES = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
const CSV_URI = `file:///cache/kaurimi-transactions-${TODAY}.csv`;
const mockFilesByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(directory, fileName) {
    const uri = `${directory}/${fileName}`;
    return { uri, create() {}, write: (content) => mockFilesByUri.set(uri, content) };
  },
}));

let backend;
beforeEach(() => {
  mockFilesByUri.clear();
  jest.mocked(shareAsync).mockClear();
  jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: Share.sharedAction });
  const totals = { earned: 50, spent: 30, saved: 10 };
  backend = createMemoryBackend();
  backend.state.family.plan = 'premium';
  backend.handle(reportEndpoints.get, () => ({ totals, periods: [{ startDate: TODAY, ...totals }] }));
  backend.handle(transactionEndpoints.exportCsv, () => CSV_BYTES.buffer);
});

function renderReports() {
  return renderApp(backend, backend.parent, { path: 'reports' });
}

async function exportCsv() {
  await pressControl('Export CSV');
  await waitFor(() => expect(mockFilesByUri.size).toBe(1));
  await screen.findByRole('button', { name: 'Export CSV', disabled: false });
}

test('the chart shows earned, spent and saved for the chosen range', async () => {
  await renderReports();
  await pressControl('6 months', 'radio');
  expect(
    await screen.findByRole('img', { name: 'Coins by month. Mar: Earned 50, Spent 30, Saved 10' }),
  ).toBeOnTheScreen();
});

test('the export writes the bytes of the reply unchanged', async () => {
  await renderReports();
  await exportCsv();
  expect(mockFilesByUri.get(CSV_URI)).toEqual(CSV_BYTES);
});

test("the export opens the file in the platform's share sheet", async () => {
  await renderReports();
  await exportCsv();
  if (Platform.OS === 'ios') expect(Share.share).toHaveBeenCalledWith({ url: CSV_URI });
  else expect(shareAsync).toHaveBeenCalledWith(CSV_URI, { mimeType: 'text/csv' });
});

test('the export follows the member filter', async () => {
  await renderReports();
  await pressControl('Mia', 'radio');
  await exportCsv();
  expect(backend.listCalls(transactionEndpoints.exportCsv)).toMatchObject([
    { query: { memberId: backend.child.id } },
  ]);
});

test('a failed export shows the reason and writes no file', async () => {
  backend.refuse(transactionEndpoints.exportCsv, refusals.internalError);
  await renderReports();
  await pressControl('Export CSV');
  expect(await screen.findByText(/Something went wrong on the server/)).toBeOnTheScreen();
  expect(mockFilesByUri.size).toBe(0);
});

test('a lapsed family keeps the export button', async () => {
  Object.assign(backend.state.family, { plan: 'free', premiumLapsedAt: NOW });
  await renderReports();
  await screen.findByText('Coins by week');
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
});

test('a free family can export its history before it is deleted', async () => {
  backend.state.family.plan = 'free';
  await renderApp(backend, backend.parent, { path: 'delete-family' });
  await pressControl('Export the history first');
  await waitFor(() => expect(mockFilesByUri.get(CSV_URI)).toEqual(CSV_BYTES));
});
