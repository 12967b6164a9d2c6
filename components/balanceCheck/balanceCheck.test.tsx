import { BUCKETS } from '@/core/features/buckets/buckets';
import { testBudget } from '@/core/testing/testBudget';
import { pickDate } from '@/src/testing/pickDate';
import { expectSafe, openLink, press, renderApp, screen, type } from '@/src/testing/renderApp';

/** Paycheck 500 with its moves done and 50 logged, nine days ago. */
function behind() {
  const budget = testBudget();
  const incomeId = budget.earn(50_000);
  for (const bucket of BUCKETS) budget.run('move.check', { incomeId, bucket, moved: true });
  budget.spend(5_000);
  return budget;
}

it('says how old the figure is, and catches up in two taps and a number', async () => {
  await renderApp({ budget: Object.assign(behind(), { today: '2027-01-17' }) });
  expect(await screen.findByText('Your figure is 9 days old')).toBeOnTheScreen();
  await press('Check my balance');
  await type('amount', '$120');
  expect(screen.getByText('$80.00')).toBeOnTheScreen();
  await press('submit');
  await expectSafe('$120.00');
  expect(screen.queryByText(/days old/)).toBeNull();
  expect(screen.getByText(/\$24\.00 left today/)).toBeOnTheScreen();
  await press('Undo');
  await expectSafe('$200.00');
});

it('asks about a missed payday and a bill that came due before it counts the gap', async () => {
  const budget = behind();
  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Phone',
    amountCents: 4_000,
    dueDay: 15,
    recurring: true,
  });
  budget.today = '2027-01-23';
  await renderApp({ budget, url: '/balance-check' });
  await type('amount', '120');
  await press('submit');
  expect(
    screen.getByText('Answer the question above first, so that nothing counts twice.'),
  ).toBeOnTheScreen();
  for (const step of ['Not yet', 'Yes, it’s paid']) await press(step);
  expect(screen.getByText('$40.00')).toBeOnTheScreen();
  await press('submit');
  await expectSafe('$120.00');
});

it('sends more than expected to Extra Money when that is what it was', async () => {
  await renderApp({ budget: behind(), url: '/balance-check' });
  await type('amount', '240');
  for (const step of ['Extra Money', 'Log it', 'Save and split', 'celebration-done']) await press(step);
  await expectSafe('$220.00');
});

it('starts a new user from what they have today, and then offers bills', async () => {
  await renderApp({ budget: null });
  await type('email', 'maya@example.com');
  await press('submit');
  await type('code', '123456');
  for (const step of ['submit', 'Continue', 'Save split', 'Continue']) await press(step);
  await type('Money you can spend now', '83');
  await pickDate('Pick a date', '2027-01-14');
  await press('Start budgeting');
  await expectSafe('$83.00');
  expect(screen.getByText('$13.83 a day · Payday Thu, Jan 14')).toBeOnTheScreen();
  await press('No bills');
  expect(screen.queryByText('Do you pay any bills?')).toBeNull();
});

it('logs missed pay on the way with no celebration, and sweeps no leftover that was really spent', async () => {
  const budget = behind();
  budget.today = '2027-01-22';
  const incomeId = budget.earn(50_000, { leftoverChoice: 'save' });
  for (const bucket of BUCKETS) budget.run('move.check', { incomeId, bucket, moved: true });
  budget.today = '2027-02-08';
  await renderApp({ budget, url: '/balance-check' });
  await press('Yes, log it');
  await type('amount', '500');
  await press('submit');
  await type('amount', '500');
  await press('submit');
  await expectSafe('$250.00');
  expect(screen.getByTestId('bucket-save')).toHaveTextContent('$500.00');
});

it('goes on with the check when the pay was not the whole difference', async () => {
  await renderApp({ budget: behind(), url: '/balance-check' });
  await type('amount', '240');
  for (const step of ['Extra Money', 'Log it']) await press(step);
  await type('How much did you get?', '100');
  for (const step of ['Save and split', 'Catch up']) await press(step);
  await expectSafe('$190.00');
});

it('does not take moves that were made and never checked off for spending', async () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.today = '2027-01-22';
  budget.earn(50_000, { leftoverChoice: 'spend' });
  await renderApp({ budget, url: '/balance-check' });
  await type('amount', '670');
  for (const step of ['Some', 'I made the moves for Jan 8']) await press(step);
  expect(screen.getByText('$80.00')).toBeOnTheScreen();
  expect(screen.queryByText(/^Made your/)).toBeNull();
  await press('submit');
  await expectSafe('$420.00');
});

it.each([
  ['Before that check', '$170.00'],
  ['After it', '$70.00'],
])('asks when a move was made that a saved check may have taken for spending: %s', async (answer, figure) => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.today = '2027-01-10';
  budget.run('balance.check', { id: budget.newId(), statedCents: 32_000 });
  budget.today = '2027-01-11';
  await renderApp({ budget });
  await press('move-save');
  expect(screen.getByText(/before your Jan 10 balance check/)).toBeOnTheScreen();
  await press(answer);
  await expectSafe(figure);
  expect(screen.getByTestId('move-save')).toBeChecked();
});

it('counts once a purchase from earlier on the day of a check', async () => {
  const budget = Object.assign(behind(), { today: '2027-01-17' });
  budget.run('balance.check', { id: budget.newId(), statedCents: 12_000 });
  await renderApp({ budget });
  await press('add-expense');
  await type('amount', '60');
  expect(screen.getByText('That leaves $60.00 safe to spend.')).toBeOnTheScreen();
  await press('Before my balance check');
  expect(screen.getByText('That leaves $120.00 safe to spend.')).toBeOnTheScreen();
  await press('submit');
  await expectSafe('$120.00');
});

it('takes off what is owed on a card, and asks for it again next time', async () => {
  await renderApp({ budget: behind(), url: '/balance-check' });
  await type('amount', '240');
  for (const step of ['I use a credit card too', 'submit']) await press(step);
  await type('What do you owe on it now?', '90');
  await press('submit');
  await expectSafe('$150.00');
  await openLink('/balance-check');
  expect(screen.getByLabelText('What do you owe on it now?')).toBeOnTheScreen();
});
