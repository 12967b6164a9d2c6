import { confirm } from '@/components/ui/Confirm';
import { refuse } from '@/core/basics/commands/command';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { isFarAboveUsual, loggedAlready } from '@/core/features/income/doubts';
import { activeJobs } from '@/core/features/jobs/standings';
import type { MoneyFormatter } from '@/src/store/profile';

/** Call these inside `form.submit`: a no leaves the form as it is, with the reason beside the amount. */
export async function confirmAmount(
  amountCents: Cents,
  usualCents: Cents | null,
  money: MoneyFormatter,
): Promise<void> {
  if (!isFarAboveUsual(amountCents, usualCents)) return;
  const body = `Your pay is usually about ${money(usualCents)}.`;
  const isRight = await confirm({
    title: `Is ${money(amountCents)} right?`,
    body,
    yes: 'Yes, it’s right',
    no: 'Fix it',
  });
  if (!isRight) refuse('amountCents', body);
}

/**
 * Answers whether it is a second one like an income that is already logged. Once a job has paid, the form guesses
 * another, so a paycheck whose job was only guessed is compared with every job's.
 */
export async function confirmRepeat(
  ledger: Ledger,
  today: Day,
  income: Parameters<typeof loggedAlready>[1],
  money: MoneyFormatter,
  isJobGuessed: boolean,
): Promise<boolean> {
  const others = isJobGuessed
    ? activeJobs(ledger).map(({ job }) => ({ ...income, jobId: job.id, source: '' }))
    : [];
  const earlier = [income, ...others].map((each) => loggedAlready(ledger, each)).find(Boolean);
  if (!earlier) return false;
  const body = `You already logged this ${money(earlier.amountCents)} for ${shortDate(earlier.date, today)}.`;
  const isRepeat = await confirm({ title: 'Log it a second time?', body, yes: 'Yes, I got it twice' });
  return isRepeat || refuse('amountCents', 'This one is already logged, so it wasn’t added.');
}
