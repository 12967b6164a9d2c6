import { orToast } from '@/components/forms/act';
import { linkedAccounts } from '@/core/features/bank/figures';
import { planStatusOf, planStandingOf } from '@/core/features/plans/standing';
import { syncBank } from '@/src/bank/syncBank';
import { useBudget } from '@/src/store/budget';

/** For pull-to-refresh. It does nothing without a linked bank and a plan. */
export async function refreshBank(): Promise<void> {
  const { ledger } = useBudget.getState();
  const { active } = planStandingOf(planStatusOf(ledger), new Date().toISOString());
  if (active && linkedAccounts(ledger).length > 0) await orToast(syncBank());
}
