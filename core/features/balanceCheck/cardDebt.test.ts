import { expect, it } from 'vitest';
import { importFile } from '@/core/features/statements/testing/importFile';
import { testBudget } from '@/core/testing/testBudget';
import { isCardUnchecked, knownCardDebt, usesCard } from './cardDebt';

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
  expect([budget.safe().cents, isCardUnchecked(budget.ledger)]).toEqual([15_000, false]);
  expect(budget.ledger.all('transactions')).toHaveLength(2);
});

it('asks for another check when a card turns up that the last one left out', () => {
  const budget = cardUser();
  budget.check();
  expect(usesCard(budget.ledger)).toBe(false);
  budget.today = '2027-01-18';
  importFile(budget, CARD);
  expect([isCardUnchecked(budget.ledger), usesCard(budget.ledger)]).toEqual([true, true]);
  budget.check({ cardCents: knownCardDebt(budget.ledger, budget.today) });
  expect([budget.safe().cents, isCardUnchecked(budget.ledger)]).toEqual([15_000, false]);
});

it('does not trust a statement that has grown old', () => {
  const budget = cardUser();
  importFile(budget, CARD);
  expect(['2027-01-17', '2027-01-25'].map((day) => knownCardDebt(budget.ledger, day))).toEqual([
    10_000,
    null,
  ]);
});
