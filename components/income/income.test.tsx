import { testBudget } from '@/core/testing/testBudget';
import { expectSafe, openLink, press, renderApp, screen, type } from '@/src/testing/renderApp';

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

it('takes the payday that was missed as the date, and asks before a far later one starts the count again', async () => {
  const budget = paid();
  budget.today = '2027-01-27';
  await renderApp({ budget, url: '/log-income' });
  expect(await screen.findByText('That makes your next payday Fri, Feb 5.')).toBeOnTheScreen();
  await press('Today');
  expect(screen.getByText('That makes your next payday Wed, Feb 10.')).toBeOnTheScreen();
  await press('Keep Fri, Feb 5 as payday');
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

it.each([500, 20])('asks whether ten times the usual pay of $%d is right', async (usual) => {
  const budget = testBudget();
  budget.earn(100 * usual);
  budget.today = '2027-01-22';
  const server = await renderApp({ budget, url: '/log-income' });
  await type('amount', `${usual}0`);
  for (const step of ['submit', 'Fix it']) await press(step);
  expect(screen.getByText(`Your pay is usually about $${usual}.00.`)).toBeOnTheScreen();
  expect(server.ledger().all('incomes')).toHaveLength(1);
});

it('asks once whether a new source is another job, then picks the job that is due', async () => {
  const budget = paid();
  budget.today = '2027-01-09';
  await renderApp({ budget });
  await press('log-paycheck');
  await type('amount', '120');
  await type('From (optional)', 'Pool');
  expect(screen.getByLabelText('Another job')).toBeChecked();
  for (const step of ['Every week', 'submit', 'celebration-done']) await press(step);
  await expectSafe('$310.00');
  expect(screen.getByText(/Payday Sat, Jan 16$/)).toBeOnTheScreen();

  await press('log-paycheck');
  expect(screen.getByLabelText('Pool')).toBeChecked();
  expect(screen.queryByText(/another job/)).toBeNull();
  await press('Diner');
  expect(screen.getByDisplayValue('Diner')).toBeOnTheScreen();
});

it('shows what goes to rent, and offers only the rest as a leftover', async () => {
  const budget = testBudget({ payFrequency: 'weekly' });
  budget.earn(70_000);
  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Rent',
    amountCents: 85_000,
    dueDay: 1,
    recurring: true,
  });
  budget.today = '2027-01-15';
  await renderApp({ budget, url: '/log-income' });
  await type('amount', '700');
  expect(screen.getByText('$137.50 left from before')).toBeOnTheScreen();
  expect(screen.getByText('Rent: $425 of $850')).toBeOnTheScreen();
  for (const step of ['Save it', 'submit', 'celebration-done']) await press(step);
  await expectSafe('$137.50');
});

it('leaves the leftover answer as it was when an edit is not saved', async () => {
  const budget = paid();
  budget.today = '2027-01-22';
  const id = budget.earn(50_000, { leftoverChoice: 'spend' });
  await renderApp({ budget, url: `/income/${id}` });
  for (const step of ['Save it', 'Back', 'Leave']) await press(step);
  await expectSafe('$500.00');
  await openLink(`/income/${id}`);
  for (const step of ['Save it', 'submit']) await press(step);
  await expectSafe('$250.00');
});

it('records pay from before a starting balance without making money of it', async () => {
  await renderApp({ budget: testBudget({ spendCents: 8_300 }), url: '/log-income' });
  await type('amount', '212.40');
  expect(screen.getByText('Was this part of the $83.00 you entered?')).toBeOnTheScreen();
  for (const step of ['Yesterday', 'Record it']) await press(step);
  await expectSafe('$83.00');
});

it('takes tips for earned money, unless the user says otherwise', async () => {
  await renderApp({ budget: paid(), url: '/log-income?kind=gift' });
  await type('From (optional)', 'Saturday tips');
  expect(screen.getByLabelText('Side gig')).toBeChecked();
  await type('From (optional)', 'Tipton');
  expect(screen.getByLabelText('Gift')).toBeChecked();
  await press('Refund');
  await type('From (optional)', 'Tips');
  expect(screen.getByLabelText('Refund')).toBeChecked();
});

it.each(['', 'Tips'])(
  'a night’s tips logged as a paycheck from “%s” move no payday and owe no bill a share',
  async (source) => {
    const budget = testBudget();
    budget.earn(40_000);
    const insurance = { name: 'Insurance', amountCents: 54_000, recurring: true, every: 'half_year' };
    budget.run('bill.add', { id: budget.newId(), ...insurance, dueOn: '2027-03-03' });
    budget.today = '2027-01-17';
    await renderApp({ budget, url: '/log-income' });
    await type('amount', '62');
    await type('From (optional)', source);
    for (const step of ['submit', 'celebration-done']) await press(step);
    await expectSafe('$96.00');
    expect(screen.getByText(/Payday Fri, Jan 22$/)).toBeOnTheScreen();
  },
);

it.each([
  ['Campus', '1100', 'Another job'],
  ['Campus', '510', 'Same as Diner'],
  ['Diner overtime', '1100', 'Same as Diner'],
])('on payday, takes %s paying %s for: %s', async (source, amount, answer) => {
  await renderApp({ budget: Object.assign(paid(), { today: '2027-01-22' }), url: '/log-income' });
  await type('amount', amount);
  await type('From (optional)', source);
  expect(screen.getByLabelText(answer)).toBeChecked();
});

it('ends a job from its late payday, and takes the next source for a new one', async () => {
  await renderApp({ budget: Object.assign(paid(), { today: '2027-01-25' }) });
  for (const step of ['Change payday', 'I left this job']) await press(step);
  expect(screen.queryByText(/days late/)).toBeNull();
  await press('log-paycheck');
  await type('From (optional)', 'Campus');
  expect(screen.getByLabelText('Another job')).toBeChecked();
});

it.each([1, 2])('with %d jobs, asks about a paycheck that is typed again without its cents', async (jobs) => {
  const budget = testBudget();
  budget.earn(42_044);
  if (jobs > 1) budget.run('job.add', { id: budget.newId(), name: 'Tips', payFrequency: 'varies' });
  budget.today = '2027-01-09';
  await renderApp({ budget, url: '/log-income' });
  await type('amount', '420');
  await press('submit');
  expect(screen.getByText('You already logged this $420.44 for Jan 8.')).toBeOnTheScreen();
});

it('takes an overspend from the new pay unless told otherwise, so that bill money is not offered to spend', async () => {
  const budget = paid();
  budget.spend(28_000);
  budget.today = '2027-01-22';
  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Phone',
    amountCents: 4_000,
    dueDay: 25,
    recurring: true,
  });
  await renderApp({ budget, url: '/log-income' });
  await type('amount', '500');
  for (const step of ['submit', 'celebration-done']) await press(step);
  await expectSafe('$180.00');
});
