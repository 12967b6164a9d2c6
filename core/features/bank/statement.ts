import { z } from 'zod';
import { dayField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { remembered } from '@/core/basics/remembered';
import { guessCategory } from '@/core/features/spending/guessCategory';
import { CATEGORIES } from '@/core/features/spending/records';
import { cleanText } from '@/core/basics/text/cleanText';
import type { Day } from '@/core/basics/time/day';
import { readMerchant } from './merchant';
import { formerKeyOf } from './merchants/formerKey';
import { purposeOf } from './purpose';
import type { BankAccount, BankRow } from './records';

export const bankIdField = z
  .string()
  .min(1)
  .max(200)
  .refine((id) => id === cleanText(id));

const bankTransactionSchema = z.object({
  /** Unique among all of a user's accounts, and the same every time it is sent. */
  bankTxnId: bankIdField,
  /** Negative for money out. */
  amountCents: z.int().refine((cents) => cents !== 0 && Math.abs(cents) <= MAX_CENTS),
  date: dayField,
  descriptor: z.string(),
  pending: z.boolean().default(false),
  /** The pending charge that this one is the posted version of, when their ids differ. */
  replacesTxnId: bankIdField.nullish(),
  /** Set when the bank knows that the other side is the same person's account. */
  isOwnTransfer: z.boolean().default(false),
  category: z.enum(CATEGORIES).optional().catch(undefined),
});

/** A transaction as a provider sends it. */
export type BankTransaction = z.input<typeof bankTransactionSchema>;

/** A transaction that has been checked and cleaned. */
export type Line = Pick<
  BankRow,
  | 'bankTxnId'
  | 'direction'
  | 'amountCents'
  | 'date'
  | 'merchant'
  | 'merchantKey'
  | 'category'
  | 'purpose'
  | 'pending'
> & { replacesTxnId: string | null; formerKey: string };

/** Some of one account's lines, from the linked bank or from a file. */
export interface Statement {
  account: BankAccount;
  /** Names one link or one import, and is the same in each of its batches. */
  feed: string;
  /** The first and last day of a whole file. A linked bank has none, as it shows every day. */
  covers?: { from: Day; to: Day };
  /** Earlier lines are history, which only feeds detection. */
  countsFrom: Day;
  lines: readonly Line[];
  /** The bills that a debit might pay. */
  billIds: readonly Id[];
}

// Rows are never changed in place, so a file's thousands can share these.
const NO_IDS: Id[] = [];
const shownOnlyBy = remembered((feed: string) => [feed], 1);

/** Counted, but not yet given an entry. */
export function newRow({ account, feed }: Statement, line: Line, id: Id): BankRow {
  return {
    id,
    bankTxnId: line.bankTxnId,
    accountId: account.id,
    direction: line.direction,
    amountCents: line.amountCents,
    date: line.date,
    merchant: line.merchant,
    merchantKey: line.merchantKey,
    category: line.category,
    purpose: line.purpose,
    pending: line.pending,
    feeds: shownOnlyBy(feed),
    shownOn: null,
    outcome: line.direction === 'debit' ? 'imported' : 'waiting',
    entryId: null,
    typedCents: null,
    typedOn: null,
    apartFrom: NO_IDS,
    partnerId: null,
    move: null,
    question: null,
  };
}

/** Answers null for whatever cannot be read, or is not money yet. */
export function readLine(sent: BankTransaction, today: Day, ownMasks: readonly string[]): Line | null {
  const { data } = bankTransactionSchema.safeParse(sent);
  if (!data) return null;
  // A deposit can still bounce, so it is not money to split until it posts.
  if (data.pending && data.amountCents > 0) return null;
  const { name, key } = readMerchant(data.descriptor);
  return {
    bankTxnId: data.bankTxnId,
    replacesTxnId: data.replacesTxnId ?? null,
    direction: data.amountCents < 0 ? 'debit' : 'credit',
    amountCents: Math.abs(data.amountCents),
    // Banks date weekend charges on the Monday after.
    date: data.date > today ? today : data.date,
    merchant: name,
    merchantKey: key,
    formerKey: formerKeyOf(data.descriptor),
    category: data.category ?? guessCategory(name) ?? 'other',
    purpose: purposeOf(data, ownMasks),
    pending: data.pending,
  };
}
