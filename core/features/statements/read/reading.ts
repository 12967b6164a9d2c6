import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import type { DateOrder } from '@/core/basics/time/parseDay';

export interface FileLine {
  date: Day;
  descriptor: string;
  /** Negative for money out. */
  amountCents: Cents;
  /** The file's own words for it, if any. */
  kind: string;
  category: string;
  /** The file says that the other side is the same person's account. */
  isOwnTransfer: boolean;
}

export const SKIP_REASONS = {
  pending: 'Still pending. A later file will have it.',
  failed: 'It failed or was cancelled.',
  funding: 'A hold, or the wallet topping itself up for a payment.',
  zero: 'No money moved.',
  currency: 'It isn’t in US dollars.',
  date: 'Its date can’t be read.',
  amount: 'Its amount can’t be read, or is over $1,000,000.',
  direction: 'The file doesn’t say if it went in or out.',
} as const;
export type SkipReason = keyof typeof SKIP_REASONS;

export interface Skipped {
  reason: SkipReason;
  /** The row as the file has it. */
  text: string;
  /** The label of its account. */
  account: string;
}

export interface FileAccount {
  type: 'checking' | 'savings' | 'card' | 'wallet';
  mask: string;
  bankName: string;
}

/** Places in a row. A file has either `amount`, or `out` and `in`. */
export type MainColumns = Partial<Record<'date' | 'description' | 'amount' | 'out' | 'in', number>>;

/** What the user has said about one layout. */
export interface Answers {
  columns?: MainColumns;
  dateOrder?: DateOrder;
  /** Money in and out are the other way round from how they were read. */
  swapped?: boolean;
}

export interface Layout {
  /** The same for every file that one bank writes this way. */
  key: string;
  columns: { heading: string; example: string }[];
  chosen: MainColumns;
}

export type Problem =
  | { kind: 'file' | 'columns'; message: string }
  | { kind: 'dates'; message: string; choices: { order: DateOrder; day: Day }[] };

export interface Reading {
  /** The settled lines, in the file's order. Empty while there is a problem. */
  lines: FileLine[];
  /** What a wallet drew from a card or a bank for part of a payment. These are transfers, and in no total. */
  topUps: FileLine[];
  skipped: Skipped[];
  account: FileAccount;
  /** When the file holds several accounts, a reading of each. They are imported one at a time. */
  parts: Reading[];
  /** Null when the file holds no table at all. */
  layout: Layout | null;
  problem: Problem | null;
}

export const UNKNOWN_ACCOUNT: FileAccount = { type: 'checking', mask: '', bankName: '' };

export const unread = (problem: Problem, layout: Layout | null = null): Reading => ({
  lines: [],
  topUps: [],
  skipped: [],
  account: UNKNOWN_ACCOUNT,
  parts: [],
  layout,
  problem,
});

/** Rows of cells under their headings, which are blank when the file has none. */
export interface Table {
  headings: string[];
  rows: string[][];
  /** The rows above the headings. */
  titles: string[][];
  bankName: string;
}
