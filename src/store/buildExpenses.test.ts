import { afterEach, expect, it, vi } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { addDays } from '@/core/basics/time/day';
import { buildExpenses } from './buildExpenses';

afterEach(() => vi.useRealTimers());

it('reads each day once, over several turns, and then stops', () => {
  vi.useFakeTimers();
  const days = Array.from({ length: 400 }, (_, count) => addDays('2026-01-01', count));
  const ledger = ledgerOf(days.map((date) => ({ table: 'transactions', row: { id: date, date } })));
  const where = vi.spyOn(ledger, 'where');
  const daysRead = () => where.mock.calls.map(([, , day]) => day).sort();

  buildExpenses(ledger);
  expect(daysRead()).toEqual([]);
  vi.advanceTimersToNextTimer();
  expect(daysRead()).toContain(days.at(-1));
  expect(daysRead()).not.toContain(days[0]);
  vi.runAllTimers();
  expect(daysRead()).toEqual(days);
});
