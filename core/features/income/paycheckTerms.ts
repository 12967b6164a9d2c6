import { z } from 'zod';
import type { CommandContext } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import { carryAnswerFields, heldField, rememberCarryAnswer } from '@/core/features/period/commands';
import { addJob, jobNameField, scheduleFields } from '@/core/features/jobs/commands';
import type { Income, IncomeKind } from './records';

/** What any command that splits a paycheck takes, whether it was typed or came from the bank. */
export const paycheckTerms = z.object({
  ...carryAnswerFields,
  justThisOnce: z.boolean().optional(),
  jobId: idField.nullable().optional(),
  /** The job that `jobId` names, when this is its first paycheck. */
  newJob: z.object({ name: jobNameField, ...scheduleFields }).optional(),
  keepsSchedule: z.boolean().optional(),
  held: heldField,
});

export type PaycheckTerms = Omit<z.output<typeof paycheckTerms>, 'newJob'>;
type Columns = Pick<Income, 'leftoverChoice' | 'overspendChoice' | 'jobId' | 'keepsSchedule' | 'held'>;

/** The income's fields for these terms. Other kinds of income have none. */
export function paycheckColumns(kind: IncomeKind, given: PaycheckTerms): Columns {
  const terms: PaycheckTerms = kind === 'paycheck' ? given : {};
  const {
    leftoverChoice = null,
    overspendChoice = null,
    jobId = null,
    keepsSchedule = false,
    held = null,
  } = terms;
  return { leftoverChoice, overspendChoice, jobId, keepsSchedule, held };
}

export function addNewJob(
  context: CommandContext,
  kind: IncomeKind,
  { jobId, newJob }: z.output<typeof paycheckTerms>,
): void {
  if (kind === 'paycheck' && jobId && newJob) addJob(context, { id: jobId, ...newJob });
}

export function rememberTerms(context: CommandContext, kind: IncomeKind, terms: PaycheckTerms): void {
  if (kind === 'paycheck' && !terms.justThisOnce) rememberCarryAnswer(context, terms);
}
