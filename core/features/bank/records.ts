import type { Bucket } from '@/core/features/buckets/buckets';
import { type Id, nameId } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Category } from '@/core/features/spending/records';
import type { Day, Instant } from '@/core/basics/time/day';
import { remembered } from '@/core/basics/remembered';

export const LINKABLE_TYPES = ['checking', 'savings'] as const;
/** A wallet is Venmo, PayPal or Cash App. */
export const ACCOUNT_TYPES = [...LINKABLE_TYPES, 'card', 'wallet'] as const;
/** A `file` account is known only from imported statements. */
export const ACCOUNT_STATUSES = ['active', 'needs_reauth', 'unlinked', 'file'] as const;
export const SYNC_PROBLEMS = ['refused', 'slow'] as const;
export type SyncProblem = (typeof SYNC_PROBLEMS)[number];

export interface BankAccount {
  id: Id;
  /** Names the sign-in at the bank, or the one import, that the account came through. It opens nothing. */
  providerItemId: string;
  bankName: string;
  type: (typeof ACCOUNT_TYPES)[number];
  /** The last digits of the account number, four at most. */
  mask: string;
  balanceCents: Cents;
  /** Whatever is dated before this day is history, which only feeds detection. */
  linkedOn: Day;
  /** When it was last linked, or first imported. */
  addedAt: Instant | null;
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
  /** A newer line stands for it: its posted version, or the same line under a new id. */
  'replaced',
  /** The bank took it back. */
  'withdrawn',
  /** From just before lines began to count. It is kept so that an entry typed for it joins no other. */
  'history',
  /** Money moved between the user's own accounts, which is neither spending nor income. */
  'transfer',
] as const;

/**
 * What a line's text says of its other side. `own` is surely the user's account, and `transfer` may be. `unclear` is
 * money out with no sign of either a transfer or a shop.
 */
export const PURPOSES = [
  'ordinary',
  'wallet',
  'card',
  'savings',
  'broker',
  'own',
  'transfer',
  'unclear',
] as const;
export type Purpose = (typeof PURPOSES)[number];

export const namesNoAccount = (purpose: Purpose): boolean => purpose === 'ordinary' || purpose === 'unclear';

/** What a payee's transfers are: spending, money that was counted already, or a move from Spend to a bucket. */
export const TREATMENTS = ['spending', 'counted', 'save', 'invest'] as const;
export type Treatment = (typeof TREATMENTS)[number];

/** The moves of one checklist that a transfer made. */
export interface MadeMove {
  incomeId: Id;
  buckets: Bucket[];
  /** Those that the user had not checked off. */
  checked: Bucket[];
  checkedCents: Cents;
  /** The checklist's other incomes, such as a second job's pay on the same day. */
  others?: Pick<MadeMove, 'incomeId' | 'checked'>[];
}

export const partsOf = (move: MadeMove): NonNullable<MadeMove['others']> => [move, ...(move.others ?? [])];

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
  purpose: Purpose;
  pending: boolean;
  /** The links and imports that have shown this line. Each shows a purchase once. */
  feeds: string[];
  /** The earlier date that the last of them gave it. */
  shownOn: Day | null;
  outcome: (typeof ROW_OUTCOMES)[number];
  /** The transaction or income that stands for it. */
  entryId: Id | null;
  /** What a joined entry said before it took the bank's amount. */
  typedCents: Cents | null;
  /** A joined expense's own date, when it took the bank's earlier one. */
  typedOn: Day | null;
  /** The entries and bill payments that the user said it is not. */
  apartFrom: Id[];
  /** The other side of a transfer, in another account. */
  partnerId: Id | null;
  move: MadeMove | null;
  /** Keeps a question in view however old the line. */
  question: 'double' | 'transfer' | null;
}

export interface Sighting {
  bankTxnId: string;
  date: Day;
  amountCents: Cents;
  feed?: string;
}

/** The latest money to, or from, one merchant. Detection reads this and never the whole history. */
export interface BankPayee {
  id: Id;
  /** Oldest first. */
  sightings: Sighting[];
  notPaycheck: boolean;
  treatAs: Treatment | null;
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

// A statement asks for the same few payees on every line.
const PAYEES_KEPT = 2000;
const payeeIdsOf = remembered((direction: Direction) =>
  remembered((merchantKey: string) => nameId('bank payee', direction, merchantKey), PAYEES_KEPT),
);

export const payeeId = (direction: Direction, merchantKey: string): Id => payeeIdsOf(direction)(merchantKey);

export const isLinked = ({ status }: BankAccount): boolean =>
  status === 'active' || status === 'needs_reauth';

/** Neither replaced nor taken back. */
export const stands = ({ outcome }: BankRow): boolean => outcome !== 'replaced' && outcome !== 'withdrawn';

/** A waiting deposit has an income only while it is taken for a paycheck. */
export const isFoundPaycheck = (row: BankRow): boolean => row.outcome === 'waiting' && row.entryId !== null;

/** The most bills or lines that one answer names. */
export const MOST_IDS = 100;
