import type { CommandContext } from '@/core/basics/commands/command';
import { nameId } from '@/core/basics/ids';
import { daysBetween } from '@/core/basics/time/day';
import { billSubscription } from './keep';
import { findSeries, isWithinPercent, type Series, SLACK_DAYS, SUBSCRIPTION_PERCENT } from './patterns';
import { payeeOf } from './payees';
import type { DetectedSubscription } from './records';

function follow(context: CommandContext, known: DetectedSubscription, { intervalDays, last }: Series): void {
  if (last.date < known.lastSeen) return;
  const latest = { ...known, intervalDays, amountCents: last.amountCents, lastSeen: last.date };
  context.update('detectedSubscriptions', known.id, latest);
  const bill = known.billId && context.get('bills', known.billId);
  // A one-off stood for this charge alone, so one that repeats takes its place.
  if (!bill || bill.recurring || last.date === known.lastSeen) return;
  context.remove('bills', bill.id);
  billSubscription(context, latest, bill);
}

/** Finds one merchant's subscriptions. One that is known keeps its state, through a change of price too. */
export function detectSubscriptions(context: CommandContext, merchant: string, merchantKey: string): void {
  forgetSubscriptions(context, merchantKey);
  const allSeries = findSeries(payeeOf(context, { direction: 'debit', merchantKey }).sightings);
  const stored = context.where('detectedSubscriptions', 'merchantKey', merchantKey);
  const isRunning = (cents: number): boolean => allSeries.some(({ last }) => last.amountCents === cents);

  for (const series of allSeries) {
    const { intervalDays, first, last } = series;
    const id = nameId('subscription', merchantKey, first.bankTxnId);
    const known =
      stored.find(({ amountCents }) => amountCents === last.amountCents) ??
      stored.find(({ amountCents }) => !isRunning(amountCents) && isSamePlan(amountCents, series));
    // One that has missed two charges was cancelled, and is not worth asking about.
    const isCurrent = daysBetween(last.date, context.today) <= 2 * intervalDays + SLACK_DAYS;
    if (known) follow(context, known, series);
    else if (isCurrent && !context.get('detectedSubscriptions', id)) {
      context.put('detectedSubscriptions', {
        id,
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

/** Drops a merchant's unanswered subscriptions once its charges no longer show them. */
export function forgetSubscriptions(context: CommandContext, merchantKey: string): void {
  const unanswered = context
    .where('detectedSubscriptions', 'merchantKey', merchantKey)
    .filter(({ state }) => state === 'new');
  if (unanswered.length === 0) return;
  const allSeries = findSeries(payeeOf(context, { direction: 'debit', merchantKey }).sightings);
  for (const { id, amountCents } of unanswered) {
    if (!allSeries.some((series) => isSamePlan(amountCents, series)))
      context.remove('detectedSubscriptions', id);
  }
}
