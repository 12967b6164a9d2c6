import type { PerBucket } from '@/core/features/buckets/buckets';
import { checkedCount, type Checklist, isPayday } from '@/core/features/game/moves';
import { INCOME_KIND_NAMES, incomeTitle } from '@/core/features/income/records';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { Sweep } from '@/core/features/period/periods';
import { countOf } from '@/core/basics/text/countOf';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import type { MoneyFormatter } from '@/src/store/profile';

/** What to do with each bucket's money, in the words before and after its amount. */
export const MOVE_WORDS: PerBucket<[string, string]> = {
  spend: ['Keep', 'for spending'],
  save: ['Move', 'to savings'],
  invest: ['Set aside', 'to invest'],
  goals: ['Put', 'toward your goals'],
};

export function sweepWords({ toBucket, amountCents }: Sweep, money: MoneyFormatter): string {
  const amount = money(amountCents, formatMoneyShort);
  if (toBucket === 'spend') return `Also take ${amount} from savings to cover what was overspent.`;
  const [before, after] = MOVE_WORDS[toBucket];
  return `Also ${before.toLowerCase()} the ${amount} left from before ${after}.`;
}

export const NO_MONEY_MOVES = 'You move the money. The app only keeps track.';

export function timeLeft(deadline: Day, today: Day): string {
  const days = daysBetween(today, deadline);
  return days === 0 ? 'Last day' : `${countOf(days, 'day')} left`;
}

export function checklistTitle(checklist: Checklist): string {
  const { income, incomes, moves } = checklist;
  if (moves.every(({ moved }) => moved)) return 'All moves done';
  if (isPayday(checklist)) return 'Payday moves';
  return incomes.length > 1 ? 'Extra Money moves' : `${INCOME_KIND_NAMES[income.kind]} moves`;
}

/** "Sunny Scoops", or "Tips + 2 more" */
export const sourceWords = ({ income, incomes }: Checklist): string =>
  incomeTitle(income) + (incomes.length > 1 ? ` + ${incomes.length - 1} more` : '');

export function checklistCaption(checklist: Checklist, today: Day): string {
  const { status, deadline, income } = checklist;
  // Only a payday has a deadline, since only it counts toward the streak.
  const when =
    status === 'open' && isPayday(checklist) ? timeLeft(deadline, today) : shortDate(income.date, today);
  return `${when} · ${sourceWords(checklist)}`;
}

export const checkedWords = (checklist: Checklist): string =>
  `${checkedCount(checklist)} of ${checklist.moves.length}`;
