import { testBudget } from '@/core/testing/testBudget';
import { press, renderApp, screen, type } from '@/src/testing/renderApp';

test('a contribution can go to last year', async () => {
  await renderApp({ url: '/roth' });
  await press('2026');
  await press('Add contribution');
  await type('amount', '75');
  await press('Save anyway');
  expect(await screen.findByText('Saved for 2026.')).toBeTruthy();
  expect(screen.getByLabelText('Today, $75.00')).toBeTruthy();
});

test('a year with no limit says so', async () => {
  await renderApp({ url: '/roth', budget: testBudget({ today: '2040-06-01' }) });
  expect(await screen.findByText('No limit for 2040 yet')).toBeTruthy();
});

test('after April 15 there is no tax year to pick', async () => {
  await renderApp({ url: '/roth-contribution', budget: testBudget({ today: '2027-04-16' }) });
  await type('amount', '75');
  expect(screen.queryByText('Counts for tax year')).toBeNull();
  await press('submit');
  expect(await screen.findByText('Saved for 2027.')).toBeTruthy();
});

test('pay before tax that take-home has overtaken asks to be updated', async () => {
  const budget = testBudget();
  budget.run('roth.setGrossIncome', { taxYear: 2027, amountCents: 40_000 });
  budget.earn(50_000);
  await renderApp({ url: '/roth', budget });
  await press('Update it');
  await type('amount', '620');
  await press('submit');
  expect(screen.queryByText(/out of date/)).toBeNull();
});
