import { testBudget } from '@/core/testing/testBudget';
import { expectSafe, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';

function paid() {
  const budget = testBudget();
  budget.earn(50000, { date: '2027-01-05' });
  return budget;
}

function withRent() {
  const budget = paid();
  const id = budget.run('bill.add', {
    id: budget.newId(),
    name: 'Rent',
    amountCents: 8500,
    dueDay: 10,
    recurring: true,
  });
  return { budget, id };
}

const stored = (server, rows) =>
  waitFor(() => expect(server.ledger().all('transactions')).toMatchObject(rows));

test('an amount is enough, and "Save and add another" keeps the date', async () => {
  const server = await renderApp({ budget: paid() });
  await press('add-expense');
  await type('amount', '4.50');
  await press('Yesterday');
  await press('Save and add another');
  expect(await screen.findByText('Saved Expense, $4.50.')).toBeTruthy();
  await type('amount', '6');
  await press('Save expense');
  await expectSafe('$239.50');
  await stored(server, Array(2).fill({ merchant: '', date: '2027-01-07' }));
});

test('a frequent purchase fills the form in one tap', async () => {
  const budget = paid();
  for (const date of ['2027-01-06', '2027-01-07'])
    budget.spend(545, { merchant: 'Boba Barn', category: 'fun', date });
  const server = await renderApp({ url: '/add-expense', budget });
  await press('Boba Barn · $5.45');
  await press('Save expense');
  await stored(server, Array(3).fill({ merchant: 'Boba Barn', amountCents: 545, category: 'fun' }));
});

test('an expense of a bill’s amount offers to pay it, in one command', async () => {
  const server = await renderApp({ budget: withRent().budget });
  await press('add-expense');
  await type('amount', '85');
  await type('merchant', 'Landlord');
  await press('Mark Rent paid');
  await press('Save expense');
  await expectSafe('$165.00');
  await stored(server, [{ merchant: 'Landlord', category: 'bills' }]);
});

test.each([
  ['Yes, that was it', 1],
  ['No, add a payment', 2],
])('Mark paid asks about an expense that looks like the bill: "%s" leaves %i', async (answer, count) => {
  const { budget, id } = withRent();
  budget.spend(8500, { merchant: 'Landlord' });
  const server = await renderApp({ url: `/bill?id=${id}`, budget });
  await press(/^Mark.* paid/);
  await press(answer);
  await waitFor(() => expect(server.ledger().all('billPayments')).toHaveLength(1));
  await stored(server, Array(count).fill({ amountCents: 8500 }));
});

test('"Bought it" offers the expense that bought the goal', async () => {
  const budget = paid();
  const goal = { name: 'Headphones', targetCents: 6000, startingCents: 6000, startingSource: 'bucket' };
  const id = budget.run('goal.add', { id: budget.newId(), ...goal, targetDate: null, icon: 'music' });
  budget.spend(6000, { merchant: 'Best Buy' });
  const server = await renderApp({ url: `/goal-purchase?id=${id}`, budget });
  expect(
    await screen.findByRole('switch', { name: 'It’s my “Best Buy” expense', checked: true }),
  ).toBeTruthy();
  await press('Log purchase');
  await stored(server, [{ merchant: 'Headphones', bucket: 'goals', amountCents: 6000 }]);
});
