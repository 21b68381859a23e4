import { memberEndpoints } from '@kaurimi/core/api/members';
import { refusals } from '@kaurimi/core/api/refusals';
import { savingsEndpoints } from '@kaurimi/core/api/savings';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createMemoryBackend } from './support/memoryBackend';
import { buildPage } from './support/records';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backend;
let child;

function changeSavings(signedCoins) {
  return Object.assign(child, {
    spendable: child.spendable - signedCoins,
    savings: child.savings + signedCoins,
  });
}

beforeEach(() => {
  backend = createMemoryBackend();
  child = Object.assign(backend.child, {
    spendable: 40,
    savings: 200,
    goalBalance: 100,
    interestRatePct: 5,
    interestBasisPoints: 500,
  });
  backend.handle(savingsEndpoints.getInterest, () => ({
    nextPayment: { date: '2027-04-01', coins: 10 },
    totalInterest: 17,
  }));
  backend.handle(savingsEndpoints.listHistory, () =>
    buildPage([{ startDate: '2027-03-01', principal: 283, interest: 17 }]),
  );
  backend.handle(savingsEndpoints.deposit, ({ body }) => changeSavings(body.coins));
  backend.handle(savingsEndpoints.withdraw, ({ body }) => changeSavings(-body.coins));
  backend.handle(memberEndpoints.update, ({ body }) => Object.assign(child, body));
});

describe('Savings', () => {
  const renderSavings = () => renderApp(backend, child, { path: 'savings' });
  const findSavingsBalance = async (coins) =>
    within(await screen.findByLabelText('In savings')).findByLabelText(`${coins} coins`);

  async function openDeposit(coinsText) {
    await renderSavings();
    await pressControl('Put in');
    await fillField('Number of coins', coinsText);
  }

  test('shows the next interest payment with its date', async () => {
    await renderSavings();
    expect(await screen.findByLabelText('Next payment')).toHaveTextContent(/\+10.*Thursday, April 1/);
  });

  test('says how many coins are missing before interest pays', async () => {
    child.savings = 12;
    await renderSavings();
    expect(await screen.findByText('With 8 more coins saved, interest starts to pay.')).toBeVisible();
  });

  test('the chart separates principal from interest', async () => {
    await renderSavings();
    expect(await screen.findByRole('img', { name: /Mar: Put in 283, Added by interest 17/ })).toBeVisible();
  });

  test('a move is previewed with its effect on interest', async () => {
    await openDeposit('40');
    expect(await screen.findByText('Next interest: 12')).toBeVisible();
  });

  test('a preset deposits without typing', async () => {
    await renderSavings();
    await pressControl('Put in');
    await pressControl('All 40', 'radio');
    await pressControl('Move to savings');
    expect(await findSavingsBalance(240)).toBeVisible();
  });

  test('a withdrawal accepts Bengali digits', async () => {
    await renderSavings();
    await pressControl('Take out');
    await fillField('Number of coins', '৫০');
    await pressControl('Move out of savings');
    expect(await findSavingsBalance(150)).toBeVisible();
  });

  test('a double tap deposits once', async () => {
    await openDeposit('5');
    const button = screen.getByRole('button', { name: 'Move to savings' });
    fireEvent.press(button);
    fireEvent.press(button);
    await waitFor(() => expect(screen.queryByLabelText('Number of coins')).not.toBeOnTheScreen());
    expect(backend.listCalls(savingsEndpoints.deposit)).toHaveLength(1);
  });

  test('an amount above the balance names what is available', async () => {
    await openDeposit('41');
    await pressControl('Move to savings');
    expect(await screen.findByText('There are only 40 coins to move.')).toBeVisible();
  });

  test('a refusal keeps the typed amount', async () => {
    backend.refuse(savingsEndpoints.deposit, refusals.insufficientBalance, { required: 30, available: 2 });
    await openDeposit('30');
    await pressControl('Move to savings');
    await screen.findByText('Not enough coins: 30 needed, 2 available.');
    expect(screen.getByLabelText('Number of coins')).toHaveDisplayValue('30');
  });

  test('locked savings offer no withdrawal form', async () => {
    child.savingsLocked = true;
    await renderSavings();
    await pressControl('Take out');
    await screen.findByText('Savings are locked. Only a parent can unlock them.');
    expect(screen.queryByLabelText('Number of coins')).not.toBeOnTheScreen();
  });

  test('a deposit into locked savings warns that the coins cannot come out', async () => {
    child.savingsLocked = true;
    await openDeposit('5');
    const sheet = screen.getByLabelText('Put coins into savings');
    expect(within(sheet).getByText(/none come out until a parent opens the lock/)).toBeVisible();
  });

  describe('after an offline deposit', () => {
    beforeEach(async () => {
      await openDeposit('30');
      backend.isReachable = false;
      await pressControl('Move to savings');
      await waitFor(() => expect(screen.queryByLabelText('Number of coins')).not.toBeOnTheScreen());
    });

    test('the move is listed beside the confirmed balance', async () => {
      expect(screen.getByText('30 coins into savings')).toBeVisible();
      expect(await findSavingsBalance(200)).toBeVisible();
    });

    test('the queued coins cannot be deposited again', async () => {
      await pressControl('Put in');
      expect(await screen.findByRole('radio', { name: 'All 10' })).toBeVisible();
    });
  });

  test("a child cannot open another member's savings", async () => {
    await renderApp(backend, child, { path: `savings?memberId=${backend.parent.id}` });
    expect(await screen.findByText('Only a parent can do this.')).toBeVisible();
  });
});

describe('SavingsSettings', () => {
  const renderSettings = (viewer = backend.parent) =>
    renderApp(backend, viewer, { path: `savings-settings?memberId=${child.id}` });

  test("previews a year's interest in money", async () => {
    await renderSettings();
    await fillField('Interest rate (%)', '1');
    expect(await screen.findByText('Costs you $2.40 over a year')).toBeVisible();
  });

  test('the preview includes coins in goals when they count', async () => {
    await renderSettings();
    await fillField('Interest rate (%)', '1');
    await pressControl('Coins in goals count too', 'switch');
    expect(await screen.findByText('Costs you $3.60 over a year')).toBeVisible();
  });

  test('warns about 20% a week even while savings are empty', async () => {
    child.savings = 0;
    await renderSettings();
    await fillField('Interest rate (%)', '20');
    await pressControl('Every week', 'radio');
    expect(await screen.findByText(/^This rate is very high\. Left untouched, 100 coins/)).toBeVisible();
  });

  test('a rate above 20 names the limit', async () => {
    await renderSettings();
    await fillField('Interest rate (%)', '25');
    await pressControl('Save');
    expect(await screen.findByText('It can be at most 20.')).toBeVisible();
  });

  test('sends only the edited fields', async () => {
    await renderSettings();
    await fillField('Interest rate (%)', '2.5');
    await pressControl('Lock savings', 'switch');
    await pressControl('Save');
    await waitFor(() => expect(screen.queryByLabelText('Interest rate (%)')).not.toBeOnTheScreen());
    expect(backend.listCalls(memberEndpoints.update)[0].body).toEqual({
      interestRatePct: 2.5,
      savingsLocked: true,
    });
  });

  test('a child cannot open it', async () => {
    await renderSettings(child);
    expect(await screen.findByText('Only a parent can do this.')).toBeVisible();
  });
});
