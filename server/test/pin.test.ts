import { MINUTE_MS } from '@kaurimi/core/rules/duration';
import { beforeEach, describe, expect, test } from 'vitest';

import { addMember, createFamily, generateEmail, TEST_PIN, unlockPin } from '../../test/support/families';
import { countOutcomes, createHttpClient } from '../../test/support/httpClient';
import { addConfirmedAdult } from '../../test/support/members';
import { setUpTestServer, startSecondInstance } from '../../test/support/testServer';

const server = setUpTestServer();
const WRONG_PIN = '0000';
const NEW_PIN = '9876';

let parent;
beforeEach(async () => {
  ({ parent } = await createFamily(server, { childNames: [] }));
});

function submitPin(client, pin) {
  return client.post('/family/unlock', { pin });
}

function submitWrongPins(client, attemptCount) {
  return countOutcomes(Array.from({ length: attemptCount }, () => submitPin(client, WRONG_PIN)));
}

function renameFamily(client) {
  return client.patch('/family', { name: 'The Martins' });
}

async function connectToNewServer(client) {
  const newServer = await startSecondInstance(server);
  return createHttpClient(newServer.url, client.token);
}

describe('unlocking', () => {
  test('an unlock ends after 5 minutes', async () => {
    await unlockPin(parent);
    server.clock.advanceBy(5 * MINUTE_MS);
    await expect(renameFamily(parent)).rejects.toMatchObject({ code: 'pin_required' });
  });

  test("an unlock does not open another parent's session", async () => {
    const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
    await unlockPin(parent);
    await expect(renameFamily(secondParent)).rejects.toMatchObject({ code: 'pin_required' });
  });

  test('a child who knows the PIN cannot unlock', async () => {
    const child = await addMember(server, parent, { name: 'Mia' });
    await expect(unlockPin(child)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('the lock-out', () => {
  test('5 wrong tries lock out the correct PIN', async () => {
    await submitWrongPins(parent, 5);
    await expect(unlockPin(parent)).rejects.toMatchObject({ code: 'pin_locked' });
  });

  test('it still holds after 4 minutes', async () => {
    await submitWrongPins(parent, 5);
    server.clock.advanceBy(4 * MINUTE_MS);
    await expect(unlockPin(parent)).rejects.toMatchObject({
      message: expect.stringContaining('locked for 1 min'),
    });
  });

  test('it ends after 5 minutes', async () => {
    await submitWrongPins(parent, 5);
    server.clock.advanceBy(5 * MINUTE_MS);
    expect(await unlockPin(parent)).toHaveProperty('unlockedUntil');
  });

  test('a correct PIN resets the failure count', async () => {
    await submitWrongPins(parent, 4);
    await unlockPin(parent);
    expect(await submitWrongPins(parent, 4)).toEqual({ pin_incorrect: 4 });
  });

  test('it holds on a server that started afterwards', async () => {
    await submitWrongPins(parent, 5);
    await expect(unlockPin(await connectToNewServer(parent))).rejects.toMatchObject({ code: 'pin_locked' });
  });

  test('parallel guesses on two servers all count', async () => {
    const clients = [parent, await connectToNewServer(parent)];
    const guesses = Array.from({ length: 20 }, (_, index) => submitPin(clients[index % 2], WRONG_PIN));
    expect(await countOutcomes(guesses)).toEqual({ pin_incorrect: 4, pin_locked: 16 });
  });
});

describe('changing the PIN', () => {
  function changePin(client, currentPin = TEST_PIN) {
    return client.put('/family/pin', { currentPin, newPin: NEW_PIN });
  }

  test('only the new PIN unlocks', async () => {
    await changePin(parent);
    await expect(submitPin(parent, TEST_PIN)).rejects.toMatchObject({ code: 'pin_incorrect' });
    expect(await submitPin(parent, NEW_PIN)).toHaveProperty('unlockedUntil');
  });

  test('a wrong current PIN counts toward the lock-out', async () => {
    await submitWrongPins(parent, 4);
    await expect(changePin(parent, WRONG_PIN)).rejects.toMatchObject({ code: 'pin_locked' });
  });

  test('it locks other unlocked sessions', async () => {
    const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
    await unlockPin(secondParent);
    await changePin(parent);
    await expect(renameFamily(secondParent)).rejects.toMatchObject({ code: 'pin_required' });
  });
});

describe('resetting the PIN', () => {
  function submitResetCode(client, code) {
    return client.post('/family/pin/reset', { code, newPin: NEW_PIN });
  }

  async function resetPin(client) {
    await client.post('/family/pin/reset-code');
    return submitResetCode(client, server.inbox.getLatestCode(client.email));
  }

  test('it clears the lock-out', async () => {
    await submitWrongPins(parent, 5);
    await resetPin(parent);
    expect(await submitPin(parent, NEW_PIN)).toHaveProperty('unlockedUntil');
  });

  test('the code that signed the parent in is refused', async () => {
    const usedCode = server.inbox.getLatestCode(parent.email);
    await expect(submitResetCode(parent, usedCode)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('a code sent to another address is refused', async () => {
    const email = generateEmail();
    await parent.post('/auth/code', { email });
    await expect(submitResetCode(parent, server.inbox.getLatestCode(email))).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('a parent with no confirmed address is refused', async () => {
    const secondParent = await addMember(server, parent, { name: 'Ben', role: 'parent' });
    await expect(secondParent.post('/family/pin/reset-code')).rejects.toMatchObject({
      code: 'email_required',
    });
  });

  test('an adult without parent rights is refused', async () => {
    const adult = await addConfirmedAdult(server, parent);
    await adult.post('/auth/code', { email: adult.email });
    await expect(submitResetCode(adult, server.inbox.getLatestCode(adult.email))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('it e-mails every parent', async () => {
    const secondParent = await addConfirmedAdult(server, parent, { name: 'Rosalind', role: 'parent' });
    await resetPin(secondParent);
    await server.runJobs();
    const announcements = server.inbox.messages.filter(({ text }) =>
      text.includes('Rosalind reset the parent PIN'),
    );
    expect(announcements.map(({ to }) => to).sort()).toEqual([parent.email, secondParent.email].sort());
  });

  test('it locks other unlocked sessions', async () => {
    const secondParent = await addConfirmedAdult(server, parent, { role: 'parent' });
    await unlockPin(parent);
    await resetPin(secondParent);
    await expect(renameFamily(parent)).rejects.toMatchObject({ code: 'pin_required' });
  });
});
