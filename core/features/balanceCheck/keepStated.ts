import type { CommandContext } from '@/core/basics/commands/command';
import { groupBy } from '@/core/basics/groupBy';
import type { Change, RowSource, TableName } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { owedOn } from '@/core/features/bank/cards';
import { cardFlowsBehind } from './cardsBehind';
import { covers, standingChecks } from './checks';
import { type Effect, effectsOf, isEntry, on } from './effects';
import { added, gapOf, setGap } from './gap';
import { moveChangesOf, movedBehind } from './movesBehind';
import type { BalanceCheck } from './records';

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

const holds = (check: BalanceCheck, effect: Effect): boolean =>
  covers(check, effect) && (effect.account === check.bucket || check.alsoHolds.includes(effect.account));

const centsIn = (
  { standing, bucket, createdAt }: BalanceCheck,
  { cents, spendCents, splitAt }: Effect,
): Cents =>
  standing === 'start' && bucket === 'spend' && splitAt && splitAt < createdAt ? spendCents : cents;

const spendOf = (effects: readonly Effect[]): Cents =>
  effects.reduce((sum, { spendCents }) => sum + spendCents, 0);

/**
 * A stated balance already holds everything before it, so news of an earlier entry, move or card purchase only
 * explains more or less of its gap. Run after any command or bank import, with the rows as they were before it.
 */
export function keepStatedBalances(
  context: CommandContext,
  before: RowSource,
  written: Iterable<Change>,
): void {
  const changes = [...written];
  const of = <Table extends TableName>(table: Table): Change<Table>[] =>
    changes.filter((change) => change.table === table) as Change<Table>[];
  const [entries, shares, lines] = [changes.filter(isEntry), of('allocations'), of('bankRows')];
  followGaps(context, before, entries);
  if (entries.length + shares.length + lines.length === 0) return;
  // One that this very change states has counted it already.
  const checks = standingChecks(before);
  if (checks.length === 0) return;

  const moved = shares.map((share) => moveChangesOf(before, context, share));
  const moves = moved.flatMap((each) => each.moves);
  const effects = entries
    .flatMap((entry) => {
      // A check's gap keeps to that check, whatever date it is given, so only a later balance holds it.
      const own = checks.find(({ id }) => id === entry.row.id);
      return effectsOf(before, entry).map((effect) => (own ? { ...effect, date: own.date } : effect));
    })
    .concat(moved.flatMap((each) => each.effects));
  const unexplained = new Set(effects);
  let shiftedCents = 0;

  for (const check of checks.filter(({ id }) => context.get('balanceChecks', id))) {
    const held = effects.filter((effect) => holds(check, effect));
    const { cents: movedCents, spentUnmoved } = movedBehind(check, moves);
    const cardFlows = cardFlowsBehind(check, before, context, lines);
    const owedCents = cardFlows === check.cardFlows ? 0 : owedOn(cardFlows) - owedOn(check.cardFlows);
    const resizedCents = held.reduce((sum, effect) => sum - centsIn(check, effect), movedCents - owedCents);
    if (resizedCents !== 0) {
      setGap(context, check, gapOf(context, check) + resizedCents);
      effects.push({ ...on(check.bucket, resizedCents, check), isInBalance: true });
    }
    if (check.bucket !== 'spend') continue;

    let { explained } = check;
    const news = held.filter((effect) => unexplained.delete(effect));
    groupBy(news, ({ date }) => date).forEach(
      (ofDay, day) => (explained = added(explained, day, spendOf(ofDay))),
    );
    const shiftCents = spendOf(held) + resizedCents - shiftedCents;
    shiftedCents += shiftCents;
    const shifts = added(check.shifts, context.at, shiftCents);
    context.update('balanceChecks', check.id, { explained, shifts, cardFlows, spentUnmoved });
  }
}
