import { z } from 'zod';
import { personalityOf, type Split, splitColumns } from '@/core/features/buckets/split';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { optionalTextField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { yieldsToLaterSplit } from '@/core/features/family/laterSplit';
import { PAY_FREQUENCIES, SEMIMONTHLY_DAYS } from '@/core/features/period/nextPayday';
import { ROLES, THEMES } from './records';

const role = z.enum(ROLES);
const displayName = optionalTextField(40);
const schedule = {
  payFrequency: z.enum(PAY_FREQUENCIES),
  semimonthlyDays: z.enum(SEMIMONTHLY_DAYS).default('15_and_last'),
};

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
    z.object({ role, displayName: displayName.default(''), split: splitSchema, ...schedule }),
    ({ role, displayName, split, ...paySchedule }, context) => {
      const id = context.userId;
      context.insert('profiles', { id, role, displayName, theme: 'system', hideAmounts: false });
      context.insert('splitSettings', {
        id,
        ...splitFields(split, id, context),
        ...paySchedule,
        correctedPayday: null,
        correctedAfter: null,
        leftoverDefault: null,
        overspendDefault: null,
      });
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

  'schedule.set': command('Pay schedule', z.object(schedule), (paySchedule, context) =>
    context.update('splitSettings', context.userId, {
      ...paySchedule,
      correctedPayday: null,
      correctedAfter: null,
    }),
  ),
};
