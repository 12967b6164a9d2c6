import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import { linkedAccounts } from '@/core/features/bank/figures';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { profileOf } from '@/core/features/profile/profile';
import { useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const onlyGuides = (ledger: Ledger, today: Day): boolean =>
  profileOf(ledger)?.role === 'parent' &&
  !safeToSpend(ledger, today).hasEntries &&
  linkedAccounts(ledger).length + ledger.all('bills').length === 0;

/** Whether this is a parent who keeps no budget of their own. */
export function useOnlyGuides(): boolean {
  const today = useToday();
  return useBudget(({ ledger }) => onlyGuides(ledger, today));
}

/** The tabs that hold nothing for such a parent. */
export function useUnusedTabs(): string[] {
  const hasGoals = useBudget(({ ledger }) => ledger.all('goals').length > 0);
  const hasTabs = useBudget(({ ledger }) => ledger.all('people').length > 0);
  if (!useOnlyGuides()) return [];
  return ['/activity', ...(hasGoals ? [] : ['/goals']), ...(hasTabs ? [] : ['/tabs'])];
}
