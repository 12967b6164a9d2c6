import type { CommandContext } from '@/core/basics/commands/command';
import { addDays } from '@/core/basics/time/day';
import { DAYS_OFF_SCHEDULE } from '@/core/features/jobs/payCalendar';
import type { Income } from './records';

const paydayTermsOf = ({
  held,
  leftoverChoice,
  overspendChoice,
  answeredAt,
  splitAt,
}: Income): Partial<Income> => ({
  held,
  leftoverChoice,
  overspendChoice,
  answeredAt: answeredAt ?? splitAt,
});

/** The same job's paycheck next to this one on either side, if it is near and was logged after it. */
function twinOf(context: CommandContext, income: Income): Income | undefined {
  const jobOf = ({ jobId }: Income): string => jobId ?? context.userId;
  const paidOn = (days: number): Income[] =>
    context
      .where('incomes', 'date', addDays(income.date, days))
      .filter(({ id, kind, status }) => id !== income.id && kind === 'paycheck' && status === 'split');
  const distances = Array.from({ length: DAYS_OFF_SCHEDULE + 1 }, (_, days) => days);
  return [1, -1]
    .map((way) => distances.map((days) => paidOn(way * days)).find((pay) => pay.length > 0) ?? [])
    .flatMap((pay) => (pay.length === 1 ? pay : []))
    .find(
      (other) =>
        other.date !== income.date && jobOf(other) === jobOf(income) && other.createdAt > income.createdAt,
    );
}

/**
 * A second check for one payday is logged as extra pay: it finds the first one's shares set aside, and keeps what is
 * left. When the first is deleted, the second starts the period, so the two trade terms. Undoing trades them back.
 */
export function tradeTermsWithTwin(context: CommandContext, income: Income): void {
  const twin = income.kind === 'paycheck' && income.status === 'split' && twinOf(context, income);
  if (!twin) return;
  context.update('incomes', twin.id, paydayTermsOf(income));
  context.update('incomes', income.id, paydayTermsOf(twin));
}
