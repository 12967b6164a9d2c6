import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { sumCents } from '@/core/basics/money/sum';
import { divideEqually, MAX_PARTICIPANTS } from './shares';
import { tabBudget } from './testing/tabBudget';

const attemptSplit = (budget, division, fields = {}) =>
  budget.attempt('expense.split', {
    id: budget.newId(),
    description: 'Pizza',
    date: budget.today,
    ...division,
    ...fields,
  });

test('equal shares sum to the total, and the odd cents fall to the owner', () => {
  expect(divideEqually(1_000, ['a', 'b'])).toMatchObject({
    ownCents: 334,
    shares: [{ cents: 333 }, { cents: 333 }],
  });
  const [total, others] = [MAX_CENTS, MAX_PARTICIPANTS].map((max) => fc.integer({ min: 1, max }));
  fc.assert(
    fc.property(total, others, (totalCents, count) => {
      const { ownCents, shares } = divideEqually(totalCents, Array.from({ length: count }, String));
      expect(shares.reduce((sum, { cents }) => sum + cents, ownCents)).toBe(totalCents);
      expect(new Set(shares.map(({ cents }) => cents)).size).toBe(1);
      expect(ownCents - shares[0].cents).toBe(totalCents % (count + 1));
    }),
  );
});

test('custom shares are saved only when they sum to the total', () => {
  const cents = fc.integer({ min: 3, max: 1_000_000 });
  fc.assert(
    fc.property(
      cents,
      cents,
      fc.nat(5_000),
      fc.integer({ min: -2, max: 2 }),
      (first, second, ownCents, gap) => {
        const budget = tabBudget();
        const shares = [
          { personId: budget.sam, cents: first },
          { personId: budget.ana, cents: second },
        ];
        const refusal = attemptSplit(budget, {
          totalCents: first + second + ownCents + gap,
          ownCents,
          shares,
        });
        const distance = `$0.0${Math.abs(gap)} ${gap > 0 ? 'left to share out' : 'more than the total'}.`;
        expect(refusal).toEqual(gap === 0 ? null : { field: 'shares', message: distance });
        expect(sumCents(budget.ledger.all('tabItems'))).toBe(gap === 0 ? first + second : 0);
      },
    ),
  );
});

test('splitting a charge keeps the whole debit, makes items for the others, and happens once', () => {
  const budget = tabBudget();
  budget.earn(50_000);
  const sourceTxnId = budget.spend(1_000);
  const division = divideEqually(1_000, [budget.sam, budget.ana]);
  expect(attemptSplit(budget, division, { sourceTxnId })).toBeNull();
  expect(budget.safe().cents).toBe(24_000);
  expect(attemptSplit(budget, division, { sourceTxnId }).message).toBe('That expense is already split.');
  expect(budget.ledger.all('tabItems').map(({ amountCents }) => amountCents)).toEqual([333, 333]);

  for (const { id } of budget.ledger.all('tabItems')) budget.run('tabItem.delete', { id });
  expect(attemptSplit(budget, division, { sourceTxnId })).toBeNull();
});

test('a split needs live people, each once, with at least a cent each', () => {
  const budget = tabBudget();
  const { sam, ana } = budget;
  budget.run('person.delete', { id: ana });
  const divisions = [
    [900, []],
    [900, [sam, sam]],
    [1, [sam]],
    [900, [sam, ana]],
  ];
  for (const [totalCents, people] of divisions) {
    expect(attemptSplit(budget, divideEqually(totalCents, people)).field).toBe('shares');
  }
  expect(budget.ledger.all('tabItems')).toEqual([]);
});
