import { z } from 'zod';
import { perBucket } from '@/core/features/buckets/buckets';
import { idField, textField } from '@/core/basics/commands/fields';
import { GOAL_ICONS } from '@/core/features/goals/records';
import { cleanText } from '@/core/basics/text/cleanText';
import { measuredText } from '@/core/basics/text/measuredText';
import { REACTIONS } from './records';

export const MAX_PARENTS = 4;
export const INVITE_HOURS = 48;
export const INVITE_LENGTH = 8;
export const MESSAGE_LIMIT = 280;
export const NOTES_A_DAY = 50;
export const GOAL_STEP_PERCENT = 5;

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

/** Keeps line breaks, with at most one empty line in a row. */
const cleanLines = (typed: string): string =>
  typed
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map(cleanText)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

export const encouragementSchema = z.object({
  id: idField,
  message: measuredText(MESSAGE_TOO_LONG)
    .overwrite(cleanLines)
    .min(1, 'Write a few words first.')
    .refine((message) => messageLength(message) <= MESSAGE_LIMIT, MESSAGE_TOO_LONG),
});

export const teenNameSchema = z.object({ name: textField('Enter their name.', 40) });

const member = z.object({ linkId: z.string(), name: z.string(), since: z.string() });

export const inviteSchema = z.object({ linkId: z.string(), code: z.string(), expiresAt: z.string() });

export const familySchema = z.object({
  invites: z.array(inviteSchema),
  parents: z.array(
    member.extend({ userId: z.string(), email: z.string().nullable(), isAskedToPay: z.boolean() }),
  ),
  teens: z.array(member.extend({ isNamed: z.boolean() })),
});
export type Family = z.infer<typeof familySchema>;

const bucketNumbers = z.object(perBucket(() => z.number()));

/** Sending `cheer` as a note under this `id` cheers it. */
const milestoneSchema = z.object({ id: z.string(), title: z.string(), cheer: z.string() });
export type Milestone = z.infer<typeof milestoneSchema>;

/** All that a parent ever receives about a teen. The server strips anything not named here. */
export const teenSummarySchema = z.object({
  name: z.string(),
  split: bucketNumbers,
  splitSet: z
    .object({ by: z.enum(['teen', 'you', 'anotherParent']), at: z.string(), replacedYours: z.boolean() })
    .nullable(),
  /** What was ever split into each bucket. Balances would reveal single purchases. */
  allocatedCents: bucketNumbers,
  streak: z.object({ current: z.number(), best: z.number() }),
  /** The last seven days. */
  week: z.object({ paychecks: z.number(), savedCents: z.number(), goalsFunded: z.array(z.string()) }),
  goals: z.array(
    z.object({
      name: z.string(),
      icon: z.enum(GOAL_ICONS),
      targetCents: z.number(),
      savedCents: z.number(),
      percent: z.number(),
    }),
  ),
  /** Those that this parent has yet to cheer. */
  milestones: z.array(milestoneSchema),
  /** This parent's own latest messages. */
  sent: z.array(
    z.object({ message: z.string(), sentAt: z.string(), reaction: z.enum(REACTIONS).nullable() }),
  ),
});
export type TeenSummary = z.infer<typeof teenSummarySchema>;
