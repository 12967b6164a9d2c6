import { goalBudget } from '@/core/features/goals/testing/goalBudget';
import { openLink, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';

function payday() {
  const budget = goalBudget();
  budget.addGoal(20_000, { name: 'Headphones', dueIn: 56 });
  budget.addGoal(50_000, { name: 'Car' });
  budget.earn(50_000);
  return budget;
}

test('checking the Goals move fills the goals, which say when they should be reached', async () => {
  await renderApp({ budget: payday() });
  await press('move-goals');
  await screen.findByText('Headphones +$40 · Car +$35');
  await openLink('/goals');
  await screen.findByLabelText(/^Headphones, \$40 of \$200, .*Should still get there Mar 5$/);
  expect(screen.getByText('10% of the way to $700')).toBeTruthy();
});

test('the user’s own shares are previewed, and must total 100', async () => {
  const server = await renderApp({ url: '/goal-shares', budget: payday() });
  await press('My own shares');
  await type('Car', '80%');
  expect(screen.getByText('Shares must total 100. These come to 130.')).toBeTruthy();
  await type('Headphones', '20');
  expect(screen.getByText('$60.00')).toBeTruthy();
  await press('submit');
  await waitFor(() =>
    expect(server.ledger().all('goalFundings')).toMatchObject([
      { shares: [{ percent: 20 }, { percent: 80 }] },
    ]),
  );
});

test('the Invest move offers a Roth contribution, which comes out of Invest', async () => {
  await renderApp({ budget: payday() });
  await press('move-invest');
  await press('Record it');
  await press('submit');
  await waitFor(() => expect(screen.getByTestId('bucket-invest')).toHaveTextContent('$0.00'));
  expect(screen.getByText('Nothing logged today. Spend anything?')).toBeOnTheScreen();
});

test('a finished checklist keeps the Roth offer that the goals’ toast took the place of', async () => {
  await renderApp({ budget: payday() });
  await press(/^Done all/);
  await press('celebration-done');
  await press('Invested it in a Roth IRA? Record it');
  expect(screen.getByTestId('amount')).toHaveDisplayValue('75');
});
