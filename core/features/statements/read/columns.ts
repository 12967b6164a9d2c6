import { groupBy } from '@/core/basics/groupBy';
import { remembered } from '@/core/basics/remembered';
import { centsIn, isBlank } from './amounts';
import { isDay } from './days';
import { columnsMeaning, type Meaning, plainHeading } from './headings';
import type { MainColumns, Table } from './reading';
import { widthsOf } from './shifted';

/** Where each thing is in a row. */
export interface Columns extends MainColumns {
  /** Where else to look for a name, after `description`. */
  otherNames: number[];
  kinds: number[];
  posted?: number;
  balance?: number;
  from?: number;
  to?: number;
  status?: number;
  pending?: number;
  currency?: number;
  category?: number;
  account?: number;
  /** Those that say which account a row is of. */
  accountLabels: number[];
  isWallet: boolean;
}

export const cellAt = (cells: string[], column: number | undefined): string =>
  column === undefined ? '' : (cells[column] ?? '').trim();

const SAMPLE_ROWS = 40;

/** Up to `count` items at even steps. */
export function spreadOf<Item>(items: readonly Item[], count: number): Item[] {
  const step = Math.ceil(items.length / count) || 1;
  return Array.from({ length: Math.ceil(items.length / step) }, (_, index) => items[index * step]!);
}

/** Rows from all through the file, without its titles and notices. */
export function sampleOf(rows: string[][]): string[][] {
  const spread = spreadOf(rows, SAMPLE_ROWS);
  const byDayColumn = groupBy(spread, (row) => row.findIndex(isDay));
  byDayColumn.delete(-1);
  const [most = spread] = [...byDayColumn.values()].sort((a, b) => b.length - a.length);
  return most;
}

const isAmount = (cell: string): boolean => centsIn(cell) !== undefined;
const isWords = (cell: string): boolean => /[a-z]|[^ -~]/i.test(cell) && !isDay(cell) && !isAmount(cell);

/** What the cells of each column hold, which confirms a heading or stands in for one. */
function contentsOf(sample: string[][]) {
  const cells = remembered((column: number): string[] =>
    sample.map((row) => row[column] ?? '').filter((cell) => !isBlank(cell)),
  );
  const mostly = (test: (cell: string) => boolean) =>
    remembered((column: number) => cells(column).filter(test).length * 2 >= cells(column).length);
  return {
    cells,
    isFilled: (column: number): boolean => cells(column).length > 0,
    holdsDays: (column: number): boolean => cells(column).filter(isDay).length * 2 >= sample.length,
    holdsAmounts: mostly(isAmount),
    holdsWords: mostly(isWords),
    variety: (column: number): number => new Set(cells(column)).size,
  };
}
type Contents = ReturnType<typeof contentsOf>;

function namedMoney(named: (meaning: Meaning) => number[], contents: Contents): MainColumns {
  const money = (meaning: Meaning): number[] => named(meaning).filter(contents.holdsAmounts);
  const only = (meaning: Meaning, other: Meaning): number | undefined => {
    const columns = money(meaning).filter((column) => !named(other).includes(column));
    return columns.find(contents.isFilled) ?? columns[0];
  };
  const [payments] = money('payments');
  const [out = payments, into = payments] = [only('out', 'in'), only('in', 'out')];
  const isPair = out !== undefined && into !== undefined && out !== into;
  if (isPair && [out, into].some(contents.isFilled)) return { out, in: into };
  const amount = money('amount').find(contents.isFilled);
  return amount === undefined ? { out: only('out', 'in'), in: only('in', 'out') } : { amount };
}

/** How many rows moved a running balance by the amount in a column, and which way on the whole. */
function stepsOf(rows: string[][], balance: number, amount: number): { count: number; way: number } {
  const cents = (row: string[] | undefined, at: number): number => centsIn(row?.[at]) ?? NaN;
  const [oldestFirst, newestFirst] = [-1, 1].map((earlier) =>
    rows.flatMap((row, index) => {
      const step = cents(row, balance) - cents(rows[index + earlier], balance);
      return step !== 0 && Math.abs(step) === Math.abs(cents(row, amount)) ? Math.sign(step) : [];
    }),
  ) as [number[], number[]];
  const steps = oldestFirst.length >= newestFirst.length ? oldestFirst : newestFirst;
  return { count: steps.length, way: steps.reduce((sum, way) => sum + way, 0) };
}

