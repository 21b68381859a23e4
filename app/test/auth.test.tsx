import { authEndpoints } from '@kaurimi/core/api/auth';
import { familyEndpoints } from '@kaurimi/core/api/family';
import { homeEndpoints } from '@kaurimi/core/api/home';
import { refusals } from '@kaurimi/core/api/refusals';
import { screen } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { NOW } from './support/records';
import { fillField, NEW_USER, pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.handle(authEndpoints.sendCode, () => ({ expiresAt: NOW }));
});

async function requestCode() {
  await renderApp(backend, undefined, { path: 'sign-in' });
  await fillField('E-mail address', 'ada@example.com');
  await pressControl('Send code');
}

async function submitInviteCode(text) {
  await renderApp(backend);
  await pressControl('Join with a code');
  await fillField('Invite code', text);
  await pressControl('Join family');
}

async function fillFamilyForm() {
  await renderApp(backend, NEW_USER, { path: 'create-family' });
  await fillField('Family name', 'The Okafors');
  await fillField('Your name', 'Ada');
  await fillField('Parent PIN', '১২৩৪');
}

test('a correct sign-in code opens Home', async () => {
  backend.handle(authEndpoints.verifyCode, () => ({ token: backend.parent.id, ownerId: backend.parent.id }));
  await requestCode();
  await fillField('6-digit code', '123 456');
  await pressControl('Continue');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a slow server shows the Send code button as busy', async () => {
  backend.holdReplies();
  await requestCode();
  expect(await screen.findByRole('button', { name: 'Send code', busy: true })).toBeDisabled();
});

test('signing in says that it needs the server when the server is unreachable', async () => {
  backend.isReachable = false;
  await requestCode();
  expect(await screen.findByText(/This needs the server/)).toBeOnTheScreen();
});

test('a refused invite code shows the reason and stays in the field', async () => {
  backend.refuse(authEndpoints.join, refusals.invalidInviteCode);
  await submitInviteCode('abcd efgh');
  expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD-EFGH');
});

test('a join whose reply was lost is applied once when it is sent again', async () => {
  backend.handle(authEndpoints.join, () => ({ token: backend.child.id, ownerId: backend.child.id }));
  backend.dropsWriteReplies = true;
  await submitInviteCode('ABCDEFGH');
  await screen.findByText(/This needs the server/);
  backend.dropsWriteReplies = false;
  await pressControl('Join family');
  await screen.findByRole('tab', { name: 'Home' });
  expect(backend.listCalls(authEndpoints.join)).toHaveLength(1);
});

test('Create family sends a decimal comma and Bengali digits as clean values', async () => {
  backend.refuse(familyEndpoints.create, refusals.alreadyInFamily);
  await fillFamilyForm();
  await fillField('Coins per 1 unit of money', '2,5');
  await pressControl('Create family');
  await screen.findByText(/already belongs to a family/);
  expect(backend.listCalls(familyEndpoints.create)[0].body).toMatchObject({ coinRate: 2.5, pin: '1234' });
});

test('Create family keeps the typed values when the server is unreachable', async () => {
  await fillFamilyForm();
  backend.isReachable = false;
  await pressControl('Create family');
  await screen.findByText(/This needs the server/);
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('The Okafors');
});

test('the Welcome screen changes language', async () => {
  await renderApp(backend);
  await pressControl('हिन्दी', 'radio');
  expect(await screen.findByRole('button', { name: 'कोड से जुड़ें' })).toBeOnTheScreen();
});

test('a revoked session returns to Welcome', async () => {
  backend.refuse(homeEndpoints.get, refusals.unauthenticated);
  await renderApp(backend, backend.child);
  expect(await screen.findByRole('button', { name: 'Join with a code' })).toBeOnTheScreen();
});

test.each(['http://kaurimi.example', 'http://localhost.example.com', ''])(
  'the app sends nothing to the API URL "%s"',
  async (apiUrl) => {
    await renderApp(backend, backend.child, { apiUrl });
    expect(await screen.findByText('No secure server')).toBeOnTheScreen();
    expect(backend.calls).toEqual([]);
  },
);
