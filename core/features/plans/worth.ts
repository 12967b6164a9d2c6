import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { countOf } from '@/core/basics/text/countOf';
import { type Day, dayOf } from '@/core/basics/time/day';
import type { Subscription } from './records';

/** What a linked bank has done by itself. */
interface Worth {
  purchases: number;
  paychecks: number;
  subscriptions: number;
}

/** Leaves out what the user typed first or imported, and what they have since deleted or dismissed. */
const worthSince = derive((ledger, since: Day): Worth => {
  const linked = ledger.all('bankAccounts').filter(({ status }) => status !== 'file');
  const lines = linked.flatMap(({ id }) => ledger.where('bankRows', 'accountId', id));
  const entryIds = lines.flatMap(({ date, outcome, entryId }) =>
    entryId && date >= since && outcome !== 'joined' ? entryId : [],
  );
  const entries = [...new Set(entryIds)];
  // A statement finds subscriptions too, and is free.
  const hasOnlyLinked = linked.length === ledger.all('bankAccounts').length;
  const merchants = new Set(lines.map(({ merchantKey }) => merchantKey));
  return {
    purchases: entries.filter((id) => ledger.get('transactions', id)).length,
    paychecks: entries.filter((id) => ledger.get('incomes', id)?.kind === 'paycheck').length,
    subscriptions: ledger
      .all('detectedSubscriptions')
      .filter(
        ({ state, merchantKey }) => state !== 'dismissed' && (hasOnlyLinked || merchants.has(merchantKey)),
      ).length,
  };
});

/** "12 purchases logged", for each thing that happened at all. */
export function trialWorth(ledger: Ledger, trial: Subscription): string[] {
  const { purchases, paychecks, subscriptions } = worthSince(ledger, dayOf(new Date(trial.startedAt)));
  return [
    purchases && `${countOf(purchases, 'purchase')} logged`,
    paychecks && `${countOf(paychecks, 'paycheck')} found`,
    subscriptions && `${countOf(subscriptions, 'subscription')} found`,
  ].filter((line) => line !== 0);
}
