import { goalBudget } from '@/core/features/goals/testing/goalBudget';
import { expectSafe, press, renderApp, screen, type } from '@/src/testing/renderApp';

test('a bad target gets a message and keeps the name, then the goal is listed', async () => {
  await renderApp({ url: '/goals' });
  await press('New goal');
  await type('Name', 'Bike');
  await type('Target', '12.345');
  await press('submit');
  expect(screen.getByText('Use at most two digits after the decimal point.')).toBeTruthy();
  await type('Target', '$300');
  await press('submit');
  expect(await screen.findByLabelText('Bike, $0 of $300, Just started')).toBeTruthy();
});

test('money is taken back, and a deleted entry comes back with Undo', async () => {
  const budget = goalBudget();
  const id = budget.addGoal(100_000);
  budget.contribute(id, 5_000);
  await renderApp({ url: `/goal?id=${id}`, budget });
  await press('Take back');
  await type('amount', '20');
  await press('submit');
  expect(await screen.findByTestId('goal-saved')).toHaveTextContent('$30.00');
  await press(/^Taken back/);
  await press('Delete entry');
  expect(await screen.findByTestId('goal-saved')).toHaveTextContent('$50.00');
  await press('Undo');
  expect(screen.getByTestId('goal-saved')).toHaveTextContent('$30.00');
});

test('Projections charts the chosen bucket and says its figures', async () => {
  const budget = goalBudget({ today: '2027-11-01' });
  budget.earn(50_000);
  await renderApp({ url: '/projections', budget });
  expect(await screen.findByLabelText('Save: $100.00 today, projected $200.00 by Dec 31')).toBeTruthy();
  await press('Invest');
  expect(screen.getByLabelText('Invest: $75.00 today, projected $150.00 by Dec 31')).toBeTruthy();
});

test('a finished goal is no longer due', async () => {
  const budget = goalBudget();
  const id = budget.addGoal(5_000, { targetDate: '2027-04-10' });
  budget.contribute(id, 4_000);
  await renderApp({ url: `/goal?id=${id}`, budget });
  expect(await screen.findByText('saved of $50 · due Apr 10')).toBeTruthy();
  await press('Add money');
  await type('amount', '10');
  await press('submit');
  expect(await screen.findByText('saved of $50', { includeHiddenElements: true })).toBeTruthy();
});

test('Home offers Goals money from before a goal was made, and one tap adds it', async () => {
  const budget = goalBudget();
  budget.run('move.check', { incomeId: budget.earn(50_000), bucket: 'goals', moved: true });
  budget.addGoal(1_000_000, { name: 'Car' });
  await renderApp({ budget });
  await press('$75.00 is ready for a goal, Add it to Car');
  expect(await screen.findByText('Car +$75')).toBeTruthy();
});

test('the starting balance that a goal brought opens that goal', async () => {
  const budget = goalBudget();
  budget.addGoal(50_000, { name: 'Car', startingCents: 4_000, startingSource: 'outside' });
  await renderApp({ url: '/activity', budget });
  await press(/^Starting balance/);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Car');
});

test('buying a goal for more than it holds is said first', async () => {
  const budget = goalBudget();
  const id = budget.addGoal(4_000, { startingCents: 4_000, startingSource: 'outside' });
  await renderApp({ url: `/goal-purchase?id=${id}`, budget });
  await type('amount', '55');
  expect(screen.getByText(/^That’s \$15\.00 more than this goal holds/)).toBeTruthy();
});

test('a goal that is typed in as an expense comes out of Goals, and leaves Safe to Spend alone', async () => {
  const budget = goalBudget();
  const id = budget.addGoal(8_000, { name: 'Headphones' });
  budget.earn(50_000);
  budget.contribute(id, 7_500);
  await renderApp({ budget });
  await press('add-expense');
  await type('amount', '70');
  await type('merchant', 'headphones ');
  expect(screen.getByText('It’s my “Headphones” goal')).toBeTruthy();
  await press('submit');
  await press('celebration-done');
  await expectSafe('$250.00');
  expect(screen.getByTestId('bucket-goals')).toHaveTextContent('$5.00');
});

test('the Roth IRA asks whether small pay is an allowance, which is not earned', async () => {
  const budget = goalBudget();
  budget.earn(2_000);
  await renderApp({ url: '/roth', budget });
  expect(await screen.findByTestId('roth-earned')).toHaveTextContent(/\$20$/);
  await press(/^My pay is an allowance/);
  expect(screen.getByTestId('roth-earned')).toHaveTextContent(/\$0$/);
});
