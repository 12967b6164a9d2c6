import { type Id, nameId } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Category } from '@/core/features/spending/records';
import type { Day, Instant } from '@/core/basics/time/day';

export const ACCOUNT_TYPES = ['checking', 'savings'] as const;
export const ACCOUNT_STATUSES = ['active', 'needs_reauth', 'unlinked'] as const;
export const SYNC_PROBLEMS = ['refused', 'slow'] as const;
export type SyncProblem = (typeof SYNC_PROBLEMS)[number];

export interface BankAccount {
  id: Id;
  /** Names the sign-in at the bank that the account came through. It opens nothing by itself. */
  providerItemId: string;
  bankName: string;
  type: (typeof ACCOUNT_TYPES)[number];
  /** The last digits of the account number, four at most. */
  mask: string;
  balanceCents: Cents;
  /** Whatever is dated before this day is history, which only feeds detection. */
  linkedOn: Day;
  lastSyncedAt: Instant | null;
  status: (typeof ACCOUNT_STATUSES)[number];
  /** Why the latest sync failed, until one succeeds. */
  problem: SyncProblem | null;
}

export const DIRECTIONS = ['debit', 'credit'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const ROW_OUTCOMES = [
  /** It became an entry of its own. */
  'imported',
  /** It is the same money as an entry that the user made. */
  'joined',
  /** The user said that it is not, and it is never joined again. */
  'separated',
  /** A deposit that the user has yet to place. */
  'waiting',
  'left_out',
  /** A pending charge whose posted version has arrived. */
  'replaced',
  /** The bank took it back. */
  'withdrawn',
] as const;

/** One line of the bank's statement and what became of it. It outlives its entry, so nothing comes in twice. */
export interface BankRow {
  id: Id;
  bankTxnId: string;
  accountId: Id;
  direction: Direction;
  amountCents: Cents;
  date: Day;
  merchant: string;
  merchantKey: string;
  category: Category;
  pending: boolean;
  outcome: (typeof ROW_OUTCOMES)[number];
  /** The transaction or income that stands for it. */
  entryId: Id | null;
  /** What a joined entry said before it took the bank's amount. */
  typedCents: Cents | null;
}

export interface Sighting {
  bankTxnId: string;
  date: Day;
  amountCents: Cents;
}

/** The latest money to, or from, one merchant. Detection reads this and never the whole history. */
export interface BankPayee {
  id: Id;
  /** Oldest first. */
  sightings: Sighting[];
  notPaycheck: boolean;
  /** The next import takes this entry's category. */
  lastEntryId: Id | null;
}

export const SUBSCRIPTION_STATES = ['new', 'kept', 'dismissed'] as const;

export interface DetectedSubscription {
  id: Id;
  merchant: string;
  merchantKey: string;
  amountCents: Cents;
  /** 7, 14, 30 (monthly) or 365 */
  intervalDays: number;
  lastSeen: Day;
  state: (typeof SUBSCRIPTION_STATES)[number];
  /** The bill that Keep made. */
  billId: Id | null;
}

export interface BankTables {
  bankAccounts: BankAccount;
  bankRows: BankRow;
  bankPayees: BankPayee;
  detectedSubscriptions: DetectedSubscription;
}

export const bankRowId = (bankTxnId: string): Id => nameId('bank row', bankTxnId);

export const payeeId = (direction: Direction, merchantKey: string): Id =>
  nameId('bank payee', direction, merchantKey);
