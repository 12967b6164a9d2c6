import fc from 'fast-check';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { addDays } from '@/core/basics/time/day';

export const anySplit = fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100)).map((cuts) => {
  const [a, b, c] = [...cuts].sort((x, y) => x - y);
  return { spend: a, save: b - a, invest: c - b, goals: 100 - c };
});

const bucket = fc.constantFrom(...BUCKETS);

/** One everyday action. `play` it on a test budget. */
export const anyAction = fc.record({
  kind: fc.constantFrom(
    'paycheck',
    'paycheck',
    'gift',
    'refund',
    'expense',
    'expense',
    'transfer',
    'start',
    'answer',
    'edit',
    'delete',
    'restore',
    'wait',
  ),
  amountCents: fc.integer({ min: 1, max: 90_000 }),
  daysAgo: fc.nat(40),
  pick: fc.nat(),
  split: anySplit,
  bucket,
  other: bucket,
  leftoverChoice: fc.constantFrom(null, 'spend', 'save', 'goals'),
  overspendChoice: fc.constantFrom(null, 'spend', 'save'),
});

export function play(budget, action) {
  const { kind, amountCents, daysAgo, pick, split, bucket, other, leftoverChoice, overspendChoice } = action;
  const date = addDays(budget.today, -daysAgo);
  const entries = budget.history.filter(({ name }) => name === 'income.log' || name === 'expense.add');
  const entry = entries[pick % entries.length];

  if (kind === 'wait') budget.today = addDays(budget.today, daysAgo);
  else if (kind === 'expense') budget.spend(amountCents, { date, bucket: pick % 2 ? 'spend' : bucket });
  else if (kind === 'transfer')
    budget.attempt('transfer.add', { id: budget.newId(), fromBucket: bucket, toBucket: other, amountCents });
  else if (kind === 'start') budget.run('bucket.setStartingBalance', { bucket, amountCents });
  else if (kind === 'answer')
    budget.attempt('period.answerCarry', {
      periodStart: budget.safe().period.start,
      leftoverChoice,
      overspendChoice,
    });
  else if (['paycheck', 'gift', 'refund'].includes(kind))
    budget.earn(amountCents, { kind, date, split, returnedTo: bucket, leftoverChoice, overspendChoice });
  else if (entry)
    budget.attempt(`${entry.name.split('.')[0]}.${kind}`, { id: entry.args.id, amountCents, date });
}