/** Without headings, one column of money is the amount. With more, only a running balance can tell them apart. */
function unnamedMoney(
  { headings, rows }: Table,
  sample: string[][],
  contents: Contents,
): MainColumns & Pick<Columns, 'balance'> {
  const money = [...headings.keys()].filter(
    (column) =>
      column < widthsOf(headings, sample).usual &&
      contents.holdsAmounts(column) &&
      contents.cells(column).some((cell) => /[.,$(-]/.test(cell) && isAmount(cell)),
  );
  if (money.length === 1) return { amount: money[0] };
  const top = rows.slice(0, SAMPLE_ROWS);
  for (const balance of money.length <= 3 ? [...money].reverse() : []) {
    const others = money
      .filter((column) => column !== balance)
      .map((column) => ({ column, ...stepsOf(top, balance, column) }))
      .sort((a, b) => a.way - b.way);
    if (others.reduce((sum, { count }) => sum + count, 0) * 2 < top.length) continue;
    const [first, second] = others.map(({ column }) => column);
    if (second === undefined) return { amount: first, balance };
    const areApart = top.every((row) => !centsIn(row[first!]) || !centsIn(row[second]));
    if (areApart && others[0]!.way < others[1]!.way) return { out: first, in: second, balance };
  }
  return {};
}

/** Finds columns by what their headings mean and their cells hold. The user's own choice comes first. */
export function findColumns(table: Table, sample: string[][], chosen?: MainColumns): Columns {
  const plain = table.headings.map(plainHeading);
  const named = (meaning: Meaning): number[] => columnsMeaning(meaning, plain);
  const contents = contentsOf(sample);
  const all = [...plain.keys()];
  const worded = all.filter((column) => contents.isFilled(column) && contents.holdsWords(column));

  const isLabel = (column: number): boolean =>
    contents.cells(column).every((cell) => /^\s*(debit|credit|dr|cr|dslip|check)\s*$/i.test(cell));
  // The same words on every row are the card's holder, not the shop.
  const isConstant = (column: number): boolean =>
    contents.variety(column) === 1 && contents.cells(column).length > 2;
  const namedNames = named('name').filter(
    (column) => contents.holdsWords(column) && !(contents.isFilled(column) && isLabel(column)),
  );
  const length = (column: number): number => [...new Set(contents.cells(column))].join('').length;
  const [description, ...otherNames] =
    namedNames.length > 0
      ? [...namedNames.filter((column) => !isConstant(column)), ...namedNames.filter(isConstant)]
      : [...worded].sort((a, b) => length(b) - length(a)).slice(0, 1);

  const money = namedMoney(named, contents);
  const isNamed = Object.values(money).some((column) => column !== undefined);
  const isDescribed = plain.some((heading) => heading.includes('description'));
  const [from, to] = isDescribed ? [] : [named('from')[0], named('to')[0]];
  const found: Columns = {
    date: [...named('date'), ...all].find(contents.holdsDays),
    description,
    otherNames,
    kinds: [
      ...new Set([...named('kind').filter(contents.holdsWords), ...worded.filter(isLabel), ...named('kind')]),
    ],
    posted: named('posted').find(contents.holdsDays),
    balance: named('balance').find(contents.holdsAmounts),
    from,
    to,
    status: named('status')[0],
    pending: named('pending')[0],
    currency: named('currency')[0],
    category: named('category')[0],
    account: named('account')[0],
    // A card numbers each of its holders, and sends them one bill.
    accountLabels: named('holder').length > 0 ? [] : named('accountLabel'),
    isWallet: named('wallet').length > 0 || (from !== undefined && to !== undefined),
    ...(isNamed ? money : unnamedMoney(table, sample, contents)),
  };
  return chosen ? { ...found, amount: undefined, out: undefined, in: undefined, ...chosen } : found;
}

export const hasMoney = (columns: MainColumns): boolean =>
  (columns.amount ?? columns.out ?? columns.in) !== undefined;

export const isComplete = (columns: MainColumns): boolean =>
  columns.date !== undefined && columns.description !== undefined && hasMoney(columns);
