import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { addDays, type Day, FIRST_DAY, isInRange } from '@/core/basics/time/day';
import { expectedBalance, spentUnmovedFrom, unansweredPayday } from '@/core/features/balanceCheck/expected';
import { cardDebts } from '@/core/features/bank/cards';
import type { Bucket } from '@/core/features/buckets/buckets';
import { leftoverWithMove } from '@/core/features/period/leftoverWithMove';
import { netChange } from '@/core/features/buckets/balances';
import { heldAfterRedating } from '@/core/features/period/redated';
import { KEEP } from '@/core/features/period/carryPreview';
import { MOST_HELD } from '@/core/features/period/commands';
import { leftoverWith } from '@/core/features/goals/leftover';
import { goalsOverview } from '@/core/features/goals/overview';
import { allocationId } from '@/core/features/income/moved';
import { mayBeAnotherJob } from '@/core/features/jobs/likelyJob';
import { depositJob, jobOfPayer } from '@/core/features/bank/depositJob';
import { payableBillIds } from '@/core/features/bank/figures';
import { billTypedFor } from '@/core/features/bank/keep';
import { termsFor } from '@/core/features/period/paydayTerms';
import { driftOf } from './driftOf';
import type { CommandArgs, CommandName } from './registry';

type Completer<Name extends CommandName> = (
  args: CommandArgs<Name>,
  ledger: Ledger,
  today: Day,
) => Partial<CommandArgs<Name>> | undefined;

const isDay = (date: unknown): date is Day =>
  typeof date === 'string' && isInRange(date) && !isNaN(Date.parse(date));

const goalRoom = (ledger: Ledger): { unassignedCents: Cents } => ({
  unassignedCents: Math.max(0, goalsOverview(ledger).unassignedCents),
});

function itsLeftover(
  ledger: Ledger,
  { incomeId, bucket }: { incomeId: string; bucket: Bucket },
): { leftoverCents: Cents } | undefined {
  const cents = Math.max(-MAX_CENTS, Math.min(MAX_CENTS, leftoverWithMove(ledger, incomeId, bucket)));
  const wasCents = ledger.get('allocations', allocationId(incomeId, bucket))?.leftoverCents ?? 0;
  return cents === wasCents ? undefined : { leftoverCents: cents };
}

const editedTerms: Completer<'income.edit'> = (args, ledger, today) => {
  const { id, date, kind } = args;
  const income = ledger.get('incomes', id);
  if (
    !income ||
    (kind ?? income.kind) !== 'paycheck' ||
    (date !== undefined && !(isDay(date) && date <= today))
  )
    return;
  if (income.kind !== 'paycheck') return termsFor(ledger, { ...args, date: date ?? income.date });
  const held = date && heldAfterRedating(ledger, income, date);
  return held ? { held: held.slice(0, MOST_HELD) } : undefined;
};

const withItsBill = ({ withBill = true }: { withBill?: boolean }) => ({ withBill });
const withItsRoommates = ({ withRoommates = true }: { withRoommates?: boolean }) => ({ withRoommates });

const COMPLETERS: { [Name in CommandName]?: Completer<Name> } = {
  'income.log': (args, ledger, today) => {
    if (!isDay(args.date) || args.date > today) return;
    const terms = args.kind === 'paycheck' ? termsFor(ledger, args) : undefined;
    return { ...terms, ...driftOf('income.log', { ...args, ...terms }, ledger, today) };
  },

  'income.edit': (args, ledger, today) => {
    const terms = editedTerms(args, ledger, today);
    return { ...terms, ...driftOf('income.edit', { ...args, ...terms }, ledger, today) };
  },

  'income.delete': (args, ledger, today) => driftOf('income.delete', args, ledger, today),
  'income.restore': (args, ledger, today) => driftOf('income.restore', args, ledger, today),

  'bank.placeDeposit': (args, ledger) => {
    const deposit = ledger.get('bankRows', args.id);
    if (!deposit || args.kind !== 'paycheck') return;
    const { date, merchant, amountCents } = deposit;
    const jobId = args.jobId ?? depositJob(ledger, deposit)?.job.id;
    // It must not move the other job's paydays or sweep its money.
    const aside = !jobOfPayer(ledger, deposit) &&
      mayBeAnotherJob(ledger, merchant, date) && { ...KEEP, keepsSchedule: true };
    return { jobId, ...termsFor(ledger, { ...args, date, jobId, amountCents }), ...aside };
  },

  'move.check': (move, ledger) => ({
    ...(move.bucket === 'goals' && goalRoom(ledger)),
    ...itsLeftover(ledger, move),
  }),

  'moves.check': ({ moves, moved }, ledger, today) => {
    const leftover = moved && leftoverWith(ledger, moves, today);
    return {
      moves: moves.map((move) => ({ ...move, ...itsLeftover(ledger, move) })),
      ...goalRoom(ledger),
      ...(leftover && { leftover }),
    };
  },

  'bank.answerSubscription': ({ id, state, billId }, ledger) => {
    const found = state === 'kept' && billId === undefined && ledger.get('detectedSubscriptions', id);
    return found ? { billId: billTypedFor(ledger, found)?.bill.id ?? null } : undefined;
  },

  // Defaults are written into the command, so one that waited in an outbox means what its user saw.
  'roommateBill.add': ({ setAside = true }) => ({ setAside }),

  'roommateBill.edit': withItsBill,
  'roommateBill.end': withItsBill,
  'bill.edit': withItsRoommates,
  'bill.delete': withItsRoommates,
  'bill.restore': withItsRoommates,

  'bank.separate': (_args, ledger, today) => ({ billIds: payableBillIds(ledger, today) }),

  'bucket.setStartingBalance': ({ bucket }, ledger, today) =>
    bucket === 'spend'
      ? {
          gapCents: 0 - netChange(ledger, FIRST_DAY, addDays(today, -1)).spend,
          unansweredPayday: unansweredPayday(ledger),
        }
      : undefined,

  'balance.check': ({ statedCents, alsoHolds = [], cardCents }, ledger) => ({
    gapCents: statedCents - expectedBalance(ledger, alsoHolds, cardCents).cents,
    unansweredPayday: unansweredPayday(ledger),
    imported: cardCents === undefined ? cardDebts(ledger) : undefined,
    spentUnmoved: {
      save: spentUnmovedFrom(ledger, 'save'),
      invest: spentUnmovedFrom(ledger, 'invest'),
      goals: spentUnmovedFrom(ledger, 'goals'),
    },
  }),
};

/**
 * Adds the figures that a command keeps, as the user saw them when they acted. A command cannot work them out itself,
 * since it reads no history, and keeping them is what stops a later change from rewriting a past payday.
 */
export function completeArgs<Name extends CommandName>(
  name: Name,
  args: CommandArgs<Name>,
  ledger: Ledger,
  today: Day,
): CommandArgs<Name> {
  const added = (COMPLETERS[name] as Completer<Name> | undefined)?.(args, ledger, today);
  return added ? { ...args, ...added } : args;
}
