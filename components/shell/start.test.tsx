import { importInto, putAccounts } from '@/core/features/bank/testing/linkedBudget';
import { testBudget } from '@/core/testing/testBudget';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { run, syncNow, useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { readHeadStart } from '@/src/sync/headStart';
import { act, expectSafe, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';

function paidAndSpent() {
  const budget = testBudget();
  budget.earn(50000);
  budget.spend(3000, { merchant: 'Record shop' });
  return budget;
}

/** A new device whose history is held back. Its outline sums the one expense. */
async function renderOutlined(addRows = () => {}) {
  const budget = paidAndSpent();
  let sendHistory;
  const held = new Promise((resolve) => (sendHistory = resolve));
  const server = await renderApp({
    budget,
    prepare({ routes, change }) {
      change(addRows);
      const sync = routes['POST /sync'];
      const { changes } = sync({ cursor: 0, commands: [] });
      routes['POST /sync'] = (request) => held.then(() => sync(request));
      routes['GET /sync/outline'] = () => ({
        changes: changes.filter(({ table }) => table !== 'transactions'),
        earlierSpending: [{ bucket: 'spend', date: budget.today, amountCents: 3000 }],
      });
    },
  });
  return { server, sendHistory };
}

it('shows the figure and takes an expense before the history has arrived, and counts nothing twice after', async () => {
  const { server, sendHistory } = await renderOutlined();
  await expectSafe('$220.00');
  await press('add-expense');
  await type('amount', '5');
  await type('merchant', 'Boba');
  await press('submit');
  await expectSafe('$215.00');

  await act(async () => sendHistory());
  await waitFor(() => expect(server.ledger().all('transactions')).toHaveLength(2));
  await expectSafe('$215.00');
  expect(useBudget.getState().ledger.all('transactions')).toHaveLength(2);
});

it('has Activity wait for the history', async () => {
  const { sendHistory } = await renderOutlined();
  await press('Activity');
  expect(screen.getByText('Getting your history…')).toBeOnTheScreen();
  await act(async () => sendHistory());
  expect(await screen.findByLabelText('Split Record shop')).toBeOnTheScreen();
});

it('shows neither a sum as an expense nor a deposit to answer, until the history has arrived', async () => {
  const { sendHistory } = await renderOutlined((rows) => {
    putAccounts(rows, {});
    importInto(rows, [{ bankTxnId: 'a', amountCents: 1500, date: rows.today, descriptor: 'VENMO JORDAN' }]);
  });
  await screen.findByText('Recent activity');
  expect(screen.queryByText('Spending that day')).toBeNull();
  expect(screen.queryByText(/\$15\.00/)).toBeNull();
  await act(async () => sendHistory());
  expect(await screen.findByText(/\$15\.00/)).toBeOnTheScreen();
});

it('opens from the stored rows alone only while nothing waits to be sent', async () => {
  const server = await renderApp({ budget: paidAndSpent() });
  const headStart = () => readHeadStart(deviceStorage, useSession.getState().session.user.id);
  await screen.findByText('Record shop');
  await act(syncNow);
  expect((await headStart()).rows.ledger.all('transactions')).toMatchObject([{ amountCents: 3000 }]);

  server.online = false;
  await act(() => run('profile.edit', { hideAmounts: true }));
  expect(await headStart()).toBeNull();
});

it('brings a hidden tab up to date when it is selected again', async () => {
  const budget = paidAndSpent();
  const server = await renderApp({ budget });
  await press('Activity');
  budget.spend(2000, { merchant: 'Cinema' });
  server.run(budget.history.at(-1));
  await act(syncNow);
  expect(await screen.findByLabelText('Split Cinema')).toBeOnTheScreen();
  await press('Home');
  await expectSafe('$200.00');
});
