import { BUCKETS } from '@/core/features/buckets/buckets';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import type { Category } from '@/core/features/spending/records';
import type { Story } from './story';

const split = PRESET_SPLITS.balanced;

/** Six fortnightly paychecks, oldest first. The last came three days ago. */
const PAYCHECKS = [48_620, 51_275, 44_890, 53_140, 49_715, 52_480];

/** Days after payday, merchant, category and the usual amount. */
const HABITS: [number, string, Category, number][] = [
  [0, 'Taco truck', 'food', 1_125],
  [1, 'Corner gas station', 'transport', 2_400],
  [2, 'Thrift Barn', 'shopping', 1_850],
  [3, 'Boba House', 'food', 675],
  [6, 'Starlight Cinema', 'fun', 1_400],
  [8, 'Pizza by the Slice', 'food', 950],
  [10, 'Corner gas station', 'transport', 2_150],
  [11, 'Main Street Pharmacy', 'care', 1_240],
  [12, 'Boba House', 'food', 725],
];

export function everydaySample({ on, id, daysAgo }: Story): void {
  const firstDay = daysAgo(90);
  on(firstDay, 'profile.setUp', { role: 'teen', displayName: 'Maya', split, payFrequency: 'biweekly' });
  on(firstDay, 'bucket.setStartingBalance', { bucket: 'save', amountCents: 18_000 });

  PAYCHECKS.forEach((amountCents, index) => {
    const age = 3 + 14 * (PAYCHECKS.length - 1 - index);
    const [date, incomeId] = [daysAgo(age), id('paycheck', index)];
    const paycheck = { id: incomeId, amountCents, date, source: 'Sunny Scoops', split };
    on(date, 'income.log', { ...paycheck, kind: 'paycheck', leftoverChoice: 'save' });
    for (const bucket of age > 7 ? BUCKETS : BUCKETS.slice(0, 2)) {
      on(daysAgo(age - (index % 2)), 'move.check', { incomeId, bucket, moved: true });
    }
    for (const [after, merchant, category, usual] of HABITS.filter(([after]) => after <= age)) {
      const expense = { id: id('expense', index, after), merchant, category, date: daysAgo(age - after) };
      on(expense.date, 'expense.add', {
        ...expense,
        bucket: 'spend',
        amountCents: usual + ((index * 85) % 310),
      });
    }
  });

  for (const [age, kind, source, amountCents] of [
    [38, 'gift', 'Birthday, from Grandma', 5_000],
    [22, 'side_gig', 'Dog sitting', 6_000],
  ] as const) {
    const [date, incomeId] = [daysAgo(age), id('extra', age)];
    on(date, 'income.log', { id: incomeId, amountCents, date, kind, source, split });
    for (const bucket of BUCKETS) on(date, 'move.check', { incomeId, bucket, moved: true });
  }
}
