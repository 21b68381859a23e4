import { randomUUID } from 'node:crypto';

import { goalEndpoints, goalRefusals } from '@kaurimi/core/api/goals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildMember, buildPage, buildTask, NOW } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

const NO_PACE = {
  weeklyFromSpendable: 0,
  weeklyFromSavings: 0,
  weeklyAutoSaved: 0,
  weeklyFromOtherMembers: 0,
  allowance: null,
};

let backend;
beforeEach(() => {
  backend = createMemoryBackend();
  backend.child.spendable = 40;
  backend.state.overview.goals = [];
  backend.handle(goalEndpoints.list, () => buildPage([]));
  backend.handle(goalEndpoints.getPace, () => NO_PACE);
  backend.handle(goalEndpoints.create, ({ body }) => addGoal(body));
  backend.handle(goalEndpoints.deposit, () => buildGoal());
});

function buildPart(member, coins) {
  return { memberId: member.id, coins, isStarred: false, sortIndex: null, isCelebrated: false };
}

function buildGoal({ saved = 0, ...fields } = {}) {
  return {
    id: randomUUID(),
    memberId: backend.child.id,
    title: 'Bike',
    icon: 'bike',
    photoUrl: null,
    target: 200,
    targetDate: null,
    saved,
    chipInCoins: 0,
    parts: [buildPart(backend.child, saved)],
    status: 'active',
    redemptionRequestId: null,
    createdAt: NOW,
    reachedAt: null,
    redeemedAt: null,
    ...fields,
  };
}

function addGoal(fields = {}) {
  const goal = buildGoal(fields);
  backend.state.overview.goals.push(goal);
  return goal;
}

async function openGoal(fields = {}) {
  await renderApp(backend, backend.child, { path: `goal?goalId=${addGoal(fields).id}` });
  await screen.findByRole('heading', { name: 'Bike' });
}

function expectOneCall(endpoint, body) {
  return waitFor(() => expect(backend.listCalls(endpoint)).toMatchObject([{ body }]));
}

describe('the Goals tab', () => {
  test('says what to do when there is no goal', async () => {
    await renderApp(backend, backend.child, { path: 'goals' });
    expect(await screen.findByText(/Pick something you wish for/)).toBeOnTheScreen();
  });

  test("shows a parent a child's goal with the child's name", async () => {
    addGoal({ saved: 50 });
    await renderApp(backend, backend.parent, { path: 'goals' });
    expect(await screen.findByRole('button', { name: 'Bike, Mia, 50 of 200 coins, 25%' })).toBeOnTheScreen();
  });

  test('shows how long a redeemed goal took', async () => {
    const goal = buildGoal({
      status: 'closed',
      createdAt: '2027-02-06T10:00:00.000Z',
      reachedAt: NOW,
      redeemedAt: NOW,
    });
    backend.handle(goalEndpoints.list, () => buildPage([goal]));
    await renderApp(backend, backend.child, { path: 'goals' });
    expect(await screen.findByText('Saved in 23 days')).toBeOnTheScreen();
  });

  test('sends the new order when a goal is moved up', async () => {
    const [bike, kite] = [addGoal(), addGoal({ title: 'Kite' })];
    backend.handle(goalEndpoints.setOrder, () => {});
    await renderApp(backend, backend.child, { path: 'goals' });
    await pressControl('Reorder goals');
    await pressControl('Move up: Kite');
    await expectOneCall(goalEndpoints.setOrder, { goalIds: [kite.id, bike.id] });
  });
});

describe('the Goal screen', () => {
  test("gives a screen reader the bar's value, rounded down", async () => {
    await openGoal({ saved: 199 });
    expect(screen.getByRole('progressbar', { name: 'Bike' })).toHaveAccessibilityValue({
      now: 99,
      text: '199 of 200 coins, 99%',
    });
  });

  test("tells the distance in the child's tasks", async () => {
    backend.state.tasks.push(buildTask({ reward: 10, recurrence: 'daily' }));
    await openGoal({ saved: 145 });
    expect(screen.getByRole('button', { name: '6 more times, Feed the cat' })).toBeOnTheScreen();
  });

  test('gives no date without a pace', async () => {
    await openGoal();
    expect(await screen.findByText('No date yet')).toBeOnTheScreen();
  });

  test('says how many coins a week are missing for the target date', async () => {
    backend.handle(goalEndpoints.getPace, () => ({ ...NO_PACE, weeklyFromSpendable: 10 }));
    await openGoal({ targetDate: '2027-03-29' });
    expect(await screen.findByText('To make it by March 29, save 40 more coins a week.')).toBeOnTheScreen();
  });

  test('moves the date with the what-if slider', async () => {
    backend.handle(goalEndpoints.getPace, () => ({ ...NO_PACE, weeklyFromSpendable: 10 }));
    await openGoal({ saved: 160 });
    fireEvent(await screen.findByLabelText('Extra coins a week'), 'valueChange', 5);
    expect(await screen.findByText('Around March 15: 14 days sooner')).toBeOnTheScreen();
  });

  test("names a sibling's part of a shared goal", async () => {
    const sibling = buildMember({ name: 'Leo', colorIndex: 2 });
    backend.state.members.push(sibling);
    await openGoal({ saved: 55, parts: [buildPart(backend.child, 30), buildPart(sibling, 25)] });
    expect(screen.getByText('Leo')).toBeOnTheScreen();
    expect(screen.getByLabelText('25 coins')).toBeOnTheScreen();
  });

  test('takes coins out while savings are unlocked', async () => {
    backend.handle(goalEndpoints.withdraw, () => buildGoal());
    await openGoal({ saved: 50 });
    await pressControl('Take coins out');
    await pressControl('All 50', 'radio');
    await pressControl('Move to savings');
    await expectOneCall(goalEndpoints.withdraw, { coins: 50 });
  });

  test('adds auto-saved coins to the forecast as soon as the goal is starred', async () => {
    backend.handle(goalEndpoints.getPace, () => ({ ...NO_PACE, weeklyAutoSaved: 100 }));
    await openGoal();
    await screen.findByText('No date yet');
    backend.isReachable = false;
    await pressControl('Star this goal', 'switch');
    expect(await screen.findByText('Around March 15')).toBeOnTheScreen();
  });

  test('shows the way out as locked while savings are locked', async () => {
    backend.child.savingsLocked = true;
    await openGoal({ saved: 50 });
    expect(screen.getByText('Take coins out')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Take coins out/ })).toBeNull();
  });

  test('records a dismissed celebration', async () => {
    backend.handle(goalEndpoints.markCelebrated, () => {});
    const goal = addGoal({ saved: 200, status: 'reached', reachedAt: NOW });
    await renderApp(backend, backend.child, { path: `goal?goalId=${goal.id}` });
    await pressControl('Later');
    await waitFor(() => expect(backend.listCalls(goalEndpoints.markCelebrated)).toHaveLength(1));
  });

  test('does not repeat a recorded celebration', async () => {
    const parts = [{ ...buildPart(backend.child, 200), isCelebrated: true }];
    await openGoal({ saved: 200, status: 'reached', reachedAt: NOW, parts });
    expect(screen.queryByText('You did it!')).toBeNull();
  });

  test('explains an unknown goal id', async () => {
    await renderApp(backend, backend.child, { path: `goal?goalId=${randomUUID()}` });
    expect(await screen.findByText('This goal isn’t available')).toBeOnTheScreen();
  });
});

