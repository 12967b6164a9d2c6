import { confirm } from '@/components/ui/Confirm';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { jobOfPayer } from '@/core/features/bank/depositJob';
import type { BankRow } from '@/core/features/bank/records';
import { jobDueOn, mayBeAnotherJob } from '@/core/features/jobs/likelyJob';
import { carryPreview, KEEP } from '@/core/features/period/carryPreview';
import type { CommandArgs } from '@/core/whole/commands/registry';
import { newId } from '@/src/platform/newId';

type Terms = Omit<CommandArgs<'bank.placeDeposit'>, 'id' | 'kind' | 'split'>;

/** The terms for splitting a deposit as a paycheck. Pay from a new payer, off schedule, is asked about first. */
export async function depositTerms(ledger: Ledger, deposit: BankRow): Promise<Terms> {
  const { date, merchant } = deposit;
  if (jobOfPayer(ledger, deposit) || !mayBeAnotherJob(ledger, merchant, date))
    return carryPreview(ledger, date).answer;
  const isAnother = await confirm({
    title: `Is ${merchant} another job?`,
    body: 'It didn’t come on your usual payday. You can give it paydays of its own in Settings.',
    yes: 'Another job',
    no: `Same as ${jobDueOn(ledger, date)?.name}`,
  });
  return isAnother ? { ...KEEP, jobId: newId(), newJob: { name: merchant, payFrequency: 'varies' } } : {};
}
