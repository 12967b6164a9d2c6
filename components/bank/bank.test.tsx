import { setOnline } from 'expo-network';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { importInto, putAccounts } from '@/core/features/bank/testing/linkedBudget';
import { NO_PLAN } from '@/core/features/plans/standing';
import { useBudget } from '@/src/store/budget';
import { testBudget } from '@/core/testing/testBudget';
import {
  act,
  currentRoute,
  openLink,
  press,
  renderApp,
  screen,
  type,
  waitFor,
} from '@/src/testing/renderApp';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'success' })),
  maybeCompleteAuthSession: jest.fn(),
}));

const line = (bankTxnId, amountCents, date, descriptor) => ({ bankTxnId, amountCents, date, descriptor });
const STATEMENT = [
  line('a', 50000, '2026-12-25', 'CORNER MARKET'),
  line('b', 50000, '2027-01-08', 'CORNER MARKET'),
  line('c', -1200, '2027-01-08', 'SQ *TACO LOCO'),
  ...['2026-11-04', '2026-12-04', '2027-01-04'].map((date) => line(date, -999, date, 'TUNEBOX.COM')),
];

function link(server, account = {}) {
  server.change((rows) => {
    putAccounts(rows, account);
    importInto(rows, STATEMENT);
  });
}

function open({
  url = '/bank',
  budget = testBudget(),
  provider = 'real',
  until = '2027-02-08',
  account = null,
}) {
  return renderApp({
    url,
    budget,
    prepare(server) {
      const covers = [{ id: budget.newId(), name: 'Dana', until: `${until}T00:00:00.000Z` }];
      server.change((rows) =>
        rows.put('planStatuses', { ...NO_PLAN, id: rows.userId, covers, updatedAt: rows.at }),
      );
      if (account) link(server, account);
      server.routes['GET /api/bank'] = () => ({ provider, sampleBehaviour: null });
      server.routes['POST /api/bank/link'] = () => ({ url: 'https://bank.example/connect' });
      server.routes['POST /api/bank/sync'] = () => {
        if (!account) link(server);
        return { ok: true, accounts: 2 };
      };
    },
  });
}

test('linking opens the bank’s page, then offers the paycheck and the subscription', async () => {
  const server = await open({});
  await press('link-bank');
  expect(await screen.findByText('Checking ••4821')).toBeTruthy();
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://bank.example/connect', 'teenbudget://bank');

  await press('Keep Tunebox');
  await press('Split it');
  await waitFor(() => expect(server.ledger().all('allocations')).toHaveLength(4));
  expect(server.ledger().all('bills')).toMatchObject([{ name: 'Tunebox' }]);
});

test('the return from the bank’s page, which Android also sends as a link, opens no second Bank screen', async () => {
  await open({});
  let close;
  openAuthSessionAsync.mockImplementationOnce(() => new Promise((resolve) => (close = resolve)));
  await press('link-bank');
  await openLink('teenbudget://bank');
  await act(async () => close({ type: 'success', url: 'teenbudget://bank' }));
  expect(await screen.findByText('Checking ••4821')).toBeTruthy();
  await press('Back');
  expect(currentRoute().name).toBe('/');
});

test('a link is finished when the network comes back, if it dropped on the way from the bank’s page', async () => {
  const server = await open({});
  const connect = (online) => ((server.online = online), setOnline(online));
  openAuthSessionAsync.mockImplementationOnce(async () => connect(false));
  await press('link-bank');
  await screen.findAllByText(/Offline/);
  await act(async () => connect(true));
  expect(await screen.findByText('Checking ••4821')).toBeTruthy();
});

test('"Not a paycheck" leaves the deposit on Home to be placed', async () => {
  await open({ url: '/', account: {} });
  await press('Not a paycheck');
  await press('Back to Spend');
  await waitFor(() => expect(screen.getByTestId('safe-to-spend')).toHaveTextContent('$488.00'));
});

test('coming back to the app syncs, but not twice in a minute', async () => {
  AppState.addEventListener.mockClear();
  const server = await open({ url: '/', account: {} });
  await screen.findByTestId('found-paycheck');
  const syncs = () => server.calls.filter((call) => call === 'POST /api/bank/sync').length;
  const comeBack = () =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, heard]) => heard('active')));
  await act(async () => void (await jest.advanceTimersByTimeAsync(1000)));
  const before = syncs();

  jest.setSystemTime(Date.now() + 600_000);
  await comeBack();
  await comeBack();
  await waitFor(() => expect(syncs()).toBe(before + 1));
});

test('an expense that joined a bank charge can be separated', async () => {
  const budget = testBudget();
  const id = budget.spend(1200, { merchant: 'Taco Loco' });
  const server = await open({ url: `/expense/${id}`, budget, account: {} });
  await press('Separate them');
  await press('Count as two');
  await waitFor(() => expect(server.ledger().all('transactions')).toHaveLength(2));
});

test('an expense typed after its charge came in is asked about, and then counts once', async () => {
  const server = await open({ url: '/', account: {} });
  await press('add-expense');
  await type('amount', '12');
  await type('merchant', 'Lunch');
  await press('Save expense');
  await press('Count it once');
  await waitFor(() =>
    expect(server.ledger().all('transactions')).toMatchObject([{ merchant: 'Lunch', bankTxnId: 'c' }]),
  );
});

test('undoing a goal’s purchase that joined a bank charge keeps the charge', async () => {
  const budget = testBudget();
  const goal = { name: 'Taco Loco', targetCents: 1200, targetDate: null, icon: 'star' };
  const id = budget.run('goal.add', {
    id: budget.newId(),
    ...goal,
    startingCents: 1200,
    startingSource: 'outside',
  });
  budget.run('goal.buy', { id, amountCents: 1200, date: budget.today });
  await open({ url: `/goal?id=${id}`, budget, account: {} });
  await press('Undo purchase');
  await press('Undo it');
  expect(await screen.findByText('You did it!')).toBeTruthy();
  const { ledger } = useBudget.getState();
  expect(ledger.where('transactions', 'merchant', 'Taco Loco')).toMatchObject([
    { origin: 'bank', bucket: 'spend' },
  ]);
});

test('a lapsed plan pauses sync and keeps the accounts', async () => {
  const server = await open({ until: '2027-01-01', account: {} });
  expect(await screen.findByText('Bank sync is paused')).toBeTruthy();
  expect(screen.getByText('Checking ••4821')).toBeTruthy();
  expect(server.calls).not.toContain('POST /api/bank/sync');
});

test('with no provider it says so, and offers nothing to link', async () => {
  await open({ provider: 'none' });
  expect(await screen.findByText(/isn’t available yet/)).toBeTruthy();
  expect(screen.queryByTestId('link-bank')).toBeNull();
});

test('Home says that sync is paused for as long as a linked bank has no plan', async () => {
  await open({ url: '/', until: '2026-11-01', account: {} });
  expect(await screen.findByText('Bank sync is paused')).toBeTruthy();
});
