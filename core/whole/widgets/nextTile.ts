import type { Ledger } from '@/core/basics/ledger/ledger';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day } from '@/core/basics/time/day';
import { type BillDue, nextUnpaidOn } from '@/core/features/bills/unpaid';
import type { DayAhead } from '../todos/daysAhead';
import type { Todo, TodoKind } from '../todos/todos';
import type { Telling, Tile, WidgetIcon } from './face';
import { monthDay } from './paydayWords';

const ICONS: Partial<Record<TodoKind, WidgetIcon>> = {
  deposit: 'paycheck',
  payday: 'paycheck',
  lateMoves: 'moves',
  carry: 'spend',
  goalMoney: 'goals',
  checkIn: 'clear',
  recap: 'payday',
  challengeOffer: 'trophy',
};

const NEAR_DAYS = 7;

/** An old figure is not: the widget already says its age. */
const isPressing = ({ urgency, kind }: Todo): boolean =>
  kind === 'bill' ||
  kind === 'lateMoves' ||
  (kind !== 'stale' && (urgency === 'urgent' || urgency === 'today'));

const CATCH_UP: Tile = { icon: 'refresh', title: 'Been a while', caption: 'Tap to catch up', route: '/' };
const ALL_CLEAR: Tile = { icon: 'clear', title: 'All clear', caption: 'Nothing is due', route: '/' };

export function soonestBill(ledger: Ledger): BillDue | undefined {
  return ledger
    .all('bills')
    .flatMap((bill): BillDue[] => {
      const dueOn = nextUnpaidOn(ledger, bill);
      return dueOn ? [{ bill, dueOn, amountCents: bill.amountCents }] : [];
    })
    .sort((a, b) => compareText(a.dueOn, b.dueOn) || compareText(a.bill.name, b.bill.name))[0];
}

function billTile({ bill, amountCents, dueOn }: BillDue, day: Day, showAmounts: boolean): Tile {
  const isOverdue = dueOn < day;
  const caption = showAmounts
    ? `${formatMoneyShort(amountCents)} ${isOverdue ? 'overdue' : `due ${monthDay(dueOn)}`}`
    : `${isOverdue ? 'Was due' : 'Due'} ${monthDay(dueOn)}`;
  return { icon: 'bill', title: bill.name, caption, route: '/bills' };
}

function todoTile(todo: Todo, day: Day, showAmounts: boolean): Tile {
  const { kind, title, route, dueOn } = todo;
  if (kind === 'bill') return billTile(todo.due, day, showAmounts);
  if (kind !== 'moves') return { icon: ICONS[kind] ?? 'todo', title, caption: null, route };
  const caption = dueOn && dueOn >= day ? (dueOn === day ? 'Last day' : `By ${monthDay(dueOn)}`) : null;
  return { icon: 'moves', title, caption, route };
}

/**
 * The head of Home's ranked list. A widget has one place for it, so money that needs seeing to, and then a bill
 * that is near, go before a check-in or an offer.
 */
export function nextTile(
  { day, todos, safe }: DayAhead,
  { showAmounts, isStale }: Telling,
  nextBill?: BillDue,
): Tile {
  if (isStale) return CATCH_UP;
  // The payday line has already said these.
  const unsaid = todos.filter(({ kind, dueOn }) => kind !== 'payday' || dueOn !== safe.nextPayday);
  const isBillNear = nextBill && nextBill.dueOn <= addDays(day, NEAR_DAYS);
  const todo = unsaid.find(isPressing) ?? (isBillNear ? undefined : unsaid[0]);
  if (todo) return todoTile(todo, day, showAmounts);
  return nextBill ? billTile(nextBill, day, showAmounts) : ALL_CLEAR;
}
