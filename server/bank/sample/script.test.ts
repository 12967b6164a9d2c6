import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkedBudget } from '@/core/features/bank/testing/linkedBudget';
import { addDays } from '@/core/basics/time/day';
import { HISTORY_DAYS, statement } from './script';

test('linked on any day, the sample has a paycheck, two purchases and one subscription, which stays the only one', () => {
  fc.assert(
    fc.property(fc.nat(730), (offset) => {
      const start = addDays('2027-01-01', offset);
      const bank = linkedBudget({ today: start });
      expect(bank.receive(statement('sample-checking', start, addDays(start, -HISTORY_DAYS), start))).toBe(1);
      expect(bank.spent()).toEqual([645, 1240]);
      expect(bank.all('detectedSubscriptions')).toMatchObject([{ merchant: 'Tunebox', amountCents: 999 }]);

      expect(bank.receive(statement('sample-checking', start, start, bank.wait(42)))).toBe(3);
      expect(bank.all('detectedSubscriptions')).toHaveLength(1);
    }),
    { numRuns: 30 },
  );
});
