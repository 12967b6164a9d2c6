import { orToast } from '@/components/forms/act';
import { linkedAccounts } from '@/core/bank/figures';
import { planStatusOf, standingOf } from '@/core/plans/standing';
import { syncBank } from '@/src/bank/syncBank';
import { useBudget } from '@/src/store/budget';

/** For pull-to-refresh. It does nothing without a linked bank and a plan. */
export async function refreshBank(): Promise<void> {
  const { ledger } = useBudget.getState();
  const { active } = standingOf(planStatusOf(ledger), new Date().toISOString());
  if (active && linkedAccounts(ledger).length > 0) await orToast(syncBank());
}
