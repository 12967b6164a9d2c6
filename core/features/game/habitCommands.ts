import { z } from 'zod';
import { command, refuse } from '@/core/basics/commands/command';
import { amountOrZeroField, dayField, idField } from '@/core/basics/commands/fields';
import { daysBetween } from '@/core/basics/time/day';
import { CATEGORIES } from '@/core/features/spending/records';
import { challengeId } from './challenges';
import { checkInId } from './checkIns';
import { CHALLENGE_KINDS, CHECK_IN_ANSWERS, LONGEST_CHALLENGE_DAYS } from './records';

export const habitCommands = {
  // A null answer undoes today's check-in.
  'checkIn.set': command(
    'Daily check-in',
    z.object({ answer: z.enum(CHECK_IN_ANSWERS).nullable() }),
    ({ answer }, context) => {
      const id = checkInId(context.today);
      if (answer === null) return context.remove('checkIns', id);
      const createdAt = context.peek('checkIns', id)?.row.createdAt ?? context.at;
      context.put('checkIns', { id, date: context.today, answer, createdAt });
    },
  ),

  // Its id is made from its last day, so two devices that each pick one for a period end up with the later pick.
  'challenge.pick': command(
    'Challenge',
    z.object({
      kind: z.enum(CHALLENGE_KINDS),
      endsOn: dayField,
      target: amountOrZeroField,
      category: z.enum(CATEGORIES).nullable(),
    }),
    (challenge, context) => {
      const { kind, endsOn, target, category } = challenge;
      const days = daysBetween(context.today, endsOn) + 1;
      if (days < 1 || days > LONGEST_CHALLENGE_DAYS)
        refuse('endsOn', 'That challenge is no longer on offer.');
      if (kind !== 'skipped' && target === 0) refuse('target', 'A challenge needs a target.');
      if (kind === 'category' && !category) refuse('category', 'Pick a category.');
      const id = challengeId(endsOn);
      context.put('challenges', { ...challenge, id, startsOn: context.today, createdAt: context.at });
    },
  ),

  'challenge.drop': command('Drop a challenge', z.object({ id: idField }), ({ id }, context) =>
    context.remove('challenges', id),
  ),
};
