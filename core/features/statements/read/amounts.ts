import type { Cents } from '@/core/basics/money/formatMoney';
import { parseAmount } from '@/core/basics/money/parseAmount';

const LONGEST = 40;
const NEGATIVE = /[-−–(]|D[RB]?$|DEBIT$/i;
const SIGNS = /^[-−–+( ]*(?:\$[-−–+(]*)?|[-−–) ]*(?:CR?|D[RB]?|CREDIT|DEBIT)?$/gi;
const SPARE_ZEROS = /(\.\d\d)0+$/;
const DOLLARS = /USD?/i;

/** Signed cents from `-12.50`, `- $12.50`, `(12.50)`, `12.50-` or `12.50 DR`. Undefined for anything else. */
export function centsIn(cell = ''): Cents | undefined {
  if (cell.length > LONGEST) return undefined;
  const text = cell.replace(DOLLARS, '').trim();
  const parsed = parseAmount(text.replace(SIGNS, '').replace(SPARE_ZEROS, '$1'), { allowZero: true });
  if (!parsed.ok) return undefined;
  return NEGATIVE.test(text) ? 0 - parsed.cents : parsed.cents;
}

/** How banks leave an amount out. */
export const isBlank = (cell = ''): boolean =>
  /^\s*(\$ ?)?(-{1,2}|—|n\/a|null)?\s*$/i.test(cell.slice(0, LONGEST));
