import { describe, expect, test } from 'vitest';
import { linkedBudget } from '@/core/features/bank/testing/linkedBudget';
import { readStatement } from './readStatement';
import { importFile, undoImport } from './testing/importFile';
import { bytesOf } from './testing/layouts';

const wallet = (...rows) => ['Date,TimeZone,Name,Type,Status,Total', ...rows].join('\n');
const pays = (day, dollars) => `01/${day}/2027,PST,Zip Fuel,General Payment,Completed,-${dollars}.00`;
const draws = (day, dollars, status = 'Completed') =>
  `01/${day}/2027,PST,,General Card Deposit,${status},${dollars}.00`;

/** Spend holds $250. Today is Jan 15. */
function paid() {
  const budget = linkedBudget();
  budget.earn(50000);
  budget.today = '2027-01-15';
  return budget;
}

const CHARGES = {
  'the linked bank': (budget, count) =>
    budget.receive(
      Array.from({ length: count }, () => budget.debit(500, { descriptor: 'PAYPAL *ZIP FUEL', daysAgo: 2 })),
    ),
  'a bank’s file': (budget, count) =>
    importFile(budget, `Date,Description,Amount${'\n01/13/2027,PAYPAL *ZIP FUEL,-5.00'.repeat(count)}`),
};

describe.each(
  Object.keys(CHARGES).flatMap((source) => [
    [source, 'before'],
    [source, 'after'],
  ]),
)('with charges from %s %s the wallet’s file', (source, order) => {
  test.each([
    ['a partly funded payment', [pays(12, 20), draws(12, 5)], 1, 2000],
    ['one whose top-up is pending', [pays(12, 20), draws(12, 5, 'Pending')], 1, 2000],
    ['one beside a wholly funded one', [pays(12, 20), draws(12, 5), pays(12, 5), draws(12, 5)], 2, 2500],
    ['one after $5 paid from the balance', [pays(11, 5), pays(12, 20), draws(12, 5)], 1, 2500],
  ])('%s counts once', (_, rows, charges, cents) => {
    const budget = paid();
    const steps = [() => CHARGES[source](budget, charges), () => importFile(budget, wallet(...rows))];
    for (const step of order === 'before' ? steps : steps.reverse()) step();
    importFile(budget, wallet(...rows));
    expect([budget.safe().cents, budget.questions(), budget.waiting()]).toEqual([25000 - cents, [], []]);
  });
});

test('a later payment of the top-up’s amount counts too', () => {
  const budget = paid();
  CHARGES['the linked bank'](budget, 1);
  importFile(budget, wallet(pays(12, 20), draws(12, 5)));
  importFile(budget, wallet(pays(14, 5)));
  expect(budget.safe().cents).toBe(22500);
});

test('Undo makes the bank’s line spending again', () => {
  const budget = paid();
  CHARGES['the linked bank'](budget, 1);
  expect(importFile(budget, wallet(pays(12, 20), draws(12, 5)))).toEqual({ new: 1, transfer: 1 });
  undoImport(budget);
  expect(budget.spent()).toEqual([500]);
});

test('a top-up that failed, or has no payment, is skipped', () => {
  const { topUps, skipped } = readStatement(
    bytesOf(wallet(pays(12, 20), draws(12, 5, 'Denied'), draws(13, 5))),
  );
  expect([topUps, skipped.length]).toEqual([[], 2]);
});
