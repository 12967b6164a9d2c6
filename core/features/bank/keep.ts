import { addBill } from '@/core/features/bills/addBill';
import { dueDateIn, timingFrom } from '@/core/features/bills/dueDates';
import type { Bill } from '@/core/features/bills/records';
import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day, dayOfMonth } from '@/core/basics/time/day';
import { dateAt, indexFrom, monthsIn } from '@/core/basics/time/repeat';
import { intervalOf, SLACK_DAYS } from './patterns';
import type { DetectedSubscription } from './records';
import { bestFirst, compareMoney, type Likeness, RANKS } from './sameMoney';
import { billMoney } from './sides';

/** The charge after the last one seen. One that is a little late is still expected. */
function nextChargeOn({ lastSeen, intervalDays }: DetectedSubscription, today: Day): Day {
  const repeat = { every: intervalOf(intervalDays), from: lastSeen };
  return dateAt(repeat, Math.max(1, indexFrom(repeat, addDays(today, -SLACK_DAYS))));
}

/** Makes a bill that repeats as the subscription does, from its next charge. */
export function billSubscription(
  context: CommandContext,
  subscription: DetectedSubscription,
  { name, matchMerchant }: Pick<Bill, 'name' | 'matchMerchant'>,
): void {
  const { amountCents, intervalDays, lastSeen } = subscription;
  const id = nameId('subscription bill', subscription.id, lastSeen);
  const every = intervalOf(intervalDays);
  const timing = timingFrom(nextChargeOn(subscription, context.today), every, true);
  // A charge on the 31st is due on the 31st, though its next month is shorter.
  const monthDay = monthsIn(every) ? { dueDay: dayOfMonth(lastSeen), lateDueDay: null } : {};
  addBill(context, { id, name, matchMerchant, amountCents, ...timing, ...monthDay });
  context.restore('bills', id);
  context.update('detectedSubscriptions', subscription.id, { billId: id });
}

/** The bill that the user may have typed for a subscription. It is that for sure if the verdict is `same` by name. */
export function billTypedFor(
  ledger: Ledger,
  found: DetectedSubscription,
): (Likeness & { bill: Bill }) | undefined {
  const { amountCents, merchant, lastSeen } = found;
  const date = nextChargeOn(found, lastSeen);
  const charge = { kind: 'expense', amountCents, date, names: [merchant] } as const;
  return ledger
    .all('bills')
    .filter(({ recurring, lastPaidOn }) => recurring || !lastPaidOn)
    .flatMap((bill) => {
      const onAnyDay = compareMoney(billMoney(bill, date), charge);
      const isNamed = onAnyDay && onAnyDay.rank <= RANKS.changed;
      const likeness = isNamed
        ? onAnyDay
        : !bill.matchMerchant && compareMoney(billMoney(bill, dueDateIn(bill, date)), charge);
      return likeness && likeness.rank !== RANKS.roughly ? [{ ...likeness, bill }] : [];
    })
    .sort(bestFirst)[0];
}

/** `typedBillId` is a bill that the user has for it already, which is brought up to date in place of a second. */
export function answerSubscription(
  context: CommandContext,
  subscription: DetectedSubscription,
  state: DetectedSubscription['state'],
  typedBillId?: Id | null,
): void {
  const { id, merchant, amountCents, billId } = subscription;
  if (subscription.state === state) return;
  if (billId) context.remove('bills', billId);
  context.update('detectedSubscriptions', id, { state, billId: null });
  if (state !== 'kept') return;
  if (typedBillId && context.get('bills', typedBillId))
    context.update('bills', typedBillId, { matchMerchant: merchant, amountCents });
  else billSubscription(context, subscription, { name: merchant, matchMerchant: merchant });
}
