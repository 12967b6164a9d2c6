import { z } from 'zod';
import { type Budget, command, refuse } from '@/core/commands/command';
import { dayField } from '@/core/commands/fields';
import { daysBetween } from '@/core/time/day';
import { type CarryAnswer, LEFTOVER_CHOICES, OVERSPEND_CHOICES } from './carryChoices';

const LONGEST_WAIT_DAYS = 366;

export const carryAnswerFields = {
  leftoverChoice: z.enum(LEFTOVER_CHOICES).nullable().optional(),
  overspendChoice: z.enum(OVERSPEND_CHOICES).nullable().optional(),
};

export function rememberCarryAnswer(budget: Budget, answer: CarryAnswer): void {
  budget.update('splitSettings', budget.userId, {
    leftoverDefault: answer.leftoverChoice ?? undefined,
    overspendDefault: answer.overspendChoice ?? undefined,
  });
}

export const periodCommands = {
  'period.answerCarry': command(
    'What was left at payday',
    z.object({ periodStart: dayField, ...carryAnswerFields }),
    ({ periodStart, ...answer }, budget) => {
      const paychecks = budget
        .where('incomes', 'date', periodStart)
        .filter(({ kind }) => kind === 'paycheck');
      if (paychecks.length === 0) refuse(null, 'That paycheck was changed or deleted.');
      for (const { id } of paychecks) budget.update('incomes', id, answer);
      rememberCarryAnswer(budget, answer);
    },
  ),

  'period.correctPayday': command(
    'Next payday',
    z.object({ lastPaidOn: dayField.nullable(), date: dayField }),
    ({ lastPaidOn, date }, budget) => {
      if (date < budget.today) refuse('date', 'Pick today or a later day.');
      if (lastPaidOn && date <= lastPaidOn) refuse('date', 'Pick a day after your last paycheck.');
      if (daysBetween(budget.today, date) > LONGEST_WAIT_DAYS) refuse('date', 'Pick a day within a year.');
      budget.update('splitSettings', budget.userId, { correctedPayday: date, correctedAfter: lastPaidOn });
    },
  ),
};
