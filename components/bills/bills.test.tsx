import { testBudget } from '@/core/testing/testBudget';
import { expectSafe, press, renderApp, screen, type, waitFor } from '@/src/testing/renderApp';
import { pickDate } from '@/src/testing/pickDate';

function withPhoneBill() {
  const budget = testBudget();
  budget.run('bill.add', {
    id: budget.newId(),
    name: 'Phone',
    amountCents: 4_000,
    dueDay: 15,
    recurring: true,
  });
  return budget;
}

test('a bad amount is named beside its field, and the bill saves once it is fixed', async () => {
  const server = await renderApp({ url: '/bills' });
  await press('Add a bill');
  await type('amount', '12.345');
  await type('Name', 'Field trip');
  await press('Just once');
  await pickDate('Pick a date', '2027-01-08');
  await press('submit');
  expect(screen.getByText('Use at most two digits after the decimal point.')).toBeTruthy();
  expect(screen.getByDisplayValue('Field trip')).toBeTruthy();

  await type('amount', '12.34');
  await press('submit');
  await press('Mark paid: Field trip');
  expect(screen.getByLabelText('Field trip, Paid Jan 8, $12.34')).toBeTruthy();
  await waitFor(() => expect(server.ledger().all('transactions')).toMatchObject([{ amountCents: 1_234 }]));
});

test('a bill can be edited, deleted and brought back', async () => {
  await renderApp({ url: '/bills', budget: withPhoneBill() });
  await press(/^Phone, Due/);
  await press('Edit bill');
  await pickDate('Jan 15', '2027-01-20');
  await press('submit');
  await press('Delete bill');
  expect(screen.getByText('No bills yet')).toBeTruthy();
  await press('Undo');
  expect(screen.getByLabelText('Phone, Due Wed, Jan 20, $40.00')).toBeTruthy();
});

test.each([
  ['$40', [], '$210.00'],
  ['$40', ['Mark Phone paid'], '$170.00'],
  ['55', [], '$155.00'],
  ['55', ['Mark Phone paid'], '$195.00'],
])('a $40 bill typed as an expense of %s, pressing %j, leaves %s', async (amount, presses, safe) => {
  const budget = withPhoneBill();
  budget.earn(50_000);
  await renderApp({ budget });
  await press('add-expense');
  await type('amount', amount);
  await type('merchant', 'phone bill');
  for (const label of [...presses, 'submit']) await press(label);
  await expectSafe(safe);
});

test('a double tap on Home pays one due date, and a later tap the next', async () => {
  const budget = withPhoneBill();
  budget.today = '2027-03-15';
  await renderApp({ budget });
  const tap = () => press('Mark paid: Phone', { pageX: 80, pageY: 500 });
  await tap();
  await tap();
  expect(screen.getByText('Overdue since Feb 15.')).toBeTruthy();
  jest.setSystemTime(Date.now() + 1_000);
  await tap();
  expect(screen.getByText('Due today.')).toBeTruthy();
});

test('on day one, Home asks for the usual pay and holds what it will not cover', async () => {
  const budget = testBudget({ payFrequency: 'weekly' });
  budget.run('bucket.setStartingBalance', { bucket: 'spend', amountCents: 80_000 });
  budget.run('period.correctPayday', { lastPaidOn: null, date: '2027-01-12' });
  const rent = { name: 'Rent', amountCents: 85_000, recurring: true, every: 'month', dueOn: '2027-01-15' };
  budget.run('bill.add', { id: budget.newId(), ...rent });
  await renderApp({ budget });
  await press('Enter usual pay');
  await type('amount', '700');
  await press('submit');
  await expectSafe('$300.00');
});
