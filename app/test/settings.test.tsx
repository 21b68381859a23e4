import { deletionEndpoints } from '@kaurimi/core/api/deletion';
import { settingsEndpoints } from '@kaurimi/core/api/settings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { searchTimeZones } from '@/features/settings/searchTimeZones';

import { createMemoryBackend } from './support/memoryBackend';
import { enterPin, handleWithPin } from './support/pinPrompt';
import { fillField, NEW_USER, pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
});

function applyFamilyChanges({ body }) {
  return Object.assign(backend.state.family, body);
}

async function confirmDeletion() {
  await pressControl('I understand this can’t be undone', 'switch');
  await pressControl('Delete permanently');
}

test("a child's Settings has no parent settings and no deletion", async () => {
  await renderApp(backend, backend.child, { path: 'settings' });
  await screen.findByRole('button', { name: 'Sign out' });
  expect(screen.queryByText(/Parent settings|Delete/)).toBeNull();
});

test('a new coin rate is saved after the PIN', async () => {
  handleWithPin(backend, settingsEndpoints.updateFamily, applyFamilyChanges);
  await renderApp(backend, backend.parent, { path: 'settings' });
  await pressControl(/Name, coins and streaks/);
  await fillField('Coins per 1 unit of money', '৫০');
  await pressControl('Save');
  await enterPin();
  expect(await screen.findByText('50 coins = $1.00')).toBeOnTheScreen();
});

test.each([
  ['en', 'Save'],
  ['fr', 'Enregistrer'],
  ['bn', 'সংরক্ষণ'],
])('saving the form untouched in %s keeps a rate with grouping and decimals', async (language, saveLabel) => {
  backend.parent.language = language;
  backend.state.family.coinRate = 123456.125;
  backend.handle(settingsEndpoints.updateFamily, applyFamilyChanges);
  await renderApp(backend, backend.parent, { path: 'family-settings' });
  await pressControl(saveLabel);
  await waitFor(() =>
    expect(backend.listCalls(settingsEndpoints.updateFamily)).toMatchObject([
      { body: { coinRate: 123456.125 } },
    ]),
  );
});

test('a time zone search ignores case, accents and spaces', () => {
  expect(searchTimeZones(' são PAULO', [])).toEqual(['America/Sao_Paulo']);
});

test("the family's time zone is listed first, and once", () => {
  const timeZones = searchTimeZones('asia', ['Asia/Kolkata']);
  expect(timeZones.lastIndexOf('Asia/Kolkata')).toBe(0);
});

test('a new PIN that is repeated wrongly is not sent', async () => {
  backend.handle(settingsEndpoints.changePin, () => {});
  await renderApp(backend, backend.parent, { path: 'change-pin' });
  await fillField('Current PIN', '1234');
  await fillField('New PIN', '9876');
  await fillField('New PIN again', '9867');
  await pressControl('Save');
  expect(await screen.findByText('The two PINs don’t match.')).toBeOnTheScreen();
  expect(backend.listCalls(settingsEndpoints.changePin)).toEqual([]);
});

test('the delete button is disabled until the consequences are acknowledged', async () => {
  await renderApp(backend, backend.parent, { path: 'delete-family' });
  expect(await screen.findByRole('button', { name: 'Delete permanently' })).toBeDisabled();
});

test('deleting the family removes its token and cache from the device', async () => {
  backend.handle(deletionEndpoints.deleteFamily, () => {});
  await renderApp(backend, backend.parent, { path: 'delete-family' });
  await confirmDeletion();
  await screen.findByRole('button', { name: 'Continue with e-mail' });
  expect((await AsyncStorage.getAllKeys()).filter((key) => /session|cache/.test(key))).toEqual([]);
});

test('a deletion with an unreachable server is reported, and the user stays signed in', async () => {
  await renderApp(backend, NEW_USER, { path: 'settings' });
  await pressControl('Delete my account');
  backend.isReachable = false;
  await confirmDeletion();
  expect(await screen.findByText(/This needs the server/)).toBeOnTheScreen();
});

test('the only parent is offered to delete the family instead of the account', async () => {
  await renderApp(backend, backend.parent, { path: 'delete-account' });
  await pressControl('Delete the family and my account');
  expect(await screen.findByText(/your account is deleted with it/)).toBeOnTheScreen();
});
