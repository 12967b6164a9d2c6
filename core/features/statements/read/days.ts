import { daysBetween } from '@/core/basics/time/day';
import { type DateOrder, parseDay } from '@/core/basics/time/parseDay';

const ORDERS: DateOrder[] = ['mdy', 'dmy', 'ymd'];

export const isDay = (cell = ''): boolean => ORDERS.some((order) => parseDay(cell, order));

const YEARS_APART = 3 * 365;

/**
 * The orders that a file's dates could be in: one, unless it has to be asked. Month first is the US habit,
 * and stands unless another order reads more of the dates or puts them closer together.
 */
export function possibleOrders(cells: readonly string[]): DateOrder[] {
  const readings = ORDERS.map((order) => {
    const days = cells.flatMap((cell) => parseDay(cell, order) ?? []).sort();
    return { order, count: days.length, span: days[0] ? daysBetween(days[0], days.at(-1)!) : 0 };
  });
  const fullest = readings.filter(({ count }) => readings.every((other) => count >= other.count));
  const shortest = Math.min(...fullest.map(({ span }) => span));
  if (fullest[0]!.order === 'mdy' && fullest[0]!.span === shortest) return ['mdy'];
  return fullest.filter(({ span }) => span < shortest + YEARS_APART).map(({ order }) => order);
}
