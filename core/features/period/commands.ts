import { z } from 'zod';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import { amountField, dayField, idField } from '@/core/basics/commands/fields';
import { type CarryAnswer, LEFTOVER_CHOICES, OVERSPEND_CHOICES } from './carryChoices';

export const MOST_HELD = 400;

export const carryAnswerFields = {
  leftoverChoice: z.enum(LEFTOVER_CHOICES).nullable().optional(),
  overspendChoice: z.enum(OVERSPEND_CHOICES).nullable().optional(),
};

/** Filled in by the device, from the figure that the user saw. */
export const heldField = z
  .array(
    z.object({
      billId: idField,
      dueOn: dayField,
      amountCents: amountField,
      earlyCents: amountField.optional(),
    }),
  )
  .max(MOST_HELD)
  .nullable()
  .optional();

export function rememberCarryAnswer(context: CommandContext, answer: CarryAnswer): void {
  context.update('splitSettings', context.userId, {
    leftoverDefault: answer.leftoverChoice ?? undefined,
    overspendDefault: answer.overspendChoice ?? undefined,
  });
}

export function answerCarry(context: CommandContext, periodStart: string, answer: CarryAnswer): boolean {
  const paychecks = context.where('incomes', 'date', periodStart).filter(({ kind }) => kind === 'paycheck');
  const isFirst = (choice: keyof CarryAnswer): boolean =>
    !!answer[choice] && paychecks.every((paycheck) => !paycheck[choice]);
  const answeredAt = isFirst('leftoverChoice') || isFirst('overspendChoice') ? context.at : undefined;
  for (const { id } of paychecks) context.update('incomes', id, { ...answer, answeredAt });
  return paychecks.length > 0;
}

export const periodCommands = {
  'period.answerCarry': command(
    'What was left at payday',
    z.object({ periodStart: dayField, ...carryAnswerFields }),
    ({ periodStart, ...answer }, context) => {
      if (!answerCarry(context, periodStart, answer)) refuse(null, 'That paycheck was changed or deleted.');
      rememberCarryAnswer(context, answer);
    },
  ),
};
