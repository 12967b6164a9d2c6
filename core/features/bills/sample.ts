import type { Story } from '@/core/whole/sample/story';
import { addDays, addMonths, dayOfMonth } from '@/core/basics/time/day';
import { LAST_DUE_DAY } from './records';
import { firstDueOn } from './dueDates';

/** Name, amount, and about how many days from today it is next due. */
const MONTHLY: [string, number, number][] = [
  ['Phone plan', 2_500, 5],
  ['Climbing gym', 1_800, 26],
];

export function billSample({ on, id, daysAgo, today }: Story): void {
  const addedOn = daysAgo(80);
  for (const [name, amountCents, dueIn] of MONTHLY) {
    const billId = id('bill', name);
    const dueDay = Math.min(LAST_DUE_DAY, dayOfMonth(addDays(today, dueIn)));
    on(addedOn, 'bill.add', { id: billId, name, amountCents, dueDay, recurring: true });
    for (let dueOn = firstDueOn(dueDay, addedOn); dueOn <= today; dueOn = addMonths(dueOn, 1)) {
      on(dueOn, 'bill.pay', { billId, dueOn });
    }
  }
  const yearbook = { id: id('bill', 'yearbook'), name: 'Yearbook', amountCents: 4_500 };
  on(daysAgo(6), 'bill.add', { ...yearbook, recurring: false, dueOn: addDays(today, 19) });
}