describe('adding coins', () => {
  test('previews the result before anything is sent', async () => {
    await openGoal({ saved: 50 });
    await pressControl('Add to Bike: 10');
    expect(await screen.findByText('After this: 60 of 200 (30%)')).toBeOnTheScreen();
    expect(backend.listCalls(goalEndpoints.deposit)).toEqual([]);
  });

  test('takes two taps', async () => {
    await openGoal();
    await pressControl('Add to Bike: All 40');
    await pressControl('Add 40 coins');
    await expectOneCall(goalEndpoints.deposit, { coins: 40, from: 'spendable' });
  });

  test('names the available coins when too many are typed', async () => {
    await openGoal();
    await pressControl('Add coins');
    await fillField('How many coins?', '41');
    // The screen's button and the sheet's have the same name, and the sheet renders last.
    await userEvent.press(screen.getAllByRole('button', { name: 'Add coins' }).at(-1));
    expect(await screen.findByText('That’s too many. Coins available: 40.')).toBeOnTheScreen();
  });

  test('states the interest that the move gives up', async () => {
    Object.assign(backend.child, { spendable: 0, savings: 100, interestBasisPoints: 1500 });
    await openGoal();
    await pressControl('Add to Bike: All 100');
    expect(await screen.findByText(/this would earn 15 coins a month/)).toBeOnTheScreen();
  });

  test('offline does not offer the queued coins again', async () => {
    await openGoal();
    backend.isReachable = false;
    await pressControl('Add to Bike: 10');
    await pressControl('Add 10 coins');
    expect(await screen.findByRole('button', { name: 'Add to Bike: All 30' })).toBeOnTheScreen();
  });
});

describe('the goal form', () => {
  async function openNewGoalForm(member = backend.child) {
    await renderApp(backend, member, { path: 'goal-form' });
    await fillField('What is it?', 'Kite');
  }

  test('converts a price in money to coins, rounded up', async () => {
    await openNewGoalForm();
    await pressControl('In money', 'radio');
    await fillField('Price in USD', '4.99');
    await pressControl('Start saving');
    await expectOneCall(goalEndpoints.create, { target: 50 });
  });

  test("creates a parent's goal for the child by default", async () => {
    await openNewGoalForm(backend.parent);
    await fillField('Price in coins', '50');
    await pressControl('Start saving');
    await expectOneCall(goalEndpoints.create, { memberId: backend.child.id });
  });

  test('keeps the typed text when the server refuses', async () => {
    backend.refuse(goalEndpoints.create, goalRefusals.tooMany, { limit: 200 });
    await openNewGoalForm();
    await fillField('Price in coins', '50');
    await pressControl('Start saving');
    await screen.findByText(/There is room for 200 goals/);
    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Kite');
  });

  test('warns when a lowered target leaves coins over', async () => {
    await openGoal({ saved: 80 });
    await pressControl('Edit goal');
    await fillField('Price in coins', '50');
    expect(await screen.findByText(/The goal holds 30 coins more than that/)).toBeOnTheScreen();
  });

  test('shows an offline edit at once', async () => {
    await openGoal();
    backend.isReachable = false;
    await pressControl('Edit goal');
    await fillField('What is it?', 'Scooter');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Scooter' })).toBeOnTheScreen();
  });
});

test("a parent is offered no way to move another adult's goal coins", async () => {
  const adult = buildMember({ name: 'Ben', role: 'adult', spendable: 40 });
  backend.state.members.push(adult);
  const goal = addGoal({ memberId: adult.id, saved: 10, parts: [buildPart(adult, 10)] });
  await renderApp(backend, backend.parent, { path: `goal?goalId=${goal.id}` });
  await screen.findByText('Bike');
  expect(screen.queryAllByRole('button', { name: /Add coins|Take coins out/ })).toEqual([]);
});
