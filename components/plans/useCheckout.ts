import { useState } from 'react';
import { confirm } from '@/components/ui/Confirm';
import { showToast } from '@/components/ui/Toast';
import { Refused } from '@/core/basics/commands/command';
import type { Effect, Overlap } from '@/core/features/plans/choices';
import { PLAN_NAMES, type Product } from '@/core/features/plans/products';
import { refreshServerQueries } from '@/src/api/useServerQuery';
import { overlapWarning } from '@/src/plans/pitch';
import { billing } from '@/src/platform/billing';
import { askPermission } from '@/src/reminders/permission';

const DONE: Partial<Record<Effect, string>> = {
  trial: 'Your free trial has started.',
  atRenewal: 'Your plan changes at its next renewal.',
  keep: 'Your plan will renew.',
};

const UNFINISHED = {
  pending: 'Your request is in. The plan starts when it’s approved.',
  unconfirmed: 'The store has your purchase. It shows here as soon as you’re back online.',
  cancelled: undefined,
};

export interface Checkout {
  busy: 'buying' | 'restoring' | null;
  /** How the last try ended, when it gave no plan. */
  result: { message: string; failed: boolean } | null;
  buy(product: Product, effect: Effect, overlap: Overlap | null): void;
  restore(): void;
}

export function useCheckout(onDone?: (effect?: Effect) => void): Checkout {
  const [busy, setBusy] = useState<Checkout['busy']>(null);
  const [result, setResult] = useState<Checkout['result']>(null);

  /** `work` answers with what to tell the user, if anything. */
  function attempt(task: Checkout['busy'], work: () => Promise<string | void>): void {
    if (busy) return;
    setBusy(task);
    setResult(null);
    void work()
      .then(
        (message) => setResult(message ? { message, failed: false } : null),
        (error: unknown) => {
          if (!(error instanceof Refused)) throw error;
          setResult({ message: error.message, failed: true });
        },
      )
      .finally(() => setBusy(null));
  }

  function finish(message: string, effect?: Effect): void {
    showToast(message);
    void refreshServerQueries();
    onDone?.(effect);
  }

  return {
    busy,
    result,
    buy: ({ plan, period }, effect, overlap) =>
      attempt('buying', async () => {
        if (
          overlap &&
          !(await confirm({ ...overlapWarning(overlap), yes: 'Buy it anyway', no: 'Not now', danger: true }))
        )
          return;
        const outcome = await billing.purchase(plan, period);
        if (outcome !== 'purchased') return UNFINISHED[outcome];
        finish(DONE[effect] ?? `${PLAN_NAMES[plan]} is on.`, effect);
        // The timeline promised a reminder.
        if (effect === 'trial') void askPermission();
        return undefined;
      }),
    restore: () =>
      attempt('restoring', async () => {
        const outcome = await billing.restore();
        if (outcome === 'restored') return finish('Your plan is restored.');
        return outcome === 'pending' ? UNFINISHED.pending : 'The store has no current plan to restore.';
      }),
  };
}
