import type { Ledger } from '@/core/basics/ledger/ledger';
import { isNear } from '@/core/features/jobs/payCalendar';
import { jobDueOn, jobNamed } from '@/core/features/jobs/likelyJob';
import { activeJobs, jobStandingOf, type JobStanding } from '@/core/features/jobs/standings';
import { payeeOf } from './payees';
import { type BankRow, bankRowId } from './records';

/** The job that goes by a payer's name, or whose paycheck that payer's latest deposit was. */
export function jobOfPayer(ledger: Ledger, deposit: BankRow): JobStanding | undefined {
  const earlier = payeeOf(ledger, deposit)
    .sightings.flatMap(({ bankTxnId }) => {
      const entryId = ledger.get('bankRows', bankRowId(bankTxnId))?.entryId;
      return (entryId && ledger.get('incomes', entryId)) || [];
    })
    .findLast(({ kind, status }) => kind === 'paycheck' && status === 'split');
  return jobNamed(ledger, deposit.merchant) ?? (earlier && jobStandingOf(ledger, earlier.jobId));
}

/** Whose pay a deposit most likely is. Of several jobs that are due that day, the one that usually pays about that. */
export function depositJob(ledger: Ledger, deposit: BankRow): JobStanding | undefined {
  const { date, amountCents } = deposit;
  const centsOff = ({ usualCents }: JobStanding): number => Math.abs((usualCents ?? 0) - amountCents);
  const due = activeJobs(ledger).filter(({ nextPayday }) => nextPayday && isNear(date, nextPayday));
  return (
    jobOfPayer(ledger, deposit) ?? due.sort((a, b) => centsOff(a) - centsOff(b))[0] ?? jobDueOn(ledger, date)
  );
}
