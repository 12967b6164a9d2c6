import { z } from 'zod';
import { dayIn } from './dayIn';

export const NO_BANK_MESSAGE = 'Bank linking isn’t available yet. Everything else works by hand.';

export const SAMPLE_BEHAVIOURS = ['normal', 'refuse', 'stall', 'needs_reauth'] as const;
export type SampleBehaviour = (typeof SAMPLE_BEHAVIOURS)[number];

function isTimeZone(name: string): boolean {
  try {
    return dayIn(name, new Date(0)) !== '';
  } catch {
    return false;
  }
}

export const timeZoneField = z
  .string()
  .max(64, { error: 'That time zone’s name is too long.', abort: true })
  .refine(isTimeZone, 'This device’s time zone isn’t one we know. Check its date settings.');

export const syncRequestSchema = z.object({ timeZone: timeZoneField });

export const linkRequestSchema = z.object({
  timeZone: timeZoneField,
  returnTo: z.enum(['app', 'web']),
  /** Set to sign in again to the bank of an account that is already linked. */
  accountId: z.uuid().optional(),
});

export const bankOfferSchema = z.object({
  provider: z.enum(['none', 'sample', 'real']),
  /** Null unless the provider is the sample bank. */
  sampleBehaviour: z.enum(SAMPLE_BEHAVIOURS).nullable(),
});
export type BankOffer = z.infer<typeof bankOfferSchema>;
