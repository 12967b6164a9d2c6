import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { foundSubscriptions } from '../figures';
import { payeeId } from '../records';
import { linkedBudget } from '../testing/linkedBudget';
import { formerKeyOf } from './formerKey';

function storePayee(budget, direction, key, daysAgo, amountCents, fields = {}) {
  const sightings = daysAgo.map((days) => ({
    bankTxnId: `old-${days}`,
    date: addDays(budget.today, -days),
    amountCents,
  }));
  const payee = { id: payeeId(direction, key), sightings, notPaycheck: false, lastEntryId: null, ...fields };
  budget.change((rows) => rows.put('bankPayees', payee));
}

test.each([
  ['TST* NOODLE BAR TOLEDO OH', 'noodle bar toledo'],
  ['Deposit from CORNER MARKET PAYROLL', 'deposit from corner market'],
  ['Recurring Card Purchase 02/11 Hulu CA', 'recurring card purchase'],
])('1.1.0 stored %s as "%s"', (descriptor, key) => {
  expect(formerKeyOf(descriptor)).toBe(key);
});

test('a subscription that was dismissed under its former key stays dismissed', () => {
  const budget = linkedBudget();
  storePayee(budget, 'debit', 'iron gym toledo', [90, 60, 30], 1500);
  budget.change((rows) =>
    rows.put('detectedSubscriptions', {
      id: budget.newId(),
      merchant: 'Iron Gym Toledo',
      merchantKey: 'iron gym toledo',
      amountCents: 1500,
      intervalDays: 30,
      lastSeen: addDays(budget.today, -30),
      state: 'dismissed',
      billId: null,
    }),
  );
  for (let month = 0; month < 3; month += 1) {
    budget.receive([budget.debit(1500, { descriptor: 'IRON GYM TOLEDO OH' })]);
    budget.wait(30);
  }
  expect(foundSubscriptions(budget.ledger)).toEqual([]);
  expect(budget.all('detectedSubscriptions')).toMatchObject([
    { merchantKey: 'iron gym', state: 'dismissed' },
  ]);
});

test.each([
  [false, 1],
  [true, 0],
])('a payer keeps their history, and "not a paycheck" being %s', (notPaycheck, found) => {
  const budget = linkedBudget();
  storePayee(budget, 'credit', 'deposit from corner market', [14], 40000, { notPaycheck });
  const deposit = budget.credit(40000, { descriptor: 'Deposit from CORNER MARKET PAYROLL' });
  expect(budget.receive([deposit])).toBe(found);
});

test('a key that stood for every shop is handed to none', () => {
  const budget = linkedBudget();
  storePayee(budget, 'debit', 'recurring card purchase', [60, 30], 999);
  budget.receive([budget.debit(999, { descriptor: 'Recurring Card Purchase 02/11 Hulu CA' })]);
  expect(foundSubscriptions(budget.ledger)).toEqual([]);
});
