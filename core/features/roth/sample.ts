import type { Story } from '@/core/whole/sample/story';
import { yearOf } from '@/core/basics/time/day';

export function rothSample({ on, id, daysAgo }: Story): void {
  for (const [age, amountCents] of [
    [58, 12_000],
    [30, 15_000],
    [3, 7_500],
  ] as const) {
    const date = daysAgo(age);
    on(date, 'roth.add', {
      id: id('roth', age),
      amountCents,
      date,
      taxYear: yearOf(date),
      fromInvest: age > 3,
    });
  }
}
