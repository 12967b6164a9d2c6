import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PRESET_SPLITS, splitAmount } from '@/core/features/buckets/split';
import { anyAction, play } from '@/core/testing/arbitraries';
import { testBudget } from '@/core/testing/testBudget';
import { carryPreview } from './carryPreview';
import { carryShortfall } from './carryShortfall';
import { paydayPreview } from './paydayPreview';

const addRent = (budget, amountCents, dueDay) =>
  budget.run('bill.add', { id: budget.newId(), name: 'Rent', amountCents, dueDay, recurring: true });

function carryBefore({ ledger, today }, payCents) {
  const unlogged = {
    shares: splitAmount(payCents, PRESET_SPLITS.balanced),
    nextPayday: paydayPreview(ledger, today, today).next,
  };
  return { payday: today, cents: carryPreview(ledger, today).cents, unlogged };
}

test('putting away a leftover that was set aside for rent falls short by what the new pay cannot cover', () => {
  const budget = testBudget();
  budget.earn(200_000);
  addRent(budget, 80_000, 20);
  budget.today = '2027-01-15';
  expect(carryShortfall(budget.ledger, budget.today, carryBefore(budget, 20_000))).toBe(70_000);
});

test('the shortfall is the same before and after logging, and is what the sweep really leaves', () => {
  const cents = fc.integer({ min: 1, max: 90_000 });
  const story = fc.array(anyAction, { minLength: 3, maxLength: 20, size: 'max' });
  fc.assert(
    fc.property(
      story,
      cents,
      cents,
      fc.integer({ min: 1, max: 28 }),
      (actions, payCents, rentCents, dueDay) => {
        const budget = testBudget();
        addRent(budget, rentCents, dueDay);
        for (const action of actions) play(budget, action);
        const { unlogged, ...carry } = carryBefore(budget, payCents);
        fc.pre(carry.cents !== 0);
        const before = carryShortfall(budget.ledger, budget.today, { ...carry, unlogged });

        budget.earn(payCents, { leftoverChoice: 'save', overspendChoice: 'save' });
        const left = carry.cents > 0 ? budget.safe().cents : budget.balances().save;
        expect(before).toBe(Math.max(0, -left));
        expect(carryShortfall(budget.ledger, budget.today, carry)).toBe(before);
      },
    ),
  );
});
