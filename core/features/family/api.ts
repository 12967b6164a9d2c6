import { z } from 'zod';
import { perBucket } from '@/core/features/buckets/buckets';
import { idField } from '@/core/basics/commands/fields';
import { GOAL_ICONS } from '@/core/features/goals/records';
import { cleanText } from '@/core/basics/text/cleanText';
import { measuredText } from '@/core/basics/text/measuredText';

export const MAX_PARENTS = 4;
export const INVITE_HOURS = 48;
export const INVITE_LENGTH = 8;
export const MESSAGE_LIMIT = 280;

/** No 0, O, 1, I or L, which are misread for one another. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const inviteMessage = (code: string): string =>
  `Join me on Teen Budget Planner. Open Family and enter this code: ${code}`;

const NOT_A_CODE = `An invite code is ${INVITE_LENGTH} letters and numbers.`;
const MESSAGE_TOO_LONG = `Keep it to ${MESSAGE_LIMIT} characters or fewer.`;

export const joinSchema = z.object({
  code: measuredText(NOT_A_CODE)
    // The whole shared message may be pasted.
    .overwrite((typed) =>
      typed
        .slice(typed.lastIndexOf(':') + 1)
        .normalize('NFKC')
        .replace(/[\s\p{Cf}.-]/gu, '')
        .toUpperCase(),
    )
    .regex(new RegExp(`^[A-Z0-9]{${INVITE_LENGTH}}$`), NOT_A_CODE),
});

/** An emoji counts as one. */
export const messageLength = (message: string): number => [...message].length;

export const encouragementSchema = z.object({
  id: idField,
  message: measuredText(MESSAGE_TOO_LONG)
    .overwrite(cleanText)
    .min(1, 'Write a few words first.')
    .refine((message) => messageLength(message) <= MESSAGE_LIMIT, MESSAGE_TOO_LONG),
});

const member = z.object({ linkId: z.string(), name: z.string(), since: z.string() });

export const inviteSchema = z.object({ linkId: z.string(), code: z.string(), expiresAt: z.string() });

export const familySchema = z.object({
  invites: z.array(inviteSchema),
  parents: z.array(member.extend({ userId: z.string(), email: z.string().nullable() })),
  teens: z.array(member),
});
export type Family = z.infer<typeof familySchema>;

const bucketNumbers = z.object(perBucket(() => z.number()));

/** All that a parent ever receives about a teen. The server strips anything not named here. */
export const teenSummarySchema = z.object({
  name: z.string(),
  split: bucketNumbers,
  /** All income ever split into each bucket. Balances would reveal single purchases. */
  allocatedCents: bucketNumbers,
  streak: z.object({ current: z.number(), best: z.number() }),
  goals: z.array(
    z.object({
      name: z.string(),
      icon: z.enum(GOAL_ICONS),
      targetCents: z.number(),
      savedCents: z.number(),
      percent: z.number(),
    }),
  ),
  /** This parent's own latest messages. */
  sent: z.array(z.object({ message: z.string(), sentAt: z.string() })),
});
export type TeenSummary = z.infer<typeof teenSummarySchema>;
