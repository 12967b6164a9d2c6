import type { Story } from '@/core/whole/sample/story';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { GoalIcon } from './records';

interface SampleGoal {
  name: string;
  icon: GoalIcon;
  targetCents: Cents;
  age: number;
  dueIn: number | null;
  /** Days ago, and the amount. */
  saved: [number, Cents][];
}

// prettier-ignore
const GOALS: SampleGoal[] = [
  { name: 'Concert tickets', icon: 'tickets', targetCents: 9_000, age: 73, dueIn: null, saved: [[73, 5_000], [59, 4_000]] },
  { name: 'Headphones', icon: 'music', targetCents: 22_000, age: 66, dueIn: 45, saved: [[59, 2_000], [45, 4_000], [31, 4_000], [17, 3_000], [3, 2_500]] },
  { name: 'First car', icon: 'car', targetCents: 150_000, age: 73, dueIn: 420, saved: [[73, 2_000], [45, 2_500], [31, 4_000], [17, 4_500], [3, 2_000]] },
  { name: 'Beach trip', icon: 'travel', targetCents: 18_000, age: 22, dueIn: null, saved: [[17, 1_500]] },
];

export function goalSample({ on, id, daysAgo }: Story): void {
  for (const { age, dueIn, saved, ...goal } of GOALS) {
    const goalId = id('goal', goal.name);
    const targetDate = dueIn === null ? null : daysAgo(-dueIn);
    on(daysAgo(age), 'goal.add', {
      ...goal,
      id: goalId,
      targetDate,
      startingCents: 0,
      startingSource: 'bucket',
    });
    for (const [ago, amountCents] of saved) {
      const date = daysAgo(ago);
      on(date, 'goal.contribute', { id: id('goal', goal.name, ago), goalId, amountCents, date });
    }
  }
}
