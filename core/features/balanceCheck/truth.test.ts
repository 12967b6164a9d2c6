import { expect, it } from 'vitest';
import { seededRandom } from '@/core/testing/seededRandom';
import { gapOf } from './gap';
import { carelessLife } from './testing/carelessLife';

const SEEDS = Array.from({ length: Number(process.env.LIVES ?? 20) }, (_, seed) => seed + 1);

it.each(['spend', 'save'])(
  'a careless user who catches up in any order ends with the true figure, with leftovers to %s',
  (leftoverChoice) => {
    for (const seed of SEEDS) {
      const { budget, real, checks } = carelessLife(seededRandom(seed), leftoverChoice);
      const { cents, billsCents } = budget.safe();
      // The next phone bill is all that is set aside, if it is due before payday.
      expect([cents + billsCents, billsCents % 4_300], `seed ${seed}`).toEqual([
        real.bankCents - real.cardCents,
        0,
      ]);
      // A leftover that was put away can follow a late entry, and then a check makes up the difference.
      if (leftoverChoice !== 'spend') continue;
      const unexplainedCents = checks.reduce((sum, id) => sum + gapOf(budget.ledger, { id }), 0);
      expect(unexplainedCents, `seed ${seed}`).toBe(0);
    }
  },
);
