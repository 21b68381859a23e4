import { refusals } from '@kaurimi/core/api/refusals';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildMember, buildPage, buildTask } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend, sibling;
beforeEach(() => {
  backend = createMemoryBackend();
  sibling = buildMember({ name: 'Leo', birthday: '2013-01-01' });
  backend.state.members.push(sibling);
});

async function fillNewTaskForm() {
  await renderApp(backend, backend.parent, { path: 'task-form' });
  await fillField('Title', 'Set the table');
}

async function submitNewTask() {
  await pressControl('Add task');
  await waitFor(() => expect(backend.listCalls(taskEndpoints.create)).toHaveLength(1));
  return backend.listCalls(taskEndpoints.create)[0].body;
}

describe('task form', () => {
  test('a title alone creates a one-time task for all children', async () => {
    await fillNewTaskForm();
    expect(await submitNewTask()).toMatchObject({
      reward: 10,
      allChildren: true,
      recurrence: 'none',
      dueAt: null,
    });
  });

  test('the reward shows its money value', async () => {
    await fillNewTaskForm();
    await fillField('Reward in coins', '1,000');
    expect(screen.getByText('Worth $100.00')).toBeOnTheScreen();
  });

  test.each([
    ['2.5', 'Use a whole number, like 25.'],
    ['0', 'It must be at least 1.'],
    ['10001', 'It can be at most 10,000.'],
  ])('the reward "%s" names its cause and stays in the field', async (text, message) => {
    await fillNewTaskForm();
    await fillField('Reward in coins', text);
    await pressControl('Add task');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reward in coins')).toHaveDisplayValue(text);
  });

  test('turns follow the order in which members were chosen', async () => {
    await fillNewTaskForm();
    await pressControl('Take turns', 'radio');
    await pressControl('Leo', 'checkbox');
    await pressControl('Mia', 'checkbox');
    await pressControl('Every week', 'radio');
    expect((await submitNewTask()).rotationIds).toEqual([sibling.id, backend.child.id]);
  });

  test('taking turns requires a task that repeats', async () => {
    await fillNewTaskForm();
    await pressControl('Take turns', 'radio');
    await pressControl('Add task');
    expect(await screen.findByText(/To take turns, choose how often/)).toBeOnTheScreen();
  });

  test('chosen days are sent as a daily task with weekdays', async () => {
    await fillNewTaskForm();
    await pressControl('Chosen days', 'radio');
    await pressControl('Tue', 'checkbox');
    await pressControl('Sun', 'checkbox');
    expect(await submitNewTask()).toMatchObject({ recurrence: 'daily', weekdays: [2, 7] });
  });

  test('an empty checklist step is left out', async () => {
    await fillNewTaskForm();
    await pressControl('More options');
    await pressControl('Add a checklist step');
    await pressControl('Add a checklist step');
    await fillField('Step 2', 'Forks');
    expect((await submitNewTask()).checklist).toEqual(['Forks']);
  });

  test('a slow server shows the button as busy', async () => {
    await fillNewTaskForm();
    backend.holdReplies();
    await pressControl('Add task');
    expect(await screen.findByRole('button', { name: 'Add task', busy: true })).toBeDisabled();
  });

  test('with an unreachable server the task is queued and the form closes', async () => {
    await fillNewTaskForm();
    backend.isReachable = false;
    await pressControl('Add task');
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(screen.getByText('Pending sync: 1')).toBeOnTheScreen();
  });

  test('a refusal is shown, and the form keeps what was typed', async () => {
    backend.refuse(taskEndpoints.create, refusals.parentRequired);
    await fillNewTaskForm();
    await pressControl('Add task');
    expect(await screen.findByText('Only a parent can do this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Set the table');
  });

  test('leaving with typed text asks first', async () => {
    await fillNewTaskForm();
    await pressControl('Back');
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('a removed task shows an explanation instead of a form', async () => {
    await renderApp(backend, backend.parent, { path: `task-form?taskId=${buildTask().id}` });
    expect(await screen.findByText(/It may have been removed/)).toBeOnTheScreen();
  });
});

describe('starter tasks', () => {
  test.each([
    ['×1', 1],
    ['×5', 0],
  ])('reward size %s shows %d hint about rewards that save nothing', async (size, expectedCount) => {
    await renderApp(backend, backend.parent, { path: 'starter-tasks' });
    await pressControl(size, 'radio');
    expect(screen.queryAllByText('At 20%, the smallest rewards save nothing.')).toHaveLength(expectedCount);
  });

  test('a larger reward size raises the weekly cost', async () => {
    await renderApp(backend, backend.parent, { path: 'starter-tasks' });
    await pressControl('×5', 'radio');
    expect(screen.getByText('Up to $25.00 a week (250 coins)')).toBeOnTheScreen();
  });

  test('a task that the child already has is not added again', async () => {
    backend.state.tasks.push(buildTask({ title: 'Make your bed', assigneeId: backend.child.id }));
    await renderApp(backend, backend.parent, { path: 'starter-tasks' });
    await pressControl('Mia', 'radio');
    expect(screen.getByLabelText('Add 4 tasks')).toBeOnTheScreen();
  });

  test("after one child's tasks are added, the next child's age group is shown", async () => {
    backend.handle(taskEndpoints.createBatch, ({ body }) => buildPage(body.tasks.map(buildTask)));
    await renderApp(backend, backend.parent, { path: 'starter-tasks' });
    await pressControl('Add 5 tasks');
    await screen.findByText('For Leo');
    expect(screen.getByRole('radio', { name: '13+' })).toBeChecked();
  });
});
