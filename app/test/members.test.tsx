import { memberEndpoints } from '@kaurimi/core/api/members';
import { photoEndpoints, photoRefusals } from '@kaurimi/core/api/photos';
import { refusals } from '@kaurimi/core/api/refusals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pickLibraryPhoto } from '@/lib/photos/preparePhoto';

import { createMemoryBackend } from './support/memoryBackend';
import { enterPin, handleWithPin } from './support/pinPrompt';
import { buildMember, buildPage, NOW } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

// The image picker and the file system are native modules.
jest.mock('@/lib/photos/preparePhoto', () => ({ pickLibraryPhoto: jest.fn() }));
jest.mock('@/lib/photos/photoFiles', () => ({
  createPhotoFormData: async () => new FormData(),
  deletePhotoFile: jest.fn(),
}));

const PHOTO = { id: '0199a8f2-7c1e-7b55-9d3a-4c1f2e6b8a10', uri: 'file:///photo.jpg' };
const SESSION = {
  id: '0199a8f2-7c1e-7b55-9d3a-4c1f2e6b8a11',
  platform: 'android',
  createdAt: NOW,
  lastUsedAt: NOW,
  isCurrent: false,
};

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  jest.mocked(pickLibraryPhoto).mockResolvedValue(PHOTO);
  backend.handle(memberEndpoints.listSessions, () => buildPage([SESSION]));
  backend.handle(memberEndpoints.create, ({ body }) => {
    const member = buildMember(body);
    backend.state.members.push(member);
    return { ...member, inviteCode: 'ABCDEFGH' };
  });
});

async function fillNewMemberForm() {
  await renderApp(backend, backend.parent, { path: 'add-member' });
  await fillField('Name', 'Leo');
}

function renderMemberScreen(member, viewer = backend.parent) {
  return renderApp(backend, viewer, { path: `member?memberId=${member.id}` });
}

describe('the member list', () => {
  test('a row names the role and the birthday', async () => {
    backend.child.birthday = '2019-03-04';
    await renderApp(backend, backend.parent, { path: 'members' });
    expect(await screen.findByRole('button', { name: 'Mia, Child, Birthday: March 4' })).toBeOnTheScreen();
  });

  test('it is read-only for a child', async () => {
    await renderApp(backend, backend.child, { path: 'members' });
    await screen.findByText('2 members');
    expect(screen.queryByRole('button', { name: /Add member|Ada/ })).toBeNull();
  });
});

describe('adding a member', () => {
  test('the invite code is shown in two groups', async () => {
    await fillNewMemberForm();
    await pressControl('Add member');
    expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
  });

  test('a slow server shows the button as busy', async () => {
    await fillNewMemberForm();
    backend.holdReplies();
    await pressControl('Add member');
    expect(await screen.findByRole('button', { name: 'Add member', busy: true })).toBeDisabled();
  });

  test('an unreachable server is reported, and the name is kept', async () => {
    await fillNewMemberForm();
    backend.isReachable = false;
    await pressControl('Add member');
    expect(await screen.findByText(/This needs the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo');
  });

  test('a retry after a lost reply adds one member', async () => {
    await fillNewMemberForm();
    backend.dropsWriteReplies = true;
    await pressControl('Add member');
    await screen.findByText(/This needs the server/);
    backend.dropsWriteReplies = false;
    await pressControl('Add member');
    await screen.findByText('ABCD-EFGH');
    expect(backend.listCalls(memberEndpoints.create)).toHaveLength(1);
  });

  test('a plan_limit refusal opens Upgrade', async () => {
    backend.refuse(memberEndpoints.create, refusals.memberLimit, { limit: 5 });
    await fillNewMemberForm();
    await pressControl('Add member');
    expect(await screen.findByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  test('a failed avatar upload is reported, and adds no member', async () => {
    backend.refuse(photoEndpoints.upload, photoRefusals.unreadable);
    await fillNewMemberForm();
    await pressControl('Choose a photo');
    await screen.findByLabelText('Chosen photo');
    await pressControl('Add member');
    expect(await screen.findByText(/isn’t a JPEG/)).toBeOnTheScreen();
    expect(backend.listCalls(memberEndpoints.create)).toEqual([]);
  });

  test('a photo that cannot be opened is reported beside the field', async () => {
    jest.mocked(pickLibraryPhoto).mockRejectedValue(new Error('Decoding failed'));
    await fillNewMemberForm();
    await pressControl('Choose a photo');
    expect(await screen.findByText(/That photo couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe("a member's screen", () => {
  test('a child is told that it is for parents', async () => {
    await renderMemberScreen(backend.child, backend.child);
    expect(await screen.findByText('Only a parent can do this.')).toBeOnTheScreen();
  });

  test('a member who is removed on another device is reported as missing', async () => {
    await renderMemberScreen(backend.child);
    await screen.findByText('Android device');
    backend.state.members = [backend.parent];
    await act(async () => backend.sendLiveUpdate());
    expect(await screen.findByText(/It may have been removed/)).toBeOnTheScreen();
  });

  test('a device is signed out after a confirmation', async () => {
    backend.handle(
      memberEndpoints.revokeSession,
      () => void backend.handle(memberEndpoints.listSessions, () => buildPage([])),
    );
    await renderMemberScreen(backend.child);
    await pressControl('Sign out: Android device');
    await pressControl('Sign out');
    expect(await screen.findByText(/No device is signed in as Mia/)).toBeOnTheScreen();
  });

  test('parent rights are granted after the PIN', async () => {
    const adult = buildMember({ name: 'Ben', role: 'adult' });
    backend.state.members.push(adult);
    handleWithPin(backend, memberEndpoints.setParentRights, ({ body }) => Object.assign(adult, body));
    await renderMemberScreen(adult);
    await pressControl('Parent rights', 'switch');
    await enterPin();
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Parent rights' })).toBeChecked());
  });

  test('the removal sheet counts the coins in every bucket', async () => {
    Object.assign(backend.child, { spendable: 40, held: 5, savings: 10, goalBalance: 20 });
    await renderMemberScreen(backend.child);
    await pressControl('Remove from family');
    expect(await screen.findByText(/Mia still has 75 coins/)).toBeOnTheScreen();
  });

  test('removing the saved photo sends a null avatar', async () => {
    backend.child.avatarUrl = `/photos/${PHOTO.id}`;
    backend.handle(memberEndpoints.update, () => backend.child);
    await renderMemberScreen(backend.child);
    await pressControl('Edit profile');
    await pressControl('Remove photo');
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Edit profile' });
    expect(backend.listCalls(memberEndpoints.update)).toMatchObject([{ body: { avatarPhotoId: null } }]);
  });
});
