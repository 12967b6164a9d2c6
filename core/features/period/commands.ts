import { z } from 'zod';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import { dayField } from '@/core/basics/commands/fields';
import { daysBetween } from '@/core/basics/time/day';
import { type CarryAnswer, LEFTOVER_CHOICES, OVERSPEND_CHOICES } from './carryChoices';

const LONGEST_WAIT_DAYS = 366;

export const carryAnswerFields = {
  leftoverChoice: z.enum(LEFTOVER_CHOICES).nullable().optional(),
  overspendChoice: z.enum(OVERSPEND_CHOICES).nullable().optional(),
};

export function rememberCarryAnswer(context: CommandContext, answer: CarryAnswer): void {
  context.update('splitSettings', context.userId, {
    leftoverDefault: answer.leftoverChoice ?? undefined,
    overspendDefault: answer.overspendChoice ?? undefined,
  });
}

export const periodCommands = {
  'period.answerCarry': command(
    'What was left at payday',
    z.object({ periodStart: dayField, ...carryAnswerFields }),
    ({ periodStart, ...answer }, context) => {
      const paychecks = context
        .where('incomes', 'date', periodStart)
        .filter(({ kind }) => kind === 'paycheck');
      if (paychecks.length === 0) refuse(null, 'That paycheck was changed or deleted.');
      for (const { id } of paychecks) context.update('incomes', id, answer);
      rememberCarryAnswer(context, answer);
    },
  ),

  'period.correctPayday': command(
    'Next payday',
    z.object({ lastPaidOn: dayField.nullable(), date: dayField }),
    ({ lastPaidOn, date }, context) => {
      if (date < context.today) refuse('date', 'Pick today or a later day.');
      if (lastPaidOn && date <= lastPaidOn) refuse('date', 'Pick a day after your last paycheck.');
      if (daysBetween(context.today, date) > LONGEST_WAIT_DAYS) refuse('date', 'Pick a day within a year.');
      context.update('splitSettings', context.userId, { correctedPayday: date, correctedAfter: lastPaidOn });
    },
  ),
};
