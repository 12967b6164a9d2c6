import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { linkedAccounts } from '@/core/features/bank/figures';
import { finishLinking, linking, syncBankQuietly } from '@/src/bank/syncBank';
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

  // The network can drop, or the app be closed, on the way back from the bank's page.
  useEffect(() => {
    if (!active) return;
    const finish = async (): Promise<void> => {
      if ((await linking.load())?.isOpen) await finishLinking().catch(() => undefined);
    };
    void finish();
    const network = addNetworkStateListener(({ isConnected }) => isConnected && void finish());
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && void finish());
    return () => {
      network.remove();
      foreground.remove();
    };
  }, [active]);

  return null;
}
