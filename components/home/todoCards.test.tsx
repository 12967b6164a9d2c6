import { testBudget } from '@/core/testing/testBudget';
import { expectSafe, press, renderApp, screen, type } from '@/src/testing/renderApp';

it('moves money into Spend when bills cost more than it gets', async () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Rent',
    amountCents: 90_000,
    dueDay: 1,
    recurring: true,
  });
  await renderApp({ budget });
  await press('Move money');
  await type('amount', '40');
  await press('Move it');
  expect(screen.getByTestId('bucket-spend')).toHaveTextContent('$290.00');
  expect(screen.getByTestId('bucket-save')).toHaveTextContent('$60.00');
});

it('counts a paycheck that was logged twice once, and Undo brings it back', async () => {
  const budget = testBudget();
  budget.earn(50_000, { source: 'Café' });
  budget.earn(50_000, { source: 'Café' });
  await renderApp({ budget });
  expect(await screen.findByText(/^You logged \$500\.00 as “Café” twice, on Jan 8\./)).toBeOnTheScreen();
  await press('Count it once');
  await expectSafe('$250.00');
  await press('Undo');
  await expectSafe('$500.00');
});
