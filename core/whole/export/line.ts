import type { Bucket } from '@/core/features/buckets/buckets';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { TableName, Tables } from '@/core/basics/ledger/tables';
import { type Cents, formatMoney } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';

/** One row of the spreadsheet. Every kind of record shares these columns, so the file sorts and filters whole. */
export interface Line {
  record: string;
  date?: Day | null;
  name?: string;
  cents?: Cents;
  /** Only on a row that changed that bucket's balance, so that each bucket's rows add up to it. */
  bucket?: Bucket | null;
  category?: string;
  person?: string;
  status?: string;
  /** Whatever has no column, by its label. Empty ones are left out. */
  details?: Record<string, string | number | null | undefined>;
}

/** Null leaves this row out. */
export type ToLine<Row> = (row: Row, ledger: Ledger) => Line | Line[] | null;

/** Each table is either written, or left out for a stated reason. */
export type Exports<Table extends TableName> = {
  [Name in Table]: ToLine<Tables[Name]> | { leftOut: string };
};

export const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');

export const moneyOrNothing = (cents: Cents | null): string | null => (cents ? formatMoney(cents) : null);

/** "needs_reauth" becomes "Needs reauth". */
export const inWords = (code: string): string =>
  code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
