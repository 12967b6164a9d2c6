import { testBudget } from '@/core/testing/testBudget';
import { press, renderApp, screen } from '@/src/testing/renderApp';

function spender() {
  const budget = testBudget();
  budget.earn(56000);
  budget.spend(1000, { merchant: 'Boba Barn' });
  budget.today = '2027-01-22';
  budget.earn(56000, { leftoverChoice: 'save' });
  budget.spend(600, { merchant: 'Boba Barn' });
  budget.spend(900, { merchant: 'Arcade', category: 'fun' });
  return budget;
}

test('Activity leads to Spending, where a category opens its entries', async () => {
  await renderApp({ url: '/activity', budget: spender() });
  await press(/^Spending\. Spent this period: \$15\.00\. \$5\.00 under an even pace/);
  await press('Food, 40% · Down $4.00, $6.00');
  expect(await screen.findByLabelText(/^Boba Barn, Today/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Arcade, Today/)).toBeNull();
});

test('earlier periods and months are a tap away', async () => {
  await renderApp({ url: '/spending', budget: spender() });
  await press('Earlier period');
  expect(screen.getByTestId('spent-total')).toHaveTextContent('$10.00');
  expect(screen.getByLabelText('Earlier period')).toBeDisabled();
  await press('Month');
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  await press('Boba Barn, 2 times, $16.00');
  expect(await screen.findByText('2 expenses')).toBeOnTheScreen();
});

test('with nothing spent, and an address that names no day, it says what to do', async () => {
  await renderApp({ url: '/spending?from=soon' });
  expect(await screen.findByText('Nothing spent yet')).toBeOnTheScreen();
});
