import type { Cents } from '@/core/basics/money/formatMoney';
import { centsOfFigure, parseAmount } from '@/core/basics/money/parseAmount';
import { remembered } from '@/core/basics/remembered';

const LONGEST = 40;
const NEGATIVE = /[-−–(]|D[RB]?$|DEBIT$/i;
const SIGNS = /^[-−–+( ]*(?:\$[-−–+(]*)?|[-−–) ]*(?:CR?|D[RB]?|CREDIT|DEBIT)?$/gi;
const SPARE_ZEROS = /(\.\d\d)0+$/;
const DOLLARS = /USD?/i;
const FRAMES_REMEMBERED = 100;

/** The sign that the text before and after a figure gives it, or 0 if that text makes it no amount. */
const signWithin = remembered(
  (before: string) =>
    remembered((after: string): number => {
      const text = `${before}1${after}`.replace(DOLLARS, '').trim();
      return parseAmount(text.replace(SIGNS, '')).ok ? (NEGATIVE.test(text) ? -1 : 1) : 0;
    }, FRAMES_REMEMBERED),
  FRAMES_REMEMBERED,
);

/** A digit, a comma or a point. */
const isFigure = (code: number): boolean => (code >= 48 && code <= 57) || code === 44 || code === 46;

/** Signed cents from `-12.50`, `- $12.50`, `(12.50)`, `12.50-` or `12.50 DR`. Undefined for anything else. */
export function centsIn(cell = ''): Cents | undefined {
  if (cell.length > LONGEST) return undefined;
  let start = 0;
  let end = cell.length;
  while (start < end && !isFigure(cell.charCodeAt(start))) start += 1;
  while (start < end && !isFigure(cell.charCodeAt(end - 1))) end -= 1;
  const figure = cell.slice(start, end);
  if (figure.length < 2 && !/\d/.test(figure)) return undefined;
  const sign = signWithin(cell.slice(0, start))(cell.slice(end));
  if (sign === 0) return undefined;
  let cents = centsOfFigure(figure);
  if (typeof cents === 'string') cents = centsOfFigure(figure.replace(SPARE_ZEROS, '$1').replace(/\s/g, ' '));
  return typeof cents === 'string' ? undefined : sign * cents || 0;
}

/** How banks leave an amount out. */
export const isBlank = (cell = ''): boolean =>
  /^\s*(\$ ?)?(-{1,2}|—|n\/a|null)?\s*$/i.test(cell.slice(0, LONGEST));
