import { z } from 'zod';
import { personalityOf, type Split, splitColumns } from '@/core/buckets/split';
import { splitSchema } from '@/core/buckets/splitSchema';
import { type Budget, command } from '@/core/commands/command';
import { optionalTextField } from '@/core/commands/fields';
import type { Id } from '@/core/ids';
import { PAY_FREQUENCIES, SEMIMONTHLY_DAYS } from '@/core/period/nextPayday';
import { ROLES, THEMES } from './records';

const role = z.enum(ROLES);
const displayName = optionalTextField(40);
const schedule = {
  payFrequency: z.enum(PAY_FREQUENCIES),
  semimonthlyDays: z.enum(SEMIMONTHLY_DAYS).default('15_and_last'),
};

const splitFields = (split: Split, setBy: Id, budget: Budget) => ({
  ...splitColumns(split),
  personality: personalityOf(split),
  setBy,
  updatedAt: budget.at,
});

/** Applies to later income only: each income keeps its own percentages. */
export function setSplit(budget: Budget, split: Split, setBy: Id): void {
  budget.update('splitSettings', budget.userId, splitFields(split, setBy, budget));
}

export const profileCommands = {
  'profile.setUp': command(
    'Set up your budget',
    z.object({ role, displayName: displayName.default(''), split: splitSchema, ...schedule }),
    ({ role, displayName, split, ...paySchedule }, budget) => {
      const id = budget.userId;
      budget.insert('profiles', { id, role, displayName, theme: 'system', hideAmounts: false });
      budget.insert('splitSettings', {
        id,
        ...splitFields(split, id, budget),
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
    (fields, budget) => budget.update('profiles', budget.userId, fields),
  ),

  'split.set': command('Your split', z.object({ split: splitSchema }), ({ split }, budget) =>
    setSplit(budget, split, budget.userId),
  ),

  'schedule.set': command('Pay schedule', z.object(schedule), (paySchedule, budget) =>
    budget.update('splitSettings', budget.userId, {
      ...paySchedule,
      correctedPayday: null,
      correctedAfter: null,
    }),
  ),
};
