import { z } from 'zod';
import { AMOUNT_MESSAGES, MAX_CENTS } from '@/core/basics/money/parseAmount';
import { cleanText, NAME_LIMIT } from '@/core/basics/text/cleanText';
import { measuredText } from '@/core/basics/text/measuredText';
import { type Day, isInRange } from '@/core/basics/time/day';
import { type Occasion, refuse } from './command';
import { asInput } from './inputs';

// Lower case, as PostgreSQL returns them.
export const idField = z.uuid().toLowerCase();

const centsField = asInput('money', z.int(AMOUNT_MESSAGES.empty).max(MAX_CENTS, AMOUNT_MESSAGES.tooLarge));
export const amountField = centsField.min(1, AMOUNT_MESSAGES.zero);
export const amountOrZeroField = centsField.min(0, AMOUNT_MESSAGES.negative);

export const dayField = asInput(
  'day',
  z.iso.date('Pick a date.').refine(isInRange, 'Pick a date between 2000 and 2099.'),
);

/** A line of text that may be empty. */
export function optionalTextField(limit = NAME_LIMIT): z.ZodString {
  const tooLong = `Keep it to ${limit} characters or fewer.`;
  // `max` would count an emoji as two characters.
  const fits = (text: string): boolean => [...text].length <= limit;
  const schema = measuredText(tooLong).overwrite(cleanText).refine(fits, tooLong);
  return asInput('text', schema.meta({ maxLength: limit }));
}

export function textField(whenEmpty: string, limit = NAME_LIMIT): z.ZodString {
  return optionalTextField(limit).min(1, whenEmpty);
}

export function refuseFuture(date: Day | undefined, { today }: Occasion, field = 'date'): void {
  if (date && date > today) refuse(field, 'That date is in the future. Pick today or an earlier day.');
}
