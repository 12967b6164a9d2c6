import { expect, it } from 'vitest';
import { importFile, undoImport } from '@/core/features/statements/testing/importFile';
import { testBudget } from '@/core/testing/testBudget';
import { knownCardDebt, usesCard } from './cardDebt';

const CARD = [
  'Transaction Date,Post Date,Description,Category,Type,Amount,Memo',
  '01/02/2027,01/02/2027,Payment Thank You-Mobile,,Payment,55.00,',
  '01/10/2027,01/11/2027,SHELL OIL 5744,Gas,Sale,-38.20,',
  '01/15/2027,01/16/2027,UCHI AUSTIN,Food,Sale,-61.80,',
].join('\n');

/** 250 in the bank, and 100 spent on a card, of which 38.20 was typed. */
function cardUser() {
  const budget = testBudget({ spendCents: 25_000 });
  budget.today = '2027-01-17';
  budget.spend(3_820, { date: '2027-01-10', merchant: 'Shell' });
  const check = (more = {}) =>
    budget.run('balance.check', { id: budget.newId(), statedCents: 25_000, ...more });
  return Object.assign(budget, { check });
}

it('counts what is owed on a card once, whether or not its statement follows', () => {
  const budget = cardUser();
  budget.check({ cardCents: 10_000 });
  expect([budget.safe().cents, usesCard(budget.ledger)]).toEqual([15_000, true]);
  budget.today = '2027-01-18';
  importFile(budget, CARD);
  expect(budget.safe().cents).toBe(15_000);
  expect(budget.ledger.all('transactions')).toHaveLength(2);
});

it('takes off the debt of a card that the last check left out, until its statement is undone', () => {
  const budget = cardUser();
  budget.check();
  expect([budget.safe().cents, usesCard(budget.ledger)]).toEqual([25_000, false]);
  budget.today = '2027-01-18';
  importFile(budget, CARD);
  expect([budget.safe().cents, usesCard(budget.ledger)]).toEqual([15_000, true]);
  expect(budget.ledger.all('transfers')).toHaveLength(1);
  undoImport(budget);
  expect([budget.safe().cents, usesCard(budget.ledger)]).toEqual([25_000, false]);
});

it.each([
  ['for these purchases', '01/12/2027,01/12/2027,Payment Thank You-Mobile,,Payment,38.20,', 21_180, 15_000],
  ['for older ones', '01/09/2027,01/09/2027,Payment Thank You-Mobile,,Payment,70.00,', 18_000, 8_000],
])('counts a payment %s from before that check once', (_, payment, statedCents, cents) => {
  const budget = cardUser();
  budget.check({ statedCents });
  budget.today = '2027-01-18';
  importFile(budget, `${CARD}\n${payment}`);
  expect(budget.safe().cents).toBe(cents);
  budget.check({ statedCents, cardCents: knownCardDebt(budget.ledger, budget.today) });
  expect(budget.safe().cents).toBe(cents);
});

it('leaves alone a later check that was told the debt, and a leftover that was put away meanwhile', () => {
  const budget = cardUser();
  budget.check();
  budget.today = '2027-01-22';
  budget.earn(50_000, { leftoverChoice: 'save' });
  importFile(budget, CARD);
  expect([budget.safe().cents, budget.balances().save]).toEqual([15_000, 35_000]);
  budget.check({ statedCents: 75_000, cardCents: 10_000 });
  undoImport(budget);
  expect([budget.safe().cents, budget.balances().save]).toEqual([15_000, 35_000]);
});

it('does not trust a statement that has grown old', () => {
  const budget = cardUser();
  importFile(budget, CARD);
  expect(['2027-01-17', '2027-01-25'].map((day) => knownCardDebt(budget.ledger, day))).toEqual([
    10_000,
    null,
  ]);
});
