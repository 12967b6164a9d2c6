import { expect, it } from 'vitest';
import { rememberedCategory, suggestMerchants } from '@/core/features/spending/merchants';
import { testBudget } from '@/core/testing/testBudget';
import { activity } from './activity';

function filled() {
  const budget = testBudget();
  budget.earn(50000, { source: 'Sunny Scoops', date: '2027-01-01' });
  budget.spend(1250, { merchant: 'Café Olé', date: '2027-01-03' });
  budget.spend(120000, { merchant: 'Moe’s Bikes', bucket: 'goals', category: 'transport' });
  budget.spend(400, { merchant: 'cafe ole', category: 'fun' });
  return budget.ledger;
}

const titles = (filter) =>
  activity(filled(), { limit: 10, today: '2027-01-08', ...filter }).entries.map(({ title }) => title);

it('lists the newest first, and says when there is more', () => {
  expect(titles({})).toEqual(['cafe ole', 'Moe’s Bikes', 'Café Olé', 'Sunny Scoops']);
  expect([3, 4].map((limit) => activity(filled(), { limit }).more)).toEqual([true, false]);
});

it.each([
  [' CAFE ', ['cafe ole', 'Café Olé']],
  ["moe's", ['Moe’s Bikes']],
  ['ole food', ['Café Olé']],
  ['$12.50', ['Café Olé']],
  ['1,200', ['Moe’s Bikes']],
  ['paycheck', ['Sunny Scoops']],
  ['.*', []],
  ['moesbikes', ['Moe’s Bikes']],
  ['sunny-scoops', ['Sunny Scoops']],
  ['12,50', ['Café Olé']],
  ['1.200,00', ['Moe’s Bikes']],
  ['1/3', ['Café Olé']],
  ['01/03/2027', ['Café Olé']],
  ['1/3/26', []],
  ['2027-01-03', ['Café Olé']],
  ['Sun, Jan 3', ['Café Olé']],
  ['3rd January', ['Café Olé']],
  ['cafe jan 8, 2027', ['cafe ole']],
  ['today', ['cafe ole', 'Moe’s Bikes']],
  ['january scoops', ['Sunny Scoops']],
  ['1.03', []],
])('finds %j', (search, found) => {
  expect(titles({ search })).toEqual(found);
});

it('shows a bucket its own share of income', () => {
  expect(activity(filled(), { bucket: 'goals', limit: 10 }).entries).toMatchObject([
    { cents: 120000, direction: 'out' },
    { cents: 7500, direction: 'in' },
  ]);
});

it('remembers the latest category for a merchant, however it is spelled', () => {
  expect(rememberedCategory(filled(), 'CAFÉ OLE ')).toBe('fun');
  expect(rememberedCategory(filled(), 'Cafe')).toBeUndefined();
  expect(suggestMerchants(filled(), 'bi')).toEqual(['Moe’s Bikes']);
});

it('tells a balance check’s correction from a starting balance', () => {
  const budget = testBudget();
  budget.run('bucket.setStartingBalance', { bucket: 'spend', amountCents: 8300 });
  budget.today = '2027-01-09';
  budget.run('balance.check', { id: budget.newId(), statedCents: 9000 });
  const { entries } = activity(budget.ledger, { limit: 10 });
  expect(entries.map(({ title }) => title)).toEqual(['Balance correction', 'Starting balance']);
});
