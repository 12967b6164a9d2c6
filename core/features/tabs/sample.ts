import { PRESET_SPLITS } from '@/core/features/buckets/split';
import type { Story } from '@/core/whole/sample/story';
import { dayOfMonth } from '@/core/basics/time/day';
import { divideEqually } from './shares';

export function tabSample({ on, id, daysAgo, today }: Story): void {
  const [jordan, priya, leo] = [id('person', 1), id('person', 2), id('person', 3)];
  on(daysAgo(50), 'person.add', { id: jordan, name: 'Jordan', paymentApp: 'venmo' });
  on(daysAgo(50), 'person.add', { id: priya, name: 'Priya', paymentApp: 'cashapp' });
  on(daysAgo(50), 'person.add', { id: leo, name: 'Leo' });

  const lend = (age: number, personId: string, description: string, amountCents: number): void => {
    const date = daysAgo(age);
    on(date, 'tabItem.add', { id: id('tab item', age), personId, description, amountCents, date });
  };
  const repay = (age: number, personId: string, amountCents: number): void => {
    const repayment = { id: id('repayment', age), personId, amountCents, date: daysAgo(age) };
    on(repayment.date, 'repayment.log', {
      ...repayment,
      destination: 'nowhere',
      split: PRESET_SPLITS.balanced,
    });
  };
  lend(30, leo, 'Bowling', 1_200);
  repay(26, leo, 1_200);
  lend(20, jordan, 'Concert ticket', 3_500);
  repay(12, jordan, 2_000);

  const pizza = { id: id('pizza night'), date: daysAgo(9) };
  const charge = { amountCents: 3_640, merchant: 'Pizza night', bucket: 'spend', category: 'food' } as const;
  on(pizza.date, 'expense.add', { ...pizza, ...charge });
  on(pizza.date, 'expense.split', {
    ...pizza,
    description: charge.merchant,
    sourceTxnId: pizza.id,
    ...divideEqually(charge.amountCents, [jordan, priya]),
  });

  const shared = { id: id('roommate bill'), name: 'Movie streaming', dayOfMonth: dayOfMonth(daysAgo(45)) };
  on(daysAgo(45), 'roommateBill.add', {
    ...shared,

    ...divideEqually(1_500, [jordan, priya]),
  });
  on(today, 'roommateBill.catchUp', { id: shared.id });
}
