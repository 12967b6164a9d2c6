import { tabBudget } from '@/core/features/tabs/testing/tabBudget';
import { press, renderApp, screen, type } from '@/src/testing/renderApp';

test('a sheet asks before Close drops what was typed, and keeps it', async () => {
  await renderApp({ url: '/tabs', budget: tabBudget() });
  await press('Split expense');
  await press('Close');
  expect(screen.queryByText('Leave without saving?')).toBeNull();

  await press('Split expense');
  await type('amount', '33');
  await press('Someone new');
  await type('Their name', 'Leo');
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByTestId('amount')).toHaveDisplayValue('33');
  expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Leo');
  await press('Close');
  await press('Leave');
  expect(screen.queryByTestId('amount')).toBeNull();
});

test('deleting from a form with edits asks nothing, and Undo brings back what was saved', async () => {
  const budget = tabBudget();
  budget.lend(1_250);
  await renderApp({ url: `/person?id=${budget.sam}`, budget });
  await press(/^Pizza night,/);
  await type('amount', '99');
  await press('Delete item');
  expect(screen.getByText('Deleted that item.')).toBeTruthy();
  expect(screen.getByText('Start the tab')).toBeTruthy();
  await press('Undo');
  expect(screen.getByLabelText('Pizza night, Today, $12.50')).toBeTruthy();
});

test.each([
  ['/goal-form', /^Name your goal/],
  ['/bill-form', 'Enter an amount.'],
  ['/roommate-bill', 'Enter an amount.'],
  ['/person-form', 'Enter their name.'],
])('an empty %s is refused at its first field', async (url, message) => {
  await renderApp({ url });
  await press('submit');
  expect(screen.getByText(message)).toBeTruthy();
});
