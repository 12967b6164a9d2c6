import type { Ledger } from '@/core/basics/ledger/ledger';
import { dateOf, type Day } from '@/core/basics/time/day';
import { bankSync, deposit, questions } from './entries/bank';
import { bill } from './entries/bill';
import { carry } from './entries/carry';
import { loss, refused, reminderOffer, widgetOffer, wrongClock } from './entries/device';
import { familyNews, familyNote } from './entries/family';
import { goalMoney } from './entries/goalMoney';
import { challenge, challengeOffer, checkIn, recap } from './entries/habits';
import { lateMoves, moves } from './entries/moves';
import { payday } from './entries/payday';
import { askToPay, plan } from './entries/plan';
import { billsOffer, shortfall, spreading, usualPay } from './entries/billPlan';
import { loggedTwice } from './entries/loggedTwice';
import { scheduleOffer } from './entries/scheduleOffer';
import { stale } from './entries/stale';
import { type Device, URGENCIES } from './todo';

/** Every kind. Among entries of one urgency, this is the order. */
const SOURCES = {
  wrongClock,
  loss,
  refused,
  deposit,
  questions,
  bankSync,
  loggedTwice,
  // A changed split should be read before the paycheck that it splits is logged.
  familyNews,
  payday,
  moves,
  carry,
  bill,
  stale,
  usualPay,
  shortfall,
  billsOffer,
  spreading,
  familyNote,
  plan,
  askToPay,
  recap,
  checkIn,
  lateMoves,
  challengeOffer,
  challenge,
  goalMoney,
  scheduleOffer,
  reminderOffer,
  widgetOffer,
};

export type TodoKind = keyof typeof SOURCES;
export type TodoOf<Kind extends TodoKind> = ReturnType<(typeof SOURCES)[Kind]>[number] & {
  kind: Kind;
  key: string;
};
export type Todo = { [Kind in TodoKind]: TodoOf<Kind> }[TodoKind];

/** Widgets and reminders speak of the rows alone, as they stand at noon. */
const noDevice = (day: Day): Device => ({
  now: dateOf(day).toISOString(),
  refusedCount: 0,
  hasClockTrouble: false,
  hasLoss: false,
  dismissedAlert: undefined,
  mayOfferReminders: false,
  mayOfferWidgets: false,
});

/** What needs doing, most urgent first. A later day gives what will need doing if nothing is logged. */
export function todosOf(ledger: Ledger, today: Day, device: Device = noDevice(today)): Todo[] {
  const all = Object.entries(SOURCES).flatMap(([kind, source]) =>
    source(ledger, today, device).map(
      (entry) => ({ ...entry, kind, key: `${kind}/${entry.id ?? ''}` }) as Todo,
    ),
  );
  return URGENCIES.flatMap((urgency) => all.filter((todo) => todo.urgency === urgency));
}
