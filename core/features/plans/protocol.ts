import { z } from 'zod';
import { PERIODS, PLAN_IDS, STORES } from './records';

export const planField = z.enum(PLAN_IDS, 'Choose Solo or Family.');
export const periodField = z.enum(PERIODS, 'Choose monthly or yearly.');

export const signedField = z.string().max(60_000, 'That is too long to be from a store.');

export const receiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('app_store'),
    signedTransaction: signedField,
    signedRenewalInfo: signedField.optional(),
  }),
  z.object({
    store: z.literal('play'),
    purchaseToken: z.string().regex(/^\w[\w.-]{0,2000}$/, 'That isn’t a Google Play purchase.'),
  }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptAnswerSchema = z.object({ outcome: z.enum(['active', 'pending', 'ended']) });
export type ReceiptOutcome = z.infer<typeof receiptAnswerSchema>['outcome'];

const offerSchema = z.object({
  plan: planField,
  period: periodField,
  /** For one period, as the store writes it. */
  price: z.string(),
  /** The same in millionths of the store's currency, to compare. */
  micros: z.number(),
  /** Null for someone who has had their trial. */
  trialDays: z.number().nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const shopSchema = z.object({
  /** Without a bank to link, a plan would buy nothing. */
  hasBank: z.boolean(),
  /** The stores whose receipts the server can verify. */
  stores: z.array(z.enum(STORES)),
});
export type Shop = z.infer<typeof shopSchema>;

export const testStoreActionSchema = z.enum([
  'cancel',
  'resume',
  'approve',
  'decline',
  'nearEnd',
  'renew',
  'failRenewal',
  'endGrace',
  'expire',
  'refund',
]);
export type TestStoreAction = z.infer<typeof testStoreActionSchema>;

export const testStoreAccountSchema = z.object({
  offers: z.array(offerSchema),
  /** What can happen to the subscription next. */
  actions: z.array(testStoreActionSchema),
});
export type TestStoreAccount = z.infer<typeof testStoreAccountSchema>;

export const testStoreReceiptSchema = z.object({ id: z.string(), receipt: receiptSchema });
export type TestStoreReceipt = z.infer<typeof testStoreReceiptSchema>;
