import { dateOf } from '@/core/basics/time/day';
import { testBudget } from '@/core/testing/testBudget';
import { newId } from '@/src/platform/newId';
import { run, syncNow } from '@/src/store/budget';
import { act, expectSafe, openLink, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';

function paid() {
  const budget = testBudget();
  budget.earn(50_000);
  return budget;
}

const spend = (date) =>
  act(() =>
    run('expense.add', {
      id: newId(),
      amountCents: 1_250,
      merchant: 'Boba',
      date,
      bucket: 'spend',
      category: 'food',
    }),
  );

it('lists what is not sent yet with its amount', async () => {
  const server = await renderApp({ budget: paid() });
  server.online = false;
  await spend('2027-01-08');
  await openLink('/unsent');
  expect(await screen.findByText('Today · Boba')).toBeOnTheScreen();
  expect(screen.getByText('$12.50')).toBeOnTheScreen();
});

it('says on Home that the date is wrong, and re-dates what waits', async () => {
  const server = await renderApp({ budget: paid() });
  const sync = server.routes['POST /sync'];
  server.routes['POST /sync'] = (request) => ({ ...sync(request), now: dateOf('2027-01-08').toISOString() });
  jest.setSystemTime(dateOf('2027-01-15'));
  await spend('2027-01-15');
  expect(await screen.findByText('This device’s date is wrong')).toBeOnTheScreen();
  expect(server.ledger().all('transactions')).toEqual([]);

  jest.setSystemTime(dateOf('2027-01-08'));
  await act(syncNow);
  expect(await screen.findByText('This device’s date was wrong')).toBeOnTheScreen();
  expect(screen.queryByText('Keep the dates')).toBeNull();
  await press('Re-date and send');
  await waitFor(() => expect(server.ledger().all('transactions')).toMatchObject([{ date: '2027-01-08' }]));
  expect(screen.queryByTestId('wrong-clock')).toBeNull();
});

it('lists what a restored backup lost', async () => {
  const budget = paid();
  budget.spend(3_000, { merchant: 'Record shop' });
  const server = await renderApp({ budget });
  await expectSafe('$220.00');
  const sync = server.routes['POST /sync'];
  const RESTORED = 1_000;
  server.routes['POST /sync'] = ({ cursor, commands }) => {
    const { changes, ...answer } = sync({ cursor: 0, commands });
    if (cursor === RESTORED) return { ...answer, since: cursor, cursor, changes: [] };
    return { ...answer, cursor: RESTORED, changes: changes.filter(({ table }) => table !== 'transactions') };
  };
  await act(syncNow);
  await press('See what’s missing');
  expect(await screen.findByText('Record shop')).toBeOnTheScreen();
  await press('Clear this list');
  await press('Clear it');
  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});
