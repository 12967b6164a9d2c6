import type { ReactElement } from 'react';
import { waitingDeposits } from '@/core/features/bank/figures';
import { otherQuestions } from '@/core/features/bank/questions';
import { isFoundPaycheck } from '@/core/features/bank/records';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { DepositNotice } from './DepositNotice';
import { QuestionsNotice } from './QuestionNotice';
import { SyncNotice } from './SyncNotice';

/** A paycheck to split, the other questions, and whatever is holding up the sync. */
export function BankNotices(): ReactElement {
  const ledger = useLedger();
  const paycheck = waitingDeposits(ledger).find(isFoundPaycheck);
  return (
    <>
      {paycheck && <DepositNotice key={paycheck.id} deposit={paycheck} />}
      <QuestionsNotice questions={otherQuestions(ledger, useToday())} />
      <SyncNotice />
    </>
  );
}
