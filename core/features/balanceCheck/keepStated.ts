import type { CommandContext } from '@/core/basics/commands/command';
import type { Change, RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Bucket } from '@/core/features/buckets/buckets';
import { sharesOf } from '@/core/features/income/allocate';
import { LAST_DAY } from '@/core/basics/time/day';
import { covers, type DatedEntry, standingChecks } from './checks';
import { gapOf, setGap } from './gap';

/** What an entry did to the account that it went through, and to Spend. */
interface Effect extends DatedEntry {
  account: Bucket;
  cents: Cents;
  spendCents: Cents;
}

function effectOf(change: Change | undefined, sign: 1 | -1): Effect[] {
  if (!change || change.deleted) return [];
  // A statement's transfer left the account too: as a payday move that was still unchecked, or out of Spend.
  if (change.table === 'bankRows') {
    const { date, move } = (change as Change<'bankRows'>).row;
    const cents = -sign * (move?.checkedCents ?? 0);
    return cents === 0 ? [] : [{ date, createdAt: LAST_DAY, account: 'spend', cents, spendCents: 0 }];
  }
  if (change.table === 'transfers') {
    const { date, amountCents } = (change as Change<'transfers'>).row;
    const cents = -sign * amountCents;
    return [{ date, createdAt: LAST_DAY, account: 'spend', cents, spendCents: cents }];
  }
  if (change.table === 'transactions') {
    const { date, createdAt, bucket, amountCents } = (change as Change<'transactions'>).row;
    const cents = -sign * amountCents;
    return [{ date, createdAt, account: bucket, cents, spendCents: bucket === 'spend' ? cents : 0 }];
  }
  const income = (change as Change<'incomes'>).row;
  if (income.status !== 'split') return [];
  const { date, createdAt, isInBalance, returnedTo, amountCents } = income;
  // Pay arrives whole, so the shares that are still to be moved come out of the stated amount.
  const account = returnedTo ?? 'spend';
  return [
    {
      date,
      createdAt,
      isInBalance,
      account,
      cents: sign * amountCents,
      spendCents: sign * sharesOf(income).spend,
    },
  ];
}

/**
 * A stated balance already holds everything before it, so a change to an earlier entry only explains more or less
 * of its gap. Run after any command or bank import, with the rows as they were before it.
 */
export function keepStatedBalances(
  context: CommandContext,
  before: RowSource,
  changes: Iterable<Change>,
): void {
  const effects = [...changes]
    .filter(({ table, row }) =>
      table === 'transfers'
        ? context.peek('bankRows', row.id)
        : ['transactions', 'incomes', 'bankRows'].includes(table),
    )
    .flatMap((change) => [...effectOf(before.peek(change.table, change.row.id), -1), ...effectOf(change, 1)]);
  if (effects.length === 0) return;

  let unexplained = effects;
  // One that this very change states has counted it already.
  for (const check of standingChecks(before)) {
    const holds = (effect: Effect): boolean =>
      covers(check, effect) && (effect.account === check.bucket || check.alsoHolds.includes(effect.account));
    const held = unexplained.filter(holds);
    if (held.length === 0 || !context.get('balanceChecks', check.id)) continue;
    unexplained = unexplained.filter((effect) => !holds(effect));

    const explained = { ...check.explained };
    for (const { date, spendCents } of held) {
      explained[date] = (explained[date] ?? 0) + spendCents;
      if (explained[date] === 0) delete explained[date];
    }
    if (JSON.stringify(explained) !== JSON.stringify(check.explained)) {
      context.update('balanceChecks', check.id, { explained });
    }
    const cents = held.reduce((sum, effect) => sum + effect.cents, 0);
    if (cents !== 0) setGap(context, check, gapOf(context, check) - cents);
  }
}
