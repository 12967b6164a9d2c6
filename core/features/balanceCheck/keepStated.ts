import type { CommandContext } from '@/core/basics/commands/command';
import { groupBy } from '@/core/basics/groupBy';
import type { Change, RowSource, TableName } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { type CardFlows, owedOn } from '@/core/features/bank/cards';
import { freedBy } from './billsBehind';
import { cardFlowsBehind } from './cardsBehind';
import { covers, standingChecks } from './checks';
import { type Effect, effectsOf, isEntry, on } from './effects';
import { followGaps } from './followGaps';
import { added, gapOf, setGap } from './gap';
import { moveChangesOf, movedBehind } from './movesBehind';
import type { BalanceCheck } from './records';
import { type News, takeInSameDay } from './sameDay';

const holds = (check: BalanceCheck, effect: Effect): boolean =>
  covers(check, effect) && (effect.account === check.bucket || check.alsoHolds.includes(effect.account));

const centsIn = (
  { standing, bucket, createdAt }: BalanceCheck,
  { cents, spendCents, splitAt }: Effect,
): Cents =>
  standing === 'start' && bucket === 'spend' && splitAt && splitAt < createdAt ? spendCents : cents;

const spendOf = (effects: readonly Effect[]): Cents =>
  effects.reduce((sum, { spendCents }) => sum + spendCents, 0);

interface Resizing extends Pick<BalanceCheck, 'cardFlows' | 'spentUnmoved'> {
  held: Effect[];
  /** What to add to the gap. */
  resizedCents: Cents;
}

function resizingOf(
  check: BalanceCheck,
  { effects, moves, cardPaidCents }: News,
  shown: CardFlows,
): Resizing {
  const held = effects.filter((effect) => holds(check, effect));
  const { cents: movedCents, spentUnmoved } = movedBehind(check, moves);
  const cardFlows = cardPaidCents ? { ...shown, onTheWayCents: shown.onTheWayCents + cardPaidCents } : shown;
  const owedCents = cardFlows === check.cardFlows ? 0 : owedOn(cardFlows) - owedOn(check.cardFlows);
  const resizedCents = held.reduce((sum, effect) => sum - centsIn(check, effect), movedCents - owedCents);
  return { held, resizedCents, cardFlows, spentUnmoved };
}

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
  const [payments, handedOn] = [of('billPayments'), followGaps(context, before, changes)];
  if ([entries, shares, lines, payments, handedOn].every(({ length }) => length === 0)) return;
  // One that this very change states has counted it already.
  const checks = standingChecks(before);
  if (checks.length === 0) return;

  const moves = shares.flatMap((share) => moveChangesOf(before, context, share));
  const effects = entries
    .flatMap((entry) => {
      // A check's gap keeps to that check, whatever date it is given, so only a later balance holds it.
      const own = checks.find(({ id }) => id === entry.row.id);
      return effectsOf(before, entry).map((effect) => (own ? { ...effect, date: own.date } : effect));
    })
    .concat(handedOn, ...payments.map((payment) => freedBy(before, context, payment, checks.at(-1)!.date)));
  const settled = new Set<Effect>();
  let shiftedCents = 0;

  for (const check of checks.flatMap(({ id }) => context.get('balanceChecks', id) ?? [])) {
    const news = { effects, moves, cardPaidCents: 0 };
    const shown = cardFlowsBehind(check, before, context, lines);
    let resizing = resizingOf(check, news, shown);
    if (resizing.resizedCents !== 0 || lines.some(({ row }) => row.date === check.date)) {
      const missingCents = -gapOf(context, check) - resizing.resizedCents;
      takeInSameDay(context, check, { missingCents, owedCents: owedOn(shown) }, news);
      resizing = resizingOf(check, news, shown);
    }
    const { held, resizedCents, cardFlows, spentUnmoved } = resizing;
    if (resizedCents !== 0) {
      setGap(context, check, gapOf(context, check) + resizedCents);
      const resized = { ...on(check.bucket, resizedCents, check), isInBalance: true };
      effects.push(resized);
      settled.add(resized);
    }
    if (check.bucket !== 'spend') continue;

    let { explained } = check;
    const fresh = held.filter((effect) => !settled.has(effect) && settled.add(effect));
    groupBy(fresh, ({ date }) => date).forEach(
      (ofDay, day) => (explained = added(explained, day, spendOf(ofDay))),
    );
    const shiftCents = spendOf(held) + resizedCents - shiftedCents;
    shiftedCents += shiftCents;
    const shifts = added(check.shifts, context.at, shiftCents);
    context.update('balanceChecks', check.id, { explained, shifts, cardFlows, spentUnmoved });
  }
}
