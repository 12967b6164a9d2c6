import type { CommandContext } from '@/core/basics/commands/command';
import { compareText } from '@/core/basics/text/compareText';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Transaction } from '@/core/features/spending/records';
import { covers, justBefore } from './checks';
import { type Effect, on } from './effects';
import type { BalanceCheck } from './records';

const MOST_TRIED = 10;

function addingUpTo(cents: Cents, [first, ...rest]: Transaction[]): Transaction[] | undefined {
  if (cents === 0) return [];
  if (!first || cents < 0) return undefined;
  return addingUpTo(cents - first.amountCents, rest)?.concat(first) ?? addingUpTo(cents, rest);
}

/** A statement gives no time of day. Its lines of a check's own day came first if they are just what is missing. */
export function takeInSameDay(context: CommandContext, check: BalanceCheck, missingCents: Cents): Effect[] {
  if (check.standing === 'start' || missingCents <= 0) return [];
  const isInBalance = ({ bankAccountId: id }: Transaction): boolean =>
    !!id && (check.alsoHolds.includes('card') || context.get('bankAccounts', id)?.type !== 'card');
  const lines = context
    .where('transactions', 'date', check.date)
    .filter((expense) => expense.bucket === 'spend' && !covers(check, expense) && isInBalance(expense))
    .sort((a, b) => compareText(a.id, b.id));
  return (addingUpTo(missingCents, lines.slice(0, MOST_TRIED)) ?? []).flatMap((expense) => {
    const earlier = { ...expense, createdAt: justBefore(check) };
    context.put('transactions', earlier);
    return [on('spend', expense.amountCents, expense), on('spend', -expense.amountCents, earlier)];
  });
}
