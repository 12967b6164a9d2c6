import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { anySplit } from '@/core/testing/arbitraries';
import { totalOf } from './buckets';
import { formatSplit, parsePercent, personalityOf, PRESET_SPLITS, splitAmount } from './split';
import { splitProblem } from './splitSchema';

it('has the four personalities', () => {
  expect(Object.values(PRESET_SPLITS).map(formatSplit)).toEqual([
    '60/15/10/15',
    '30/40/15/15',
    '50/20/15/15',
    '35/15/10/40',
  ]);
  expect(personalityOf({ spend: 30, save: 40, invest: 15, goals: 15 })).toBe('saver');
  expect(personalityOf({ spend: 40, save: 30, invest: 15, goals: 15 })).toBe('custom');
});

it('gives the leftover cents of 333.33 at Saver to Save', () => {
  expect(splitAmount(33333, PRESET_SPLITS.saver)).toEqual({
    spend: 9999,
    save: 13336,
    invest: 4999,
    goals: 4999,
  });
});

it('always sums to the income, and rounds every bucket but Save down', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_CENTS }), anySplit, (cents, split) => {
      const shares = splitAmount(cents, split);
      expect(totalOf(shares)).toBe(cents);
      for (const bucket of ['spend', 'invest', 'goals']) {
        expect(shares[bucket]).toBe(Number((BigInt(cents) * BigInt(split[bucket])) / 100n));
      }
    }),
    { numRuns: 1000 },
  );
});

it('names what is wrong with a split', () => {
  const withSpend = (typed) => splitProblem({ ...PRESET_SPLITS.balanced, spend: parsePercent(typed) });
  expect(withSpend(' 50 % ')).toBeNull();
  expect(withSpend('45')).toBe('Your split must total 100. Add 5 more.');
  expect(withSpend('60')).toBe('Your split must total 100. Take away 10.');
  for (const typed of ['50.5', '-5', '101', 'half'])
    expect(withSpend(typed)).toBe('Use whole numbers from 0 to 100.');
});
