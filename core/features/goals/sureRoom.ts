import type { CommandContext } from '@/core/basics/commands/command';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day, daysBetween, type Instant } from '@/core/basics/time/day';
import { datedNear } from '@/core/features/bank/nearby';
import { sharesOf } from '@/core/features/income/allocate';
import { contributionsTo, goalProgress } from './progress';
import { purchaseId } from './purchase';

const DAYS_BEFORE = 31;
const MOST_DAYS_SINCE = 62;

interface Flow {
  createdAt: Instant;
  cents: Cents;
  /** It was shared out of what was unassigned, so that much was there. */
  wasCovered?: boolean;
}

/**
 * The Goals money that is surely unassigned, for a check that no device saw, such as the bank's. A command cannot
 * read the bucket's balance, so this follows the weeks around one payday. What it misses is offered to the user.
 */
export function sureRoom(context: CommandContext, paidOn: Day): Cents {
  const daysSince = daysBetween(paidOn, context.today);
  if (daysSince > MOST_DAYS_SINCE) return 0;
  const from = addDays(paidOn, -DAYS_BEFORE);
  const recent = <Table extends 'incomes' | 'transfers' | 'transactions'>(table: Table) =>
    datedNear(context, table, paidOn, DAYS_BEFORE, daysSince);
  const goals = ['active', 'completed'].flatMap((status) => context.where('goals', 'status', status));
  const heldFor = new Map(goals.map((goal) => [purchaseId(goal.id), goalProgress(context, goal).savedCents]));

  const flows: Flow[] = [
    ...recent('incomes')
      .filter(({ status }) => status === 'split')
      .map((income) => ({ createdAt: income.createdAt, cents: sharesOf(income).goals })),
    ...recent('transfers').map(({ createdAt, fromBucket, toBucket, amountCents }) => ({
      createdAt,
      cents: toBucket === 'goals' ? amountCents : fromBucket === 'goals' ? -amountCents : 0,
    })),
    ...recent('transactions')
      .filter(({ bucket }) => bucket === 'goals')
      .map(({ id, createdAt, amountCents }) => ({ createdAt, cents: (heldFor.get(id) ?? 0) - amountCents })),
    ...goals
      .filter(({ createdOn }) => createdOn >= from)
      .map(({ createdAt, startingCents }) => ({ createdAt, cents: -startingCents })),
    ...goals
      .flatMap((goal) => contributionsTo(context, goal))
      .filter(({ date, createdAt }) => date >= from || createdAt >= from)
      .map(({ createdAt, amountCents, sourceId }) => ({
        createdAt,
        cents: -amountCents,
        wasCovered: !!sourceId,
      })),
  ];
  const roomCents = flows
    .sort((a, b) => compareText(a.createdAt, b.createdAt) || b.cents - a.cents)
    .reduce((room, { cents, wasCovered }) => Math.max(room + cents, wasCovered ? 0 : -Infinity), 0);
  return Math.max(0, roomCents);
}
