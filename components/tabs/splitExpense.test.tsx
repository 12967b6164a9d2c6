import { divideEqually } from '@/core/features/tabs/shares';
import { tabBudget } from '@/core/features/tabs/testing/tabBudget';
import { useBudget } from '@/src/store/budget';
import { press, renderApp, screen, type } from '@/src/testing/renderApp';

const amountsIn = (table) =>
  useBudget
    .getState()
    .ledger.all(table)
    .map(({ amountCents }) => amountCents);
const stored = () => ({ spent: amountsIn('transactions'), onTabs: amountsIn('tabItems') });

async function openPizza({ isSplit }) {
  const budget = tabBudget();
  const id = budget.spend(2_000, { merchant: 'Pizza' });
  const split = { id, sourceTxnId: id, description: 'Pizza', date: budget.today };
  if (isSplit) budget.run('expense.split', { ...split, ...divideEqually(2_000, [budget.sam]) });
  await renderApp({ url: `/expense/${id}`, budget });
}

test.each([
  ['logs the expense', []],
  ['uses an expense that is logged already', [3_000]],
])('a split begun from Tabs %s', async (_, logged) => {
  const budget = tabBudget();
  for (const cents of logged) budget.spend(cents, { merchant: 'Pizza' });
  await renderApp({ url: '/tabs', budget });
  await press('Split expense');
  await type('amount', '30');
  await type('What for', 'Pizza');
  await press('Sam');
  await press('submit');
  expect(stored()).toEqual({ spent: [3_000], onTabs: [1_500] });
});

test('a split from a form takes the amount as it was changed', async () => {
  await openPizza({ isSplit: false });
  await type('amount', '30');
  await press('Split Pizza');
  await press('Sam');
  await press('Add to tabs');
  expect(stored()).toEqual({ spent: [3_000], onTabs: [1_500] });
  expect(screen.queryByText('Edit expense')).toBeNull();
});

test.each([
  ['follow a new amount', [], 1_500],
  ['can stay as they are', ['Update their tabs too'], 1_000],
])('shares %s', async (_, steps, share) => {
  await openPizza({ isSplit: true });
  await type('amount', '30');
  expect(screen.getByText('Sam $15.00')).toBeTruthy();
  for (const step of [...steps, 'submit']) await press(step);
  expect(stored()).toEqual({ spent: [3_000], onTabs: [share] });
});

test('deleting a split expense offers to take its shares, and Undo brings both back', async () => {
  await openPizza({ isSplit: true });
  await press('Delete expense');
  await press('Delete it there too');
  expect(stored()).toEqual({ spent: [], onTabs: [] });
  await press('Undo');
  expect(stored()).toEqual({ spent: [2_000], onTabs: [1_000] });
});

test('what I owe is added, paid in part, and overpaying is said first', async () => {
  const budget = tabBudget();
  await renderApp({ url: `/person?id=${budget.sam}`, budget });
  await press('I owe');
  await type('amount', '12');
  await type('What for', 'Lunch');
  await press('submit');
  await press('I paid it back');
  await type('amount', '15');
  expect(screen.getByText('That’s more than is owed, so Sam will owe $3.00.')).toBeTruthy();
  await type('amount', '5');
  await press('submit');
  expect(stored()).toEqual({ spent: [500], onTabs: [-1_200, 500] });
});

test('overpaying a tab and overdrawing Save are said before they are saved', async () => {
  const budget = tabBudget();
  budget.lend(1_000);
  budget.earn(50_000);
  await renderApp({ url: `/repayment?personId=${budget.sam}`, budget });
  await type('amount', '25');
  expect(screen.getByText('That’s more than is owed, so you will owe $15.00.')).toBeTruthy();

  screen.unmount();
  await renderApp({ url: '/add-expense?bucket=save', budget });
  await type('amount', '130');
  expect(screen.getByText('This takes Save to $30.00 below zero.')).toBeTruthy();
});
