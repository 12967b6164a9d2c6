import type { CommandContext } from '@/core/basics/commands/command';
import type { Change, RowSource, TableName, Tables } from '@/core/basics/ledger/tables';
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
  /** A starting balance is only what there is to spend, so it never held shares that were still to be moved. */
  isShare?: boolean;
}

const on = (account: Bucket, cents: Cents, { date, createdAt }: DatedEntry): Effect => ({
  date,
  createdAt,
  account,
  cents,
  spendCents: account === 'spend' ? cents : 0,
});

const EFFECTS: { [Table in TableName]?: (row: Tables[Table]) => Effect[] } = {
  transactions: (expense) => [on(expense.bucket, -expense.amountCents, expense)],

  transfers: (transfer) => [
    ...(transfer.fromBucket ? [on(transfer.fromBucket, -transfer.amountCents, transfer)] : []),
    on(transfer.toBucket, transfer.amountCents, transfer),
  ],

  // Pay arrives whole, so the shares that are still to be moved come out of the stated amount.
  incomes: (income) =>
    income.status === 'split'
      ? [
          {
            ...on(income.returnedTo ?? 'spend', income.amountCents, income),
            isInBalance: income.isInBalance,
            spendCents: sharesOf(income).spend,
          },
        ]
      : [],

  // A statement shows that shares which were thought to be in the account had left it.
  bankRows: ({ move, date }) =>
    move?.checkedCents
      ? [
          {
            date,
            createdAt: LAST_DAY,
            account: 'spend',
            cents: -move.checkedCents,
            spendCents: 0,
            isShare: true,
          },
        ]
      : [],
};

function effectOf(change: Change | undefined, sign: 1 | -1): Effect[] {
  if (!change || change.deleted) return [];
  return EFFECTS[change.table]!(change.row as never).map((effect) => ({
    ...effect,
    cents: sign * effect.cents,
    spendCents: sign * effect.spendCents,
  }));
}

/** Deleting a check's gap takes the check back, or it would go on hiding the entries that replace the gap. */
function followGaps(context: CommandContext, before: RowSource, changes: readonly Change[]): void {
  for (const { table, row, deleted } of changes) {
    if (table !== 'transactions' && table !== 'transfers') continue;
    if (before.peek(table, row.id)?.deleted !== !deleted) continue;
    if (before.peek('balanceChecks', row.id)?.row.standing !== 'recent') continue;
    if (deleted) context.remove('balanceChecks', row.id);
    else context.restore('balanceChecks', row.id);
  }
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
  const entries = [...changes].filter(({ table }) => table in EFFECTS);
  followGaps(context, before, entries);
  const effects = entries.flatMap((change) =>
    [...effectOf(before.peek(change.table, change.row.id), -1), ...effectOf(change, 1)].map((effect) => ({
      ...effect,
      id: change.row.id,
    })),
  );
  if (effects.length === 0) return;

  // One that this very change states has counted it already.
  const checks = standingChecks(before);
  // A check's gap keeps to that check, whatever date it is given, so only a later balance holds it.
  let unexplained = effects.map(({ id, ...effect }) => ({
    ...effect,
    date: checks.find((check) => check.id === id)?.date ?? effect.date,
  }));
  for (const check of checks) {
    const holds = (effect: Effect): boolean =>
      covers(check, effect) &&
      !(effect.isShare && check.standing === 'start') &&
      (effect.account === check.bucket || check.alsoHolds.includes(effect.account));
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
