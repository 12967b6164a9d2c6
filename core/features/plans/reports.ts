import type { Instant } from '@/core/basics/time/day';
import { heldProduct, nextProduct, renewingAs } from './products';
import type { Renewal, Store, Subscription, Term } from './records';

type Signed<Facts> = Facts & { signedAt: Instant };

/** What a store has said about one subscription. A receipt may come without the renewal part. */
export interface StoreReport {
  term: Signed<Term>;
  renewal: Signed<Renewal> | null;
}

/**
 * Stores repeat themselves and speak out of order, and old receipts stay validly signed for ever. So the later
 * term wins, and within one term the later word on each part: the order of arrival makes no difference.
 */
export function mergeReports(known: StoreReport, heard: StoreReport): StoreReport {
  if (heard.term.startedAt !== known.term.startedAt)
    return heard.term.startedAt > known.term.startedAt ? heard : known;
  const isLater = (part: keyof StoreReport): boolean =>
    (heard[part]?.signedAt ?? '') >= (known[part]?.signedAt ?? '');
  const [earlier, later] = isLater('renewal')
    ? [known.renewal, heard.renewal]
    : [heard.renewal, known.renewal];
  return {
    term: isLater('term') ? heard.term : known.term,
    // Stores drop the grace period from their word once the plan is cancelled or paused.
    renewal: later && { ...later, graceEndsAt: later.graceEndsAt ?? earlier?.graceEndsAt ?? null },
  };
}

export function subscriptionFrom(store: Store, { term, renewal }: StoreReport): Subscription {
  const { startedAt, expiresAt, isTrial, isRefunded } = term;
  const { isRetrying = false, graceEndsAt = null } = renewal ?? {};
  const held = heldProduct(term);
  const next = renewingAs(renewal ? nextProduct(renewal) : held);
  return { store, ...held, startedAt, expiresAt, isTrial, isRefunded, ...next, isRetrying, graceEndsAt };
}
