import { z } from 'zod';
import { personalityOf, type Split, splitColumns } from '@/core/features/buckets/split';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { amountOrZeroField, dayField, optionalTextField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { yieldsToLaterSplit } from '@/core/features/family/laterSplit';
import { setStartingBalance } from '@/core/features/buckets/startingBalance';
import { anchoredAt, scheduleFields } from '@/core/features/jobs/commands';
import { needJob, putJob } from '@/core/features/jobs/jobs';
import { ROLES, THEMES } from './records';

const role = z.enum(ROLES);
const displayName = optionalTextField(40);

/** What the user has on day one. */
const startingPoint = z
  .object({ spendCents: amountOrZeroField, saveCents: amountOrZeroField, nextPayday: dayField })
  .partial();

function startFrom(
  context: CommandContext,
  { spendCents, saveCents, nextPayday }: z.output<typeof startingPoint>,
): void {
  if (spendCents !== undefined) setStartingBalance(context, 'spend', spendCents);
  if (saveCents) setStartingBalance(context, 'save', saveCents);
  if (nextPayday) putJob(context, { ...needJob(context), ...anchoredAt(context, nextPayday) });
}

const splitFields = (split: Split, setBy: Id, context: CommandContext) => ({
  ...splitColumns(split),
  personality: personalityOf(split),
  setBy,
  updatedAt: context.at,
});

/** Applies to later income only: each income keeps its own percentages. */
export function setSplit(context: CommandContext, split: Split, setBy: Id): void {
  context.update('splitSettings', context.userId, splitFields(split, setBy, context));
}

export const profileCommands = {
  'profile.setUp': command(
    'Set up your budget',
    z.object({
      role,
      displayName: displayName.default(''),
      split: splitSchema,
      ...scheduleFields,
      ...startingPoint.shape,
    }),
    ({ role, displayName, split, payFrequency, semimonthlyDays, ...start }, context) => {
      const id = context.userId;
      context.insert('profiles', { id, role, displayName, theme: 'system', hideAmounts: false });
      const isNew = context.insert('splitSettings', {
        id,
        ...splitFields(split, id, context),
        payFrequency,
        semimonthlyDays,
        correctedPayday: null,
        correctedAfter: null,
        leftoverDefault: null,
        overspendDefault: null,
        spreadsBills: null,
        hasNoBills: false,
      });
      if (isNew) startFrom(context, start);
    },
  ),

  'profile.edit': command(
    'Settings',
    z.object({ role, displayName, theme: z.enum(THEMES), hideAmounts: z.boolean() }).partial(),
    (fields, context) => context.update('profiles', context.userId, fields),
  ),

  'split.set': command(
    'Your split',
    z.object({ split: splitSchema, seen: z.iso.datetime().max(30).optional() }),
    ({ split, seen }, context) => {
      if (!yieldsToLaterSplit(context, split, seen)) setSplit(context, split, context.userId);
    },
  ),
};
