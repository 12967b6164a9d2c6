import { testBudget } from '@/core/testing/testBudget';
import { expectSafe, press, renderApp, screen, type } from '@/src/testing/renderApp';

/** Paid 500 on Friday, Jan 8. */
function paid() {
  const budget = testBudget();
  budget.earn(50_000, { source: 'Diner' });
  return budget;
}

it('asks before logging the same paycheck twice, and keeps the form on a no', async () => {
  const server = await renderApp({ budget: paid() });
  await press('log-paycheck');
  await press('$500 · Diner');
  await press('submit');
  await press('Cancel');
  expect(screen.getByText('This one is already logged, so it wasn’t added.')).toBeOnTheScreen();
  expect(server.ledger().all('incomes')).toHaveLength(1);

  for (const step of ['submit', 'Yes, I got it twice', 'celebration-done']) await press(step);
  await expectSafe('$500.00');
});

it('offers the payday that was missed, so that a late entry moves no later payday', async () => {
  const budget = paid();
  budget.today = '2027-01-25';
  await renderApp({ budget, url: '/log-income' });
  expect(await screen.findByText('That makes your next payday Mon, Feb 8.')).toBeOnTheScreen();
  await press('Fri, Jan 22');
  expect(screen.getByText('That makes your next payday Fri, Feb 5.')).toBeOnTheScreen();
});

it('says that the morning’s spending is the new period’s, and when Save cannot cover an overspend', async () => {
  const budget = paid();
  budget.spend(48_000);
  budget.today = '2027-01-22';
  budget.spend(1_200);
  await renderApp({ budget, url: '/log-income' });
  await type('amount', '500');
  expect(screen.getByText('The $12.00 you spent on payday comes out of this paycheck.')).toBeOnTheScreen();
  await press('Cover from Save');
  expect(screen.getByText('Covering it leaves Save $30.00 below zero.')).toBeOnTheScreen();
  await type('amount', '650');
  expect(screen.queryByText(/below zero/)).toBeNull();
});

it('sends a refund back to its bucket without the four-bucket show', async () => {
  await renderApp({ budget: paid(), url: '/log-income' });
  await type('amount', '20');
  for (const step of ['Refund', 'Back to Spend', 'submit']) await press(step);
  expect(await screen.findByText('$20.00 is back in Spend.')).toBeOnTheScreen();
  expect(screen.queryByTestId('celebration-done')).toBeNull();
  await expectSafe('$270.00');
});

it('lets a second job’s pay leave payday where it was, and warns before its bill money is put away', async () => {
  const budget = paid();
  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Car',
    amountCents: 20_000,
    dueDay: 20,
    recurring: true,
  });
  budget.today = '2027-01-12';
  await renderApp({ budget, url: '/log-income' });
  await type('amount', '100');
  await press('Save it');
  expect(screen.getByText('Putting it away leaves you over by $150.00.')).toBeOnTheScreen();
  for (const step of ['Keep it', 'Keep Fri, Jan 22 as payday', 'submit', 'celebration-done'])
    await press(step);
  expect(await screen.findByText('$10.00 a day · Payday Fri, Jan 22')).toBeOnTheScreen();
});
