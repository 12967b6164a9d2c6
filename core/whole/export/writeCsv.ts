import Papa from 'papaparse';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import { formatDecimal } from '@/core/basics/money/formatMoney';
import type { Line } from './line';

/** Without it Excel reads the file in the computer's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

/** Where a formula could start. Some spreadsheets also begin a cell after a semicolon. */
const FORMULA_START = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;

const asText = (text = ''): string | null =>
  text.replace(/[\t\r\n]/g, ' ').replace(FORMULA_START, "$1'") || null;

const detailsOf = ({ details = {} }: Line): string =>
  Object.entries(details)
    .filter(([, value]) => (value ?? '') !== '')
    .map(([label, value]) => `${label}: ${value}`)
    .join(' | ');

const COLUMNS: Record<string, (line: Line) => string | null | undefined> = {
  Record: ({ record }) => record,
  Date: ({ date }) => date,
  Name: ({ name }) => asText(name),
  Amount: ({ cents }) => (cents === undefined ? null : formatDecimal(cents)),
  Bucket: ({ bucket }) => bucket && BUCKET_NAMES[bucket],
  Category: ({ category }) => asText(category),
  Person: ({ person }) => asText(person),
  Status: ({ status }) => asText(status),
  Details: (line) => asText(detailsOf(line)),
};

const FIELDS = Object.keys(COLUMNS);
const CELLS = Object.values(COLUMNS);
// A spreadsheet may take whatever is quoted as text, so dates and amounts stay bare.
const FORMAT = { quotes: FIELDS.map((field) => field !== 'Date' && field !== 'Amount'), newline: NEWLINE };

const writeRows = (rows: unknown[][]): string =>
  rows.length > 0 ? Papa.unparse(rows, FORMAT) + NEWLINE : '';

export const HEADER = BYTE_ORDER_MARK + writeRows([FIELDS]);

export const writeLines = (lines: Line[]): string =>
  writeRows(lines.map((line) => CELLS.map((cell) => cell(line))));
