import { z } from 'zod';
import { measuredText } from '@/core/basics/text/measuredText';

// Mail apps and contact cards add invisible formatting characters to what is copied from them.
const SPACES = /[\s\p{Cf}]/gu;

const EMAIL_TOO_LONG = 'That email is too long. The limit is 254 characters.';
const NOT_A_CODE = 'The code is 6 digits, like 123 456.';

export const emailSchema = measuredText(EMAIL_TOO_LONG, 'Enter your email.')
  .overwrite((text) => text.replace(SPACES, '').toLowerCase())
  .min(1, { error: 'Enter your email.', abort: true })
  .max(254, { error: EMAIL_TOO_LONG, abort: true })
  .check(z.email({ error: 'That doesn’t look like an email. Try one like sam@example.com.' }));

export const signInCodeSchema = measuredText(NOT_A_CODE, 'Enter your 6-digit code.')
  .overwrite((text) => text.normalize('NFKC').replace(SPACES, '').replaceAll('-', ''))
  .min(1, { error: 'Enter your 6-digit code.', abort: true })
  .regex(/^\d{6}$/, { error: NOT_A_CODE });

export const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.uuid(), email: z.string().nullable(), isSample: z.boolean() }),
});

export type Session = z.infer<typeof sessionSchema>;
