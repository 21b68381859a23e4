import { photoEndpoints, photoRefusals } from '@kaurimi/core/api/photos';
import { refusals } from '@kaurimi/core/api/refusals';
import { requestEndpoints } from '@kaurimi/core/api/requests';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { deletePhotoFile } from '@/lib/photos/photoFiles';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage, buildRequest, buildTask } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

const mockPhoto = { id: '3f2b6a52-5c1e-4d0b-9a57-0c6f1d8e7b41', uri: 'file:///photo.jpg' };
jest.mock('@/lib/photos/preparePhoto', () => ({ pickLibraryPhoto: async () => mockPhoto }));
jest.mock('@/lib/photos/photoFiles', () => ({
  createPhotoFormData: async () => new FormData(),
  deletePhotoFile: jest.fn(),
}));
jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }] }));

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.handle(photoEndpoints.upload, ({ query }) => ({ id: query.id, url: `/photos/${query.id}` }));
  jest.mocked(deletePhotoFile).mockClear();
});

function addTask(fields = {}) {
  const task = buildTask({ assigneeId: backend.child.id, ...fields });
  backend.state.tasks.push(task);
  return task;
}

function renderTask(member, fields = {}) {
  return renderApp(backend, member, { path: `task?taskId=${addTask(fields).id}` });
}

describe('task list', () => {
  test('a filter lists only the tasks with its status', async () => {
    addTask();
    addTask({ title: 'Make the bed', status: 'done', claimedBy: backend.child.id });
    await renderApp(backend, backend.child, { path: 'tasks' });
    await pressControl('Waiting', 'radio');
    expect(screen.getByText('Make the bed')).toBeOnTheScreen();
    expect(screen.queryByText('Feed the cat')).toBeNull();
  });

  test('the Approved filter loads archived tasks', async () => {
    backend.handle(taskEndpoints.list, () =>
      buildPage([buildTask({ title: 'Rake leaves', status: 'approved', requestId: 'request' })]),
    );
    await renderApp(backend, backend.child, { path: 'tasks' });
    await pressControl('Approved', 'radio');
    expect(await screen.findByText('Rake leaves')).toBeOnTheScreen();
  });

  test("a parent sees the assignee of a child's task, and no Done button", async () => {
    addTask();
    await renderApp(backend, backend.parent, { path: 'tasks' });
    expect(await screen.findByRole('button', { name: 'Feed the cat, 50 coins, Mia' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Done: Feed the cat' })).toBeNull();
  });
});

describe('task screen', () => {
  test('a checklist step can be ticked', async () => {
    await renderTask(backend.child, { checklist: ['Rinse the bowl', 'Fill it'] });
    await pressControl('Fill it', 'checkbox');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Fill it');
  });

  test('a parent marks a task done and approved for a child', async () => {
    await renderTask(backend.parent);
    await pressControl('Mark done for Mia');
    await pressControl('Mark done and pay');
    await waitFor(() =>
      expect(backend.listCalls(taskEndpoints.complete)).toMatchObject([
        { body: { memberId: backend.child.id, approve: true } },
      ]),
    );
  });

  test('a stale task id shows an explanation', async () => {
    await renderApp(backend, backend.child, { path: 'task?taskId=deleted' });
    expect(await screen.findByText('This task isn’t here any more')).toBeOnTheScreen();
  });
});

describe('task photo', () => {
  async function renderTaskWithPhoto(fields = {}) {
    await renderTask(backend.child, fields);
    await pressControl('Library');
    await screen.findByRole('button', { name: 'Remove the photo' });
  }

  test('a slow upload shows progress', async () => {
    await renderTaskWithPhoto();
    backend.holdReplies();
    await pressControl('I did it!');
    expect(await screen.findByRole('progressbar', { name: 'Sending the photo' })).toBeOnTheScreen();
  });

  test('a refused upload of a required photo does not offer "Without a photo"', async () => {
    backend.refuse(photoEndpoints.upload, photoRefusals.unreadable);
    await renderTaskWithPhoto({ photoRequired: true });
    await pressControl('I did it!');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Without a photo' })).toBeNull();
  });

  test('the file of a photo that is sent later is kept until it has synced', async () => {
    await renderTaskWithPhoto();
    backend.isReachable = false;
    await pressControl('I did it!');
    await pressControl('Send it when back online');
    await screen.findByText('Pending sync');
    expect(deletePhotoFile).not.toHaveBeenCalled();
    backend.isReachable = true;
    await waitFor(() => expect(deletePhotoFile).toHaveBeenCalledWith(mockPhoto));
    expect(backend.listCalls(taskEndpoints.complete)[0].body.photoId).toBe(mockPhoto.id);
  });

  test('removing a photo deletes its file', async () => {
    await renderTaskWithPhoto();
    await pressControl('Remove the photo');
    expect(deletePhotoFile).toHaveBeenCalledWith(mockPhoto);
  });

  test("a denied camera permission leads to the device's settings", async () => {
    await renderTask(backend.child);
    await pressControl('Camera');
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('proposal form', () => {
  async function fillProposal(reward) {
    await renderApp(backend, backend.child, { path: 'propose-task' });
    await fillField('What will you do?', 'Wash car');
    await fillField('For how many coins?', reward);
  }

  test('a reward above the limit names the limit', async () => {
    await fillProposal('10001');
    await pressControl('Send my idea');
    expect(await screen.findByText(/10,000/)).toBeOnTheScreen();
  });

  test('a refusal keeps what was typed', async () => {
    backend.refuse(taskEndpoints.propose, refusals.forbidden);
    await fillProposal('30');
    await pressControl('Send my idea');
    await screen.findByText('This isn’t available to you.');
    expect(screen.getByLabelText('What will you do?')).toHaveDisplayValue('Wash car');
  });

  test('a proposal made while the server is unreachable is listed as pending sync', async () => {
    await fillProposal('30');
    backend.isReachable = false;
    await pressControl('Send my idea');
    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
    expect(screen.getByText('Wash car')).toBeOnTheScreen();
  });
});

describe('receipt', () => {
  test('an undone approval shows that nothing was paid', async () => {
    const request = buildRequest({ memberId: backend.child.id });
    backend.handle(requestEndpoints.getReceipt, () => ({ request, decidedByName: null, transactions: [] }));
    await renderApp(backend, backend.child, { path: `receipt?requestId=${request.id}` });
    expect(await screen.findByText('No reward was paid for this')).toBeOnTheScreen();
  });
});
