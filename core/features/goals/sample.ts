import type { Story } from '@/core/whole/sample/story';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { GoalIcon } from './records';

interface SampleGoal {
  name: string;
  icon: GoalIcon;
  targetCents: Cents;
  age: number;
  dueIn: number | null;
}

// The sample's moves fill them.
// prettier-ignore
const GOALS: SampleGoal[] = [
  { name: 'Concert tickets', icon: 'tickets', targetCents: 9_000, age: 74, dueIn: null },
  { name: 'Headphones', icon: 'music', targetCents: 22_000, age: 66, dueIn: 45 },
  { name: 'First car', icon: 'car', targetCents: 120_000, age: 40, dueIn: 420 },
  { name: 'Beach trip', icon: 'travel', targetCents: 18_000, age: 35, dueIn: null },
];

export function goalSample({ on, id, daysAgo }: Story): void {
  for (const { age, dueIn, ...goal } of GOALS) {
    const targetDate = dueIn === null ? null : daysAgo(-dueIn);
    on(daysAgo(age), 'goal.add', {
      ...goal,
      id: id('goal', goal.name),
      targetDate,
      startingCents: 0,
      startingSource: 'bucket',
    });
  }
}
