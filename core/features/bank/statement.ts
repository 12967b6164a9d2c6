import { z } from 'zod';
import { dayField } from '@/core/basics/commands/fields';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { CATEGORIES } from '@/core/features/spending/records';
import { cleanText } from '@/core/basics/text/cleanText';
import type { Day } from '@/core/basics/time/day';
import { readMerchant } from './merchant';
import { formerKeyOf } from './merchants/formerKey';
import type { BankRow } from './records';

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
export type Line = Omit<BankRow, 'id' | 'accountId' | 'outcome' | 'entryId' | 'typedCents'> & {
  replacesTxnId: string | null;
  formerKey: string;
};

/** "TRANSFER TO SAV ...7730", where 7730 ends one of the user's accounts. */
function namesOwnAccount(descriptor: string, masks: readonly string[]): boolean {
  const numbers: string[] = descriptor.match(/\d+/g) ?? [];
  return /\b(TRANSFER|XFER)\b/i.test(descriptor) && masks.some((mask) => numbers.includes(mask));
}

/** Answers null for whatever is neither spending nor income, or cannot be read. */
export function readLine(sent: BankTransaction, today: Day, ownMasks: readonly string[]): Line | null {
  const { data } = bankTransactionSchema.safeParse(sent);
  if (!data || data.isOwnTransfer || namesOwnAccount(data.descriptor, ownMasks)) return null;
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
    category: data.category ?? 'other',
    pending: data.pending,
  };
}
