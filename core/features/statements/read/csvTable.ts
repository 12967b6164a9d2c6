import Papa from 'papaparse';
import { centsIn } from './amounts';
import { isDay } from './days';
import { MAX_FILE_ROWS } from './fileText';
import { headingScore } from './headings';
import type { Table } from './reading';

const SEPARATORS = [',', '\t', ';', '|'];
const MOST_COLUMNS = 100;
/** Titles and summaries come before the table, but not pages of them. */
const TOP_ROWS = 40;
const TOP_CHARACTERS = 20_000;
const LONGEST_CELL = 1000;
const MOST_REPAIRS = 3;
/** `="0042"`, quoted or not, which a bank writes to stop a spreadsheet from changing a value. */
const SHIELDED_CELL = /(^|[,;\t])(?:"=""([^"\n]{0,200})"""|="([^"\n]{0,200})")/gm;

const parse = (text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });

const hasDay = (row: string[]): boolean => row.slice(0, MOST_COLUMNS).some(isDay);
const isTransaction = (row: string[]): boolean =>
  hasDay(row) && row.slice(0, MOST_COLUMNS).some((cell) => centsIn(cell) !== undefined && !isDay(cell));

/** The library's own guess goes by the first rows, which titles and summaries mislead. */
function separatorOf(text: string): string {
  const top = text.slice(0, TOP_CHARACTERS);
  const used = SEPARATORS.filter((separator) => top.includes(separator));
  if (used.length < 2) return used[0] ?? ',';
  const scores = used.map((separator) => {
    const { data } = parse(top, separator, TOP_ROWS);
    return data.filter((row) => isTransaction(row) || headingScore(row) > 0).length;
  });
  return used[scores.indexOf(Math.max(...scores))]!;
}

/** A quote that is never closed would swallow the rows after it, so it is taken out and the text read again. */
function rowsOf(text: string, separator: string, repairs = 0): string[][] {
  const { data, errors } = parse(text, separator, MAX_FILE_ROWS + 1);
  const opened = new Set(errors.map(({ index }) => index!));
  const strays = [...opened].filter((start) => {
    const [restOfLine = ''] = text.slice(start, start + LONGEST_CELL).split('\n', 1);
    return !`${restOfLine.trimEnd().replaceAll('""', '')}${separator}`.includes(`"${separator}`);
  });
  if (strays.length === 0) return data;
  // With this many, the file's quotes mean nothing.
  if (repairs === MOST_REPAIRS) return rowsOf(text.replaceAll('"', ''), separator);
  const pieces = [0, ...strays].map((start, index) => text.slice(start, (strays[index] ?? Infinity) - 1));
  return rowsOf(
    pieces.map((piece, index) => (index ? piece.replace(/^"+/, '') : piece)).join(''),
    separator,
    repairs + 1,
  );
}

/** The row that names the most columns or, with names that mean nothing here, the one above the first line. */
function headingRowOf(rows: string[][]): number {
  const top = rows.slice(0, TOP_ROWS);
  const scores = top.map(headingScore);
  const named = scores.indexOf(Math.max(1, ...scores));
  if (named >= 0) return named;
  const first = top.findIndex(isTransaction);
  const filled = (row: string[] = []): number => row.filter((cell) => cell.trim()).length;
  if (first < 0) return filled(top[0]) > 2 ? 0 : -1;
  return filled(top[first - 1]) >= Math.max(3, filled(top[first])) && !hasDay(top[first - 1]!)
    ? first - 1
    : -1;
}

/** Undefined when the file has too many rows. */
export function csvTable(fileText: string): Table | undefined {
  const text = (fileText.includes('="') ? fileText.replace(SHIELDED_CELL, '$1"$2$3"') : fileText)
    .replace(/\r(?!\n)/g, '\n')
    .replace(/([,;|]) "/g, '$1"')
    .trimEnd();
  const all = rowsOf(text, separatorOf(text));
  if (all.length > MAX_FILE_ROWS) return undefined;
  // Cheaper than taking the carriage returns out of the whole text.
  for (const row of all) row[row.length - 1] = row[row.length - 1]!.trimEnd();
  const rows = all.filter((row) => row.length <= MOST_COLUMNS && row.some((cell) => cell.trim()));
  const at = headingRowOf(rows);
  const width = Math.max(0, ...rows.slice(0, TOP_ROWS).map((row) => row.length));
  const headings = rows[at]?.map((cell) => cell.trim()) ?? new Array<string>(width).fill('');
  return { headings, rows: rows.slice(at + 1), titles: rows.slice(0, Math.max(0, at)), bankName: '' };
}
