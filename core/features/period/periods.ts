import type { Bucket } from '@/core/features/buckets/buckets';
import { transferredByDay } from '@/core/features/buckets/transferred';
import { allocatedByDay } from '@/core/features/income/allocated';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { createWalk, deriveAlong, sharedLength } from '@/core/basics/ledger/walk';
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

/** What each payday's answer must leave alone. */
const asidesOf = (ledger: Ledger) =>
  [heldForBills(ledger), loggedLate(ledger), behindStatedBalances(ledger), movedByHand(ledger)] as const;

/** Every period, oldest first. Carries are derived, never stored, so they follow back-dated edits. */
export const periods = derive((ledger): Period[] => {
  const { starts, records } = paydays(ledger);
  const allocated = allocatedByDay(ledger).spend.perPeriod(starts);
  const transferred = transferredByDay(ledger).spend.perPeriod(starts);
  const spent = spentByDay(ledger).spend.perPeriod(starts);
  const asides = asidesOf(ledger);
  const [forBills, late, stated, byHand] = asides;

  function addPeriod(made: Period[], payday?: PaydayRecord): Period[] {
    const index = made.length;
    const closingCents = made[index - 1]?.closingCents ?? 0;
    const spendCents = closingCents - (stated[index - 1] ?? 0);
    const billsCents = forBills[index - 1] ?? 0;
    const carriedCents = payday
      ? carryAt({ spendCents, billsCents, lateCents: late[index - 1]!, moved: byHand[index - 1] }, payday)
      : 0;
    const carriedTo = chosenFor(carriedCents, payday);
    const keptCents = closingCents - (carriedTo === 'spend' ? 0 : carriedCents);
    const allocatedCents = allocated.sums[index]!;
    const transferredCents = transferred.sums[index]!;
    const spentCents = spent.sums[index]!;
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
    return made;
  }

  const last = ledger.cached(asidesOf, [], () => ({ asides, walk: createWalk<PaydayRecord, Period>() }));
  // The first payday's step also makes the period before it.
  const firstChanged = Math.min(
    Math.max(0, Math.min(allocated.unchanged, transferred.unchanged, spent.unchanged) - 1),
    ...asides.map((aside, at) => sharedLength(aside, last.asides[at]!)),
  );
  last.asides = asides;
  const walked = last.walk(
    records,
    (made, payday) => addPeriod(made[0] ? made : addPeriod(made), payday),
    firstChanged,
  );
  return records.length > 0 ? walked : addPeriod([]);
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
