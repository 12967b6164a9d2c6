import { type DateOrder, dayReader, parseDay } from '@/core/basics/time/parseDay';
import { accountReading } from './read/accountReading';
import { byAccount, toldApart, typeIn } from './read/accounts';
import { cellAt, type Columns, findColumns, isComplete, sampleOf, spreadOf } from './read/columns';
import { csvTable } from './read/csvTable';
import { isDay, possibleOrders } from './read/days';
import { waysOf } from './read/direction';
import { FILE_MESSAGES, refusalOf, textOf } from './read/fileText';
import { plainHeading } from './read/headings';
import { isOfx, ofxTable } from './read/ofxTable';
import { type Answers, type Layout, type Problem, type Reading, type Table, unread } from './read/reading';
import { datedColumns, spellSerials } from './read/serials';
import { type Settled, settledRows, type SortedRows } from './read/settled';
import { widthsOf } from './read/shifted';

const fileProblem = (message: string): Reading => unread({ kind: 'file', message });

function layoutOf(key: string, { headings }: Table, sample: string[][], columns: Columns): Layout {
  const { date, description, amount, out } = columns;
  return {
    key,
    chosen: { date, description, amount, out, in: columns.in },
    columns: headings.map((heading, at) => ({
      heading: heading.slice(0, 60),
      example: (sample.map((row) => cellAt(row, at)).find(Boolean) ?? '').slice(0, 60),
    })),
  };
}

function columnsProblem({ date, description }: Columns): Problem {
  const missing =
    date === undefined ? 'a full date' : description === undefined ? 'the shop or person' : 'the amount';
  return { kind: 'columns', message: `It isn’t clear which column holds ${missing}.` };
}

function datesProblem(cells: string[], orders: DateOrder[]): Problem {
  const example =
    cells.find((cell) => new Set(orders.map((order) => parseDay(cell, order))).size > 1) ?? cells[0]!;
  return {
    kind: 'dates',
    message: `The dates could be day first or month first. Which day is ${example}?`,
    choices: orders.flatMap((order) => {
      const day = parseDay(example, order);
      return day ? { order, day } : [];
    }),
  };
}

/** Enough to hold a day past the 12th, in a file that runs past one. */
const DATES_TRIED = 60;

function readTable(table: Table, known: Record<string, Answers>): Reading {
  spellSerials(table, datedColumns(table));
  const sample = sampleOf(table.rows);
  const key = table.headings.map((heading, at) => plainHeading(heading) || isDay(sample[0]?.[at])).join();
  const answers = known[key] ?? {};
  if (answers.columns?.date !== undefined) spellSerials(table, [answers.columns.date]);
  const columns = findColumns(table, sample, answers.columns);
  const layout = layoutOf(key, table, sample, columns);
  if (!isComplete(columns)) return unread(columnsProblem(columns), layout);

  const dated = [...spreadOf(table.rows, DATES_TRIED), ...table.rows.slice(-1)];
  const dates = [...new Set(dated.map((row) => cellAt(row, columns.date)))];
  const orders = possibleOrders(dates);
  const order = orders.length > 1 ? orders.find((each) => each === answers.dateOrder) : orders[0];
  if (!order) return unread(datesProblem(dates, orders), layout);

  const accounts = byAccount(settledRows(table, widthsOf(table.headings, sample), columns, dayReader(order)));
  const isCard = ({ settled }: SortedRows): boolean => typeIn(settled[0]?.account ?? '') === 'card';
  // An account with few lines has too little to go by, but a card may have signs of its own.
  const ofBanks = ([] as Settled[]).concat(...accounts.map((rows) => (isCard(rows) ? [] : rows.settled)));
  const parts = accounts.map((rows): Reading => {
    const ways = waysOf(rows.settled, isCard(rows) ? rows.settled : ofBanks, columns);
    const reading = accountReading(rows, answers.swapped ? ways.map((way) => -way) : ways, columns);
    const named = { ...reading.account, bankName: table.bankName };
    const account = accounts.length > 1 ? toldApart(named, rows.settled[0]!.account) : named;
    return { ...reading, account, parts: [], layout, problem: null };
  });
  if (parts.length === 1) return parts[0]!;
  return {
    ...parts[0]!,
    lines: parts.flatMap(({ lines }) => lines),
    topUps: parts.flatMap(({ topUps }) => topUps),
    skipped: parts.flatMap(({ skipped }) => skipped),
    parts,
  };
}

/**
 * Reads a CSV, OFX or QFX file by what its columns mean. It never throws: a file that cannot be read, or needs
 * a question, has a `problem`. `known` holds the user's earlier answers, by the key of each layout.
 */
export function readStatement(bytes: Uint8Array, known: Record<string, Answers> = {}): Reading {
  const refusal = refusalOf(bytes);
  if (refusal) return fileProblem(refusal);
  const text = textOf(bytes);
  if (/[\0-\x08]{2}|\0.\0/.test(text.slice(0, 1000))) return fileProblem(FILE_MESSAGES.other);
  const table = isOfx(text) ? ofxTable(text) : csvTable(text);
  if (!table) return fileProblem(FILE_MESSAGES.tooLong);
  if (!table.rows.some((row) => row.length > 1 && row.some((cell) => /\d/.test(cell)))) {
    return fileProblem(FILE_MESSAGES.empty);
  }
  return readTable(table, known);
}
