import { orToast } from '@/components/forms/act';
import { showToast } from '@/components/ui/Toast';
import { linkedAccounts } from '@/core/features/bank/figures';
import { planStatusOf, planStandingOf } from '@/core/features/plans/standing';
import { syncBank } from '@/src/bank/syncBank';
import { useBudget } from '@/src/store/budget';

/** For a button, whose press would otherwise seem to do nothing when the bank refuses again. */
export async function syncAndSay(): Promise<void> {
  showToast((await syncBank()).ok ? 'You’re up to date.' : 'That sync didn’t go through.');
}

/** For pull-to-refresh. It does nothing without a linked bank and a plan. */
export async function refreshBank(): Promise<void> {
  const { ledger } = useBudget.getState();
  const { active } = planStandingOf(planStatusOf(ledger), new Date().toISOString());
  if (active && linkedAccounts(ledger).length > 0) await orToast(syncBank());
}
