import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isStale, updatedLabel } from '@/core/features/bank/age';
import { linkedAccounts } from '@/core/features/bank/figures';
import { linkBank } from '@/src/bank/linkBank';
import { useMinute } from '@/src/bank/useMinute';
import { router } from '@/src/navigation/router';
import { useMaySell } from '@/src/plans/useCatalog';
import { usePremium } from '@/src/plans/usePremium';
import { useLedger } from '@/src/store/budget';
import { BusyButton } from './BusyButton';
import { syncAndSay } from './refreshBank';

const TROUBLES = {
  refused: 'turned down the last sync',
  slow: 'is slow to answer',
  none: 'hasn’t synced lately',
};

function SeePlans(): ReactElement | null {
  if (!useMaySell()) return null;
  return (
    <Button
      small
      kind="secondary"
      label="See plans"
      onPress={() => router.navigate('/paywall', { next: '/bank' })}
    />
  );
}

/** Whatever keeps a linked bank's purchases out of the figure: no plan, a sign-in, or a failed sync. */
export function SyncNotice({ onHome }: { onHome?: boolean }): ReactElement | null {
  const accounts = linkedAccounts(useLedger());
  const now = useMinute();
  const { active } = usePremium();

  if (!active && accounts[0]) {
    return (
      <Notice
        icon="pause-outline"
        title="Bank sync is paused"
        body={`No plan covers it now, so add new purchases by hand. Everything from before is still here. ${updatedLabel(accounts[0].lastSyncedAt, now)}.`}
      >
        <SeePlans />
        {onHome && <Button small kind="quiet" label="Manage bank" onPress={() => router.navigate('/bank')} />}
      </Notice>
    );
  }

  const signedOut = accounts.find(({ status }) => status === 'needs_reauth');
  if (signedOut) {
    return (
      <Notice
        urgent
        testID="reconnect-bank"
        icon="key-outline"
        title={`${signedOut.bankName} needs you to sign in again`}
        body={`New purchases won’t show until you reconnect. ${updatedLabel(signedOut.lastSyncedAt, now)}.`}
      >
        <BusyButton small label="Reconnect" work={() => linkBank(signedOut.id)} />
      </Notice>
    );
  }

  const stale = accounts.find((account) => isStale(account, now));
  if (!stale) return null;
  return (
    <Notice
      testID="stale-bank"
      icon="time-outline"
      title={`${stale.bankName} ${TROUBLES[stale.problem ?? 'none']}`}
      body={`These are your last figures, so new purchases may be missing. ${updatedLabel(stale.lastSyncedAt, now)}.`}
    >
      <BusyButton small kind="secondary" label="Sync again" work={syncAndSay} />
    </Notice>
  );
}
