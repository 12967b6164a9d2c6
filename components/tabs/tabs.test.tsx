import { Share } from 'react-native';
import { tabBudget } from '@/core/features/tabs/testing/tabBudget';
import { act, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';

test('an expense is split from Tabs, and a name that was typed but not added is not dropped', async () => {
  await renderApp({ url: '/tabs', budget: tabBudget() });
  await press('Split expense');
  await type('amount', '10');
  await type('What for', 'Pizza');
  await press('Sam');
  await press('Someone new');
  await type('Their name', 'Leo');
  await press('submit');
  expect(screen.getByLabelText('Leo, Owes you, $3.33')).toBeTruthy();
  expect(screen.getByLabelText('Sam, Owes you, $3.33')).toBeTruthy();
});

test('a nudge opens the share sheet with the amount', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const budget = tabBudget();
  budget.lend(1_250);
  await renderApp({ url: `/person?id=${budget.sam}`, budget });
  await press('Nudge');
  await press('submit');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('$12.50 for Pizza night') });
});

test('a deleted person comes back with their tab', async () => {
  const budget = tabBudget();
  budget.lend(1_250);
  await renderApp({ url: '/tabs', budget });
  await press(/^Sam, Owes you/);
  await press('Edit person');
  await press('Delete person');
  expect(screen.getByText('Sam still owes you $12.50')).toBeTruthy();
  await press('Delete anyway');
  expect(screen.queryByLabelText(/^Sam/)).toBeNull();
  await press('Undo');
  expect(screen.getByLabelText('Sam, Owes you, $12.50')).toBeTruthy();
});

test('roommate items are caught up on opening, and again at midnight', async () => {
  const budget = tabBudget({ today: '2024-01-01' });
  budget.shareMonthly(9);
  budget.today = '2027-01-08';
  const server = await renderApp({ url: '/tabs', budget });
  const months = () => server.ledger().where('tabItems', 'personId', budget.sam).length;
  await waitFor(() => expect(months()).toBe(36));

  jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 58));
  await act(async () => jest.advanceTimersByTime(10_000));
  await waitFor(() => expect(months()).toBe(37));
});

test('a nudge shows the link as the handle is typed, and shares what it shows', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const budget = tabBudget();
  budget.lend(1_250);
  budget.run('person.edit', { id: budget.sam, paymentApp: 'cashapp' });
  await renderApp({ url: `/person?id=${budget.sam}`, budget });
  await press('Nudge');
  await type('Your Cashtag', '$Maya');
  expect(screen.getByLabelText('Your Cashtag')).toHaveDisplayValue('Maya');
  const message = screen.getByText(/cash\.app\/\$maya\/12\.50$/).props.children;
  await press('submit');
  expect(share).toHaveBeenLastCalledWith({ message });
});

test('a name that has a tab already is refused, except as that person’s own', async () => {
  await renderApp({ url: '/tabs', budget: tabBudget() });
  await press('Add person');
  await type('Name', ' sam ');
  await press('submit');
  expect(screen.getByText(/^Sam already has a tab/)).toBeTruthy();
  await type('Name', 'sam b');
  await press('submit');
  await press('Edit person');
  await type('Name', 'Sam B');
  await press('submit');
  expect(screen.getByRole('heading', { name: 'Sam B' })).toBeTruthy();
});

test.each([
  ['nowhere', []],
  ['save', [{ bucket: 'save', amountCents: 750 }]],
])('an overpayment that went to %s is paid back from there', async (destination, expenses) => {
  const budget = tabBudget();
  budget.lend(1_250);
  budget.repay(2_000, destination);
  const server = await renderApp({ url: `/person?id=${budget.sam}`, budget });
  await press('I paid it back');
  await press('submit');
  expect(screen.getByText('Settled')).toBeTruthy();
  await waitFor(() => expect(server.ledger().all('tabItems')).toHaveLength(2));
  await waitFor(() => expect(server.ledger().all('transactions')).toMatchObject(expenses));
});

test('a roommate bill is put in Bills as it is made', async () => {
  const server = await renderApp({ url: '/roommate-bill', budget: tabBudget() });
  await type('amount', '1,800');
  await type('Name', 'Rent');
  await type('Day of the month', '31');
  for (const step of ['Sam', 'submit']) await press(step);
  await waitFor(() =>
    expect(server.ledger().all('bills')).toMatchObject([
      { name: 'Rent', amountCents: 180_000, lateDueDay: 31 },
    ]),
  );
});

test('splitting a charge that a roommate bill already shares is not offered', async () => {
  const budget = tabBudget();
  budget.shareMonthly(8);
  budget.spend(6_000, { merchant: 'internet' });
  await renderApp({ url: '/activity', budget });
  await press('Split internet');
  expect(await screen.findByText('Internet is split already')).toBeTruthy();
  expect(screen.queryByLabelText('Add to tabs')).toBeNull();
  await press('This is a different charge');
  expect(screen.getByLabelText('Add to tabs')).toBeTruthy();
});

test('a roommate who pays before the bill is due is ahead, and the money goes back to Spend', async () => {
  const budget = tabBudget();
  budget.shareMonthly(20);
  const server = await renderApp({ url: `/person?id=${budget.sam}`, budget });
  await press('Log repayment');
  await type('amount', '20');
  expect(screen.getByText('That’s $20.00 ahead, toward Internet on Jan 20.')).toBeTruthy();
  await press('submit');
  expect(screen.getByText('Paid ahead')).toBeTruthy();
  await waitFor(() =>
    expect(server.ledger().all('incomes')).toMatchObject([{ amountCents: 2_000, returnedTo: 'spend' }]),
  );
});

test.each([1_300, 1_200])('12.80 paid back as %i cents can be called even', async (paidCents) => {
  const budget = tabBudget();
  budget.lend(1_280);
  budget.repay(paidCents);
  await renderApp({ url: `/person?id=${budget.sam}`, budget });
  await press('Call it even');
  expect(screen.getByText('Settled')).toBeTruthy();
});

test('names typed together are several people', async () => {
  await renderApp({ url: '/tabs', budget: tabBudget() });
  await press('Split expense');
  await type('amount', '40');
  await type('What for', 'Tacos');
  await press('Someone new');
  await type('Their name', 'sam, Leo and Andy');
  for (const step of ['Add', 'submit']) await press(step);
  for (const name of ['Sam', 'Leo', 'Andy'])
    expect(screen.getByLabelText(`${name}, Owes you, $10.00`)).toBeTruthy();
});
