import type { Bucket } from '@/core/features/buckets/buckets';
import { transferredByDay } from '@/core/features/buckets/transferred';
import { allocatedByDay } from '@/core/features/income/allocated';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { createWalk, deriveAlong, sharedLength, type Step } from '@/core/basics/ledger/walk';
import type { Cents } from '@/core/basics/money/formatMoney';
import { spentByDay } from '@/core/features/spending/spent';
import type { Day } from '@/core/basics/time/day';
import { carryAt, chosenFor, heldFrom } from './carry';
import type { LeftoverChoice } from './carryChoices';
import { type PaydayRecord, paydays } from './paydays';
import { behindStatedBalances, heldForBills, loggedLate, movedByHand } from './staysInSpend';

/** The Spend bucket from one payday to the next. */
export interface Period {
  /** The paycheck's date. Null for the stretch before the first paycheck. */
  start: Day | null;
  /** What payday asks about, bill money aside: positive when left over, negative when overspent. */
  carriedCents: Cents;
  /** The bucket chosen to take or cover it. Null while unanswered, or when nothing was carried. */
  carriedTo: LeftoverChoice | null;
  /** What came over for bills, whatever the answer. */
  heldCents: Cents;
  /** All that came over and counts in this period, `heldCents` included. */
  keptCents: Cents;
  allocatedCents: Cents;
  transferredCents: Cents;
  spentCents: Cents;
  /** What Spend holds at the end, an unanswered carry included. */
  closingCents: Cents;
}

/** What there was to spend in a period, before its expenses and bills. */
export const availableIn = (period: Period): Cents =>
  period.keptCents + period.allocatedCents + period.transferredCents;

/** What the periods are made from. The first three have an entry for each period, and the rest one for each payday. */
const columnsOf = (ledger: Ledger, starts: readonly Day[]) =>
  [
    allocatedByDay(ledger).spend.perPeriod(starts).slice(),
    transferredByDay(ledger).spend.perPeriod(starts).slice(),
    spentByDay(ledger).spend.perPeriod(starts).slice(),
    heldForBills(ledger),
    loggedLate(ledger),
    behindStatedBalances(ledger),
    movedByHand(ledger),
  ] as const;

/** Every period, oldest first. Carries are derived, never stored, so they follow back-dated edits. */
export const periods = derive((ledger): Period[] => {
  const { starts, records } = paydays(ledger);
  const columns = columnsOf(ledger, starts);
  const [allocated, transferred, spent, forBills, late, stated, byHand] = columns;

  const step: Step<PaydayRecord | undefined, Period> = (made, payday, index) => {
    const closingCents = made[index - 1]?.closingCents ?? 0;
    const spendCents = closingCents - (stated[index - 1] ?? 0);
    const billsCents = forBills[index - 1] ?? 0;
    const carriedCents = payday
      ? carryAt({ spendCents, billsCents, lateCents: late[index - 1]!, moved: byHand[index - 1] }, payday)
      : 0;
    const carriedTo = chosenFor(carriedCents, payday);
    const keptCents = closingCents - (carriedTo === 'spend' ? 0 : carriedCents);
    const allocatedCents = allocated[index]!;
    const transferredCents = transferred[index]!;
    const spentCents = spent[index]!;
    made.push({
      start: payday?.start ?? null,
      carriedCents,
      carriedTo,
      heldCents: heldFrom(spendCents, billsCents),
      keptCents,
      allocatedCents,
      transferredCents,
      spentCents,
      closingCents: (carriedTo ? keptCents : closingCents) + allocatedCents + transferredCents - spentCents,
    });
  };

  const last = ledger.cached(columnsOf, [], () => ({
    columns,
    walk: createWalk<PaydayRecord | undefined, Period>(),
  }));
  const firstChanged = Math.min(...columns.map((column, at) => sharedLength(column, last.columns[at]!)));
  last.columns = columns;
  return last.walk([undefined as PaydayRecord | undefined].concat(records), step, firstChanged);
});

/** A leftover leaving Spend on a payday, or Save covering an overspend. */
export interface Sweep {
  date: Day;
  fromBucket: Bucket;
  toBucket: Bucket;
  amountCents: Cents;
}

export const sweeps = deriveAlong(periods, (made: Sweep[], { start, carriedCents, carriedTo }) => {
  if (!carriedTo || carriedTo === 'spend') return;
  made.push({
    date: start!,
    fromBucket: carriedCents > 0 ? 'spend' : carriedTo,
    toBucket: carriedCents > 0 ? carriedTo : 'spend',
    amountCents: Math.abs(carriedCents),
  });
});
