import { randomUUID } from 'node:crypto';

import { familyLinkEndpoints, familyLinkRefusals, relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { refusals } from '@kaurimi/core/api/refusals';
import { screen, userEvent } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, NOW, TODAY } from './support/records';
import { fillField, NEW_USER, pressControl, renderApp } from './support/renderApp';

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
});

describe('a parent', () => {
  let links;

  function addLink(fields = {}) {
    links.unshift({
      id: randomUUID(),
      familyId: backend.state.family.id,
      relativeName: 'Grandma',
      relativeUserId: null,
      relativeEmail: null,
      memberIds: [backend.child.id],
      code: null,
      codeExpiresAt: NOW,
      status: 'pending',
      ...fields,
    });
    return links[0];
  }

  beforeEach(() => {
    links = [];
    backend.state.family.plan = 'premium';
    backend.handle(familyLinkEndpoints.list, () => buildPage(links));
    backend.handle(familyLinkEndpoints.create, ({ body }) => ({ ...addLink(body), code: 'ABCD2345' }));
    backend.handle(familyLinkEndpoints.end, ({ params }) => {
      links = links.filter(({ id }) => id !== params.id);
    });
    backend.handle(relativeEndpoints.getHome, () => ({ families: [], gifts: [] }));
  });

  async function submitLinkForm(toggledMemberName) {
    await renderApp(backend, backend.parent, { path: 'new-family-link' });
    await fillField('Relative’s name', 'Grandma');
    await pressControl(toggledMemberName, 'checkbox');
    await pressControl('Create link code');
  }

  test('gets a code for the chosen members', async () => {
    await submitLinkForm('Ada');
    expect(await screen.findByText('ABCD-2345')).toBeOnTheScreen();
    expect(links).toMatchObject([{ memberIds: [backend.child.id, backend.parent.id] }]);
  });

  test('must choose at least one member', async () => {
    await submitLinkForm('Mia');
    expect(await screen.findByText('Choose at least 1.')).toBeOnTheScreen();
  });

  test('ends a link after confirming', async () => {
    addLink({ status: 'active' });
    await renderApp(backend, backend.parent, { path: 'family-links' });
    await pressControl('End the link with Grandma');
    await pressControl('End link');
    expect(await screen.findByText('No relatives linked yet')).toBeOnTheScreen();
  });

  test("on the Free plan can enter another family's code", async () => {
    backend.state.family.plan = 'free';
    await renderApp(backend, backend.parent, { path: 'family-links' });
    await pressControl(/Send gifts as a relative/);
    expect(await screen.findByLabelText('Link code')).toBeOnTheScreen();
  });
});

describe('a relative with no family', () => {
  let linkedFamily;
  let gifts;

  beforeEach(() => {
    gifts = [];
    linkedFamily = {
      linkId: randomUUID(),
      name: 'The Okafors',
      acceptsGifts: true,
      members: [backend.child],
    };
    backend.state.isRelative = true;
    backend.handle(relativeEndpoints.getHome, () => ({ families: [linkedFamily], gifts }));
    backend.handle(relativeEndpoints.sendGift, ({ body }) => {
      gifts.unshift({ ...body, memberName: 'Mia', status: 'pending', sentOn: TODAY });
      return gifts[0];
    });
  });

  async function fillGiftForm() {
    await renderApp(backend, NEW_USER);
    await pressControl('Send gift to Mia');
    await fillField('Coins', '25');
    await fillField('Message (optional)', 'Well done');
  }

  // By label: a role query would also match the visible text of the member row's button.
  function submitGiftForm() {
    return userEvent.press(screen.getByLabelText('Send gift'));
  }

  test('sends a gift, which waits for a parent', async () => {
    await fillGiftForm();
    await submitGiftForm();
    expect(await screen.findByText('Waiting for a parent')).toBeOnTheScreen();
    expect(gifts).toMatchObject([{ memberId: backend.child.id, coins: 25, message: 'Well done' }]);
  });

  test('sees a gift sent offline as pending sync', async () => {
    await fillGiftForm();
    backend.isReachable = false;
    await submitGiftForm();
    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  });

  test('keeps the typed message when a gift is refused', async () => {
    backend.refuse(relativeEndpoints.sendGift, familyLinkRefusals.receiverNotPremium);
    await fillGiftForm();
    await submitGiftForm();
    await screen.findByText(/This family needs Premium/);
    expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Well done');
  });

  test('is offered no gift button for a lapsed family', async () => {
    linkedFamily.acceptsGifts = false;
    await renderApp(backend, NEW_USER);
    await screen.findByText(/This family needs Premium/);
    expect(screen.queryByRole('button', { name: 'Send gift to Mia' })).toBeNull();
  });

  test('is told when a code is wrong', async () => {
    backend.refuse(relativeEndpoints.acceptLink, refusals.invalidInviteCode);
    await renderApp(backend, NEW_USER);
    await pressControl('Enter another code');
    await fillField('Link code', 'abcd-2345');
    await pressControl('Use code');
    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  test('can go on to create a family', async () => {
    await renderApp(backend, NEW_USER);
    await pressControl('Create or join a family');
    expect(await screen.findByText('How would you like to start?')).toBeOnTheScreen();
  });
});
