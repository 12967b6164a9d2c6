import { useEffect } from 'react';
import { AppState } from 'react-native';
import { linkedAccounts } from '@/core/features/bank/figures';
import { syncBankQuietly } from '@/src/bank/syncBank';
import { usePremium } from '@/src/plans/usePremium';
import { useBudget } from '@/src/store/budget';

/** Syncs a linked bank when the app opens or comes back to the front. */
export function BankWatcher(): null {
  const isLinked = useBudget(({ ledger }) => linkedAccounts(ledger).length > 0);
  const { active } = usePremium();

  useEffect(() => {
    if (!isLinked || !active) return;
    void syncBankQuietly();
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void syncBankQuietly(),
    );
    return () => foreground.remove();
  }, [isLinked, active]);

  return null;
}
