import { planEndpoints } from '@kaurimi/core/api/plan';
import { screen } from '@testing-library/react-native';

import { createLeaderboardBackend } from './support/leaderboardBackend';
import { buildTask } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend, billing;
beforeEach(() => {
  backend = createLeaderboardBackend();
  backend.state.family.plan = 'free';
  backend.handle(planEndpoints.set, ({ body }) => Object.assign(backend.state.family, body));
  billing = {
    getPlan: jest.fn().mockResolvedValue('free'),
    purchase: jest.fn().mockResolvedValue('premium'),
    restore: jest.fn().mockResolvedValue('free'),
  };
});

async function pressAndUnlock(buttonName) {
  await renderApp(backend, backend.parent, { path: 'upgrade', billing });
  await pressControl(buttonName);
  await fillField('Parent PIN', '1234');
  await pressControl('Unlock');
}

test('a purchase upgrades the family', async () => {
  await pressAndUnlock('Get Premium');
  expect(await screen.findByText('Your family has Premium')).toBeOnTheScreen();
});

test('the store is not opened before the PIN is entered', async () => {
  await renderApp(backend, backend.parent, { path: 'upgrade', billing });
  await pressControl('Get Premium');
  await pressControl('Close');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a family that has already paid is not charged again', async () => {
  billing.getPlan.mockResolvedValue('premium');
  await pressAndUnlock('Get Premium');
  await screen.findByText('Your family has Premium');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('Restore says when there is nothing to restore', async () => {
  await pressAndUnlock('Restore');
  expect(await screen.findByText(/no active Premium purchase/)).toBeOnTheScreen();
});

test('with no billing service, a parent gets the family id for the operator', async () => {
  await renderApp(backend, backend.parent, { path: 'upgrade' });
  expect(await screen.findByText(/Plans are set by whoever runs the server/)).toBeOnTheScreen();
  expect(screen.getByText(backend.state.family.id)).toBeOnTheScreen();
});

test('a child who opens a Premium screen is told to ask a parent', async () => {
  await renderApp(backend, backend.mia, { path: 'leaderboard', billing });
  expect(await screen.findByText(/Ask a parent about Premium/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Premium' })).not.toBeOnTheScreen();
});

test('a lapsed board shows the week of the lapse, with no next step', async () => {
  backend.state.family.premiumLapsedAt = '2027-02-10T10:00:00.000Z';
  backend.state.tasks.push(buildTask());
  await renderApp(backend, backend.mia, { path: 'leaderboard' });
  await screen.findByRole('button', { name: /^Mia, You/ });
  expect(screen.getByText('Feb 8 – Feb 14')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /pays 50/ })).not.toBeOnTheScreen();
});
