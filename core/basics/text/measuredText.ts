import { z } from 'zod';

/** Room for a field's own limit, and for the spaces and hidden characters that a paste brings with it. */
const PASTE_LIMIT = 1000;

/** Where every text that gets tidied starts: one that is far too long is refused before any work is done on it. */
export function measuredText(whenTooLong: string, whenMissing?: string): z.ZodString {
  return z.string({ error: whenMissing }).max(PASTE_LIMIT, { error: whenTooLong, abort: true });
}
