import { addBill } from '@/core/features/bills/addBill';
import { type Bill, LAST_DUE_DAY } from '@/core/features/bills/records';
import type { CommandContext } from '@/core/basics/commands/command';
import { nameId } from '@/core/basics/ids';
import {
  addDays,
  addMonths,
  type Day,
  dayOfMonth,
  daysBetween,
  withDayOfMonth,
} from '@/core/basics/time/day';
import {
  findSeries,
  isWithinPercent,
  MONTHLY,
  type Series,
  SLACK_DAYS,
  SUBSCRIPTION_PERCENT,
} from './patterns';
import { payeeOf } from './payees';
import type { DetectedSubscription } from './records';

/** The charge after the last one seen. One that is a little late is still expected. */
function nextChargeOn({ lastSeen, intervalDays }: DetectedSubscription, today: Day): Day {
  for (let count = 1; ; count += 1) {
    const day =
      intervalDays === MONTHLY ? addMonths(lastSeen, count) : addDays(lastSeen, count * intervalDays);
    if (daysBetween(day, today) <= SLACK_DAYS) return day;
  }
}

/** Bills repeat monthly, so any other subscription gets a one-off bill for its next charge. */
export function billNextCharge(
  context: CommandContext,
  subscription: DetectedSubscription,
  { name, matchMerchant }: Pick<Bill, 'name' | 'matchMerchant'>,
): void {
  const id = nameId('subscription bill', subscription.id, subscription.lastSeen);
  const next = nextChargeOn(subscription, context.today);
  const recurring = subscription.intervalDays === MONTHLY;
  const dueDay = Math.min(dayOfMonth(recurring ? subscription.lastSeen : next), LAST_DUE_DAY);
  const firstDueOn = recurring ? withDayOfMonth(next, dueDay) : next;
  const { amountCents } = subscription;
  addBill(context, { id, name, matchMerchant, amountCents, recurring, dueDay, firstDueOn });
  context.restore('bills', id);
  context.update('detectedSubscriptions', subscription.id, { billId: id });
}

function follow(context: CommandContext, known: DetectedSubscription, { intervalDays, last }: Series): void {
  if (last.date < known.lastSeen) return;
  const latest = { ...known, intervalDays, amountCents: last.amountCents, lastSeen: last.date };
  context.update('detectedSubscriptions', known.id, latest);
  const bill = known.billId && context.get('bills', known.billId);
  if (!bill || bill.recurring || last.date === known.lastSeen) return;
  context.remove('bills', bill.id);
  billNextCharge(context, latest, bill);
}

/** Finds one merchant's subscriptions. One that is known keeps its state, through a change of price too. */
export function detectSubscriptions(context: CommandContext, merchant: string, merchantKey: string): void {
  const allSeries = findSeries(payeeOf(context, { direction: 'debit', merchantKey }).sightings);
  if (allSeries.length === 0) return;
  const stored = context.where('detectedSubscriptions', 'merchantKey', merchantKey);
  const isRunning = (cents: number): boolean => allSeries.some(({ last }) => last.amountCents === cents);

  for (const series of allSeries) {
    const { intervalDays, first, last } = series;
    const known =
      stored.find(({ amountCents }) => amountCents === last.amountCents) ??
      stored.find(({ amountCents }) => !isRunning(amountCents) && isSamePlan(amountCents, series));
    // One that has missed two charges was cancelled, and is not worth asking about.
    const isCurrent = daysBetween(last.date, context.today) <= 2 * intervalDays + SLACK_DAYS;
    if (known) follow(context, known, series);
    else if (isCurrent) {
      context.insert('detectedSubscriptions', {
        id: nameId('subscription', merchantKey, first.bankTxnId),
        merchant,
        merchantKey,
        amountCents: last.amountCents,
        intervalDays,
        lastSeen: last.date,
        state: 'new',
        billId: null,
      });
    }
  }
}

/** Two charges that are each within the tolerance of one amount can be twice that far apart. */
const isSamePlan = (knownCents: number, { last }: Series): boolean =>
  isWithinPercent(knownCents, last.amountCents, 2 * SUBSCRIPTION_PERCENT) ||
  isWithinPercent(last.amountCents, knownCents, 2 * SUBSCRIPTION_PERCENT);

export function answerSubscription(
  context: CommandContext,
  subscription: DetectedSubscription,
  state: DetectedSubscription['state'],
): void {
  const { id, merchant, billId } = subscription;
  if (subscription.state === state) return;
  if (billId) context.remove('bills', billId);
  context.update('detectedSubscriptions', id, { state, billId: null });
  if (state === 'kept') billNextCharge(context, subscription, { name: merchant, matchMerchant: merchant });
}

/** Drops a merchant's unanswered subscriptions once the charges that showed them are gone. */
export function forgetSubscriptions(context: CommandContext, merchantKey: string): void {
  const allSeries = findSeries(payeeOf(context, { direction: 'debit', merchantKey }).sightings);
  for (const { id, state, amountCents } of context.where(
    'detectedSubscriptions',
    'merchantKey',
    merchantKey,
  )) {
    if (state === 'new' && !allSeries.some((series) => isSamePlan(amountCents, series)))
      context.remove('detectedSubscriptions', id);
  }
}
