import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import type { Payday } from '@/core/features/jobs/comingPaydays';
import type { Bill } from './records';
import { type BillDue, type OpenDue, soonestDue } from './unpaid';

export interface OpenBill {
  bill: Bill;
  isSpread: boolean;
  /** Earliest first, and at least one past any day that is asked about. */
  dues: readonly OpenDue[];
}

export type Share = Pick<Payday, 'scheduledOn' | 'usualCents'>;

export interface Stretch {
  /** Bills due before this day are held whole. */
  until: Day;
  /** What each bill had set aside when the period began. */
  heldBefore: ReadonlyMap<Id, Cents>;
  /** The paydays whose pay began the period, and those still to come. Null when pay has no schedule. */
  paydays: { paid: readonly Share[]; later: readonly Payday[] } | null;
}

export interface SetAside extends BillDue {
  /** The part that is held before its share falls due, because later pay could not cover that share. */
  earlyCents?: Cents;
}

export interface BillMoney {
  /** Due before the stretch ends. */
  bills: BillDue[];
  /** The part of a later bill that has fallen due. */
  setAside: SetAside[];
}

function payBetween(paydays: readonly Share[], { previousOn, dueOn }: OpenDue): Cents {
  let cents = 0;
  // They are in the order that pay is expected, which is within a few days of the calendar's.
  const lastOn = addDays(dueOn, 7);
  for (const { scheduledOn, usualCents } of paydays) {
    if (scheduledOn > lastOn) break;
    if (scheduledOn > previousOn && scheduledOn <= dueOn) cents += usualCents;
  }
  return cents;
}

/**
 * What is still missing is shared, by usual pay, between the pay that just came and the paydays left. So a new bill,
 * a new price or a skipped payday needs no history: it is spread over the paydays that remain.
 */
function byPayday(
  amountCents: Cents,
  beforeCents: Cents,
  due: OpenDue,
  paydays: Stretch['paydays'] & {},
): Cents {
  const paid = payBetween(paydays.paid, due);
  if (paid === 0) return beforeCents;
  const share = paid / (paid + payBetween(paydays.later, due));
  return beforeCents + Math.round((amountCents - beforeCents) * share);
}

function byDay({ amountCents, addedOn }: Bill, { previousOn, dueOn }: OpenDue, until: Day): Cents {
  const from = addedOn && addedOn > previousOn ? addedOn : previousOn;
  return from < until ? Math.round((amountCents * daysBetween(from, until)) / daysBetween(from, dueOn)) : 0;
}

/** What Spend holds for bills during one stretch between paydays. */
export function billMoneyIn(open: readonly OpenBill[], { until, heldBefore, paydays }: Stretch): BillMoney {
  const money: BillMoney = { bills: [], setAside: [] };
  for (const { bill, isSpread, dues } of open) {
    const { amountCents } = bill;
    let beforeCents = heldBefore.get(bill.id) ?? 0;
    for (const due of dues) {
      if (due.dueOn < until) {
        money.bills.push({ bill, dueOn: due.dueOn, amountCents });
        beforeCents = Math.max(0, beforeCents - amountCents);
        continue;
      }
      if (!isSpread) break;
      const held = paydays
        ? byPayday(amountCents, Math.min(amountCents, beforeCents), due, paydays)
        : byDay(bill, due, until);
      if (held > 0) money.setAside.push({ bill, dueOn: due.dueOn, amountCents: held });
      break;
    }
  }
  money.bills.sort(soonestDue);
  money.setAside.sort(soonestDue);
  return money;
}

export const allHeld = ({ bills, setAside }: BillMoney): SetAside[] => [...bills, ...setAside];

export function centsByBill(held: readonly Pick<BillDue, 'bill' | 'amountCents'>[]): Map<Id, Cents> {
  const cents = new Map<Id, Cents>();
  for (const { bill, amountCents } of held) cents.set(bill.id, (cents.get(bill.id) ?? 0) + amountCents);
  return cents;
}
