import type { ReactElement } from 'react';
import { recentDouble } from '@/core/features/bank/doubles';
import { waitingDeposits } from '@/core/features/bank/figures';
import { useBudget, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { DepositNotice } from './DepositNotice';
import { DoubleNotice } from './DoubleNotice';
import { SyncNotice } from './SyncNotice';

/** One likely double and one deposit at a time, and whatever is holding up the sync. */
export function BankNotices(): ReactElement | null {
  const ledger = useLedger();
  const double = recentDouble(ledger, useToday());
  const [deposit, ...others] = waitingDeposits(ledger);
  // Their answers are worked out from single expenses, which an outline may only sum.
  if (!useBudget((state) => state.hasHistory)) return null;
  return (
    <>
      {double && <DoubleNotice {...double} />}
      {deposit && <DepositNotice key={deposit.id} deposit={deposit} othersWaiting={others.length} />}
      <SyncNotice />
    </>
  );
}
