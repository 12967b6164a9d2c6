import type { CommandContext } from '@/core/basics/commands/command';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import { live } from '@/core/features/bank/nearby';
import { type BankRow, partsOf } from '@/core/features/bank/records';
import { allocationId, movedCents } from '@/core/features/income/moved';
import { covers, justBefore } from './checks';
import { type Effect, on } from './effects';
import type { MoveChange } from './movesBehind';
import type { BalanceCheck } from './records';

const MOST_TRIED = 10;

/** What turns out to have come before a check. */
export interface News {
  effects: Effect[];
  moves: MoveChange[];
  cardPaidCents: Cents;
}

/** Money that a line took from the account, and how to say that it did so before the check. */
interface Suspect {
  cents: Cents;
  putBefore(news: News): void;
}

function suspectOf(
  context: CommandContext,
  check: BalanceCheck,
  line: BankRow,
  owedCents: Cents,
): Suspect | [] {
  const at = justBefore(check);
  const hasCard = check.alsoHolds.includes('card');
  if (line.direction !== 'debit') return [];
  if (line.purpose === 'card' && line.outcome === 'transfer') {
    // It explains missing money only while that much is taken to be owed.
    if (hasCard || line.amountCents > owedCents) return [];
    return { cents: line.amountCents, putBefore: (news) => (news.cardPaidCents += line.amountCents) };
  }

  const { move } = line;
  if (move) {
    const shares = partsOf(move)
      .flatMap(({ incomeId }) =>
        move.buckets.flatMap((bucket) => context.get('allocations', allocationId(incomeId, bucket)) ?? []),
      )
      .filter(({ movedAt }) => movedAt && movedAt > at);
    const moves = shares.map((share) => ({
      bucket: share.bucket,
      cents: movedCents(share) + share.leftoverCents,
      at,
      isTick: true,
    }));
    return {
      cents: moves.reduce((sum, { cents }) => sum + cents, 0),
      putBefore(news) {
        for (const { id } of shares) context.update('allocations', id, { movedAt: at });
        news.moves.push(...moves);
      },
    };
  }

  const expense = live(context, 'transactions', line.entryId);
  if (expense?.bucket !== 'spend' || expense.date !== check.date || covers(check, expense)) return [];
  if (!hasCard && context.get('bankAccounts', line.accountId)?.type === 'card') return [];
  return {
    cents: expense.amountCents,
    putBefore({ effects }) {
      const earlier = { ...expense, createdAt: at };
      context.put('transactions', earlier);
      effects.push(on('spend', expense.amountCents, expense), on('spend', -expense.amountCents, earlier));
    },
  };
}

function addingUpTo(cents: Cents, [first, ...rest]: Suspect[]): Suspect[] | undefined {
  if (cents === 0) return [];
  if (!first || cents < 0) return undefined;
  return addingUpTo(cents - first.cents, rest)?.concat(first) ?? addingUpTo(cents, rest);
}

/** A statement gives no time of day. Its lines of a check's own day came first if they are just what is missing. */
export function takeInSameDay(
  context: CommandContext,
  check: BalanceCheck,
  { missingCents, owedCents }: Record<'missingCents' | 'owedCents', Cents>,
  news: News,
): void {
  if (check.standing === 'start' || missingCents <= 0) return;
  const suspects = [...context.where('bankRows', 'date', check.date)]
    .sort((a, b) => compareText(a.id, b.id))
    .flatMap((line) => suspectOf(context, check, line, owedCents))
    .filter(({ cents }) => cents > 0);
  for (const suspect of addingUpTo(missingCents, suspects.slice(0, MOST_TRIED)) ?? [])
    suspect.putBefore(news);
}
