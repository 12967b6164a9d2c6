import { testBudget } from '@/core/testing/testBudget';
import { syncNow } from '@/src/store/budget';
import { act, expectSafe, fireEvent, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';
import { Failure } from '@/src/testing/standInServer';

function paid() {
  const budget = testBudget();
  budget.earn(50000);
  return budget;
}

it('goes from Welcome to a first split paycheck', async () => {
  const server = await renderApp({ budget: null });
  await type('email', ' Maya@Example.com ');
  await press('submit');
  await type('code', '123 456');
  await press('submit');
  for (const step of ['Continue', 'Save split', 'Continue', 'Start budgeting']) await press(step);
  expect(await screen.findByText('Log your first paycheck')).toBeOnTheScreen();

  await press('log-paycheck');
  await type('amount', '$500');
  expect(screen.getByTestId('preview-save')).toHaveTextContent('$100.00');
  await act(async () =>
    [1, 2].forEach(() => fireEvent.press(screen.getByTestId('submit'), { nativeEvent: {} })),
  );
  await press('celebration-done');

  await expectSafe('$250.00');
  expect(screen.getByTestId('bucket-invest')).toHaveTextContent('$75.00');
  await waitFor(() => expect(server.ledger().all('incomes')).toHaveLength(1));
});

it('keeps a bad amount and says why', async () => {
  await renderApp({ url: '/log-income' });
  await type('amount', '12.345');
  await press('submit');
  expect(screen.getByText('Use at most two digits after the decimal point.')).toBeOnTheScreen();
  expect(screen.getByTestId('amount')).toHaveDisplayValue('12.345');
});

it('shows "over by" offline, and sends the expense on reconnecting', async () => {
  const server = await renderApp({ budget: paid() });
  server.online = false;
  await press('add-expense');
  await type('amount', '262');
  await type('merchant', 'Shoes');
  await press('submit');
  await expectSafe('over by $12.00');
  expect(await screen.findByLabelText('1 not sent yet')).toBeOnTheScreen();

  server.online = true;
  await act(syncNow);
  expect(server.ledger().all('transactions')).toMatchObject([{ merchant: 'Shoes', amountCents: 26200 }]);
});

it('explains the figure, and takes an answer for the leftover', async () => {
  const budget = paid();
  budget.spend(5000);
  budget.today = '2027-01-22';
  budget.earn(50000);
  await renderApp({ budget });
  expect(await screen.findByText('$200.00 left from before')).toBeOnTheScreen();
  await press('Keep it');
  await expectSafe('$450.00');
  await press(/^Safe to Spend/);
  expect(await screen.findByText('+$200.00')).toBeOnTheScreen();
});

it('notices midnight while open', async () => {
  const budget = paid();
  budget.today = '2027-01-22';
  await renderApp({ budget });
  expect(await screen.findByText('It’s payday')).toBeOnTheScreen();
  jest.setSystemTime(new Date(2027, 0, 23, 0, 0, 1));
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(screen.getByText('Payday is 1 day late')).toBeOnTheScreen();
});

it('deletes an expense from Activity, with Undo', async () => {
  const budget = paid();
  budget.spend(1250);
  await renderApp({ budget, url: '/activity' });
  await press(/^Taco truck/);
  await press('Delete expense');
  await waitFor(() => expect(screen.queryByText('Taco truck')).toBeNull());
  await press('Undo');
  expect(await screen.findByText('Taco truck')).toBeOnTheScreen();
});

it('moves money between buckets, up to what is there', async () => {
  await renderApp({ budget: paid(), url: '/bucket/save' });
  await press('Move money');
  await type('amount', '101');
  await press('submit');
  expect(screen.getByText('That’s more than there is. Save has $100.00.')).toBeOnTheScreen();
  await type('amount', '30');
  await press('submit');
  expect(await screen.findByText('$70.00')).toBeOnTheScreen();
});

it("shows the server's refusal beside its field, with the input kept", async () => {
  const server = await renderApp({ budget: paid(), url: '/add-expense' });
  const accept = server.run;
  server.run = (command) =>
    command.args.merchant === 'Shoes'
      ? { id: command.id, refusal: { field: 'merchant', message: 'Not that one.' } }
      : accept(command);
  await type('amount', '20');
  await type('merchant', 'Shoes');
  await press('submit');
  await press('Take a look');
  expect(await screen.findByText('Not that one.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');

  await type('Merchant', 'Boots');
  await press('Try again');
  expect(await screen.findByText('All sent')).toBeOnTheScreen();
  expect(server.ledger().all('transactions')).toMatchObject([{ merchant: 'Boots', amountCents: 2000 }]);
});

it('returns to Welcome on a 401, and sends the outbox after the next sign-in', async () => {
  const server = await renderApp({ budget: paid(), url: '/add-expense' });
  const sync = server.routes['POST /sync'];
  await type('amount', '20');
  await type('merchant', 'Shoes');
  server.online = false;
  await press('submit');
  server.online = true;
  server.routes['POST /sync'] = () => new Failure(401, { message: 'Sign in to keep going.' });
  await act(syncNow);
  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();

  server.routes['POST /sync'] = sync;
  await type('email', 'maya@example.com');
  await press('submit');
  await type('code', '000000');
  await press('submit');
  await waitFor(() => expect(server.ledger().all('transactions')).toHaveLength(1));
});
