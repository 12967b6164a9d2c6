import type { ReactElement } from 'react';
import { waitingDeposits } from '@/core/bank/figures';
import { useLedger } from '@/src/store/budget';
import { DepositNotice } from './DepositNotice';
import { SyncNotice } from './SyncNotice';

/** One deposit at a time, and whatever is holding up the sync. */
export function BankNotices(): ReactElement {
  const [deposit, ...others] = waitingDeposits(useLedger());
  return (
    <>
      {deposit && <DepositNotice key={deposit.id} deposit={deposit} othersWaiting={others.length} />}
      <SyncNotice />
    </>
  );
}
