import type { Cents } from './formatMoney';

export const MAX_CENTS = 100_000_000;

export const AMOUNT_MESSAGES = {
  empty: 'Enter an amount.',
  negative: 'Enter the amount without a minus sign.',
  notANumber: 'Use numbers only, like 12.50.',
  decimals: 'Use at most two digits after the decimal point.',
  separators: 'Check the commas and points. Try something like 1,234.50.',
  zero: 'Enter more than $0.',
  tooLarge: 'The most you can enter is $1,000,000.',
} as const;

export type ParsedAmount = { ok: true; cents: Cents } | { ok: false; message: string };

const MAX_LENGTH = 40;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const CURRENCY = /^\+?\s*(?:usd?)?\s*\$?\s*|\s*(?:\$|usd|dollars?|bucks)$/gi;

/** Each with its decimal mark. */
const SPELLINGS = [
  { mark: '.', pattern: /^(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.\d*)?$/ },
  { mark: ',', pattern: /^(?:\d*,\d{0,2}|[1-9]\d{0,2}(?:[. ]\d{3})+,\d{1,2})$/ },
];

const refused = (cause: keyof typeof AMOUNT_MESSAGES): ParsedAmount => ({
  ok: false,
  message: AMOUNT_MESSAGES[cause],
});

/** Digits and separators as cents, or what is wrong with them. No fraction ever holds an amount. */
export function centsOfFigure(figure: string): Cents | 'separators' | 'decimals' | 'tooLarge' {
  const mark = SPELLINGS.find(({ pattern }) => pattern.test(figure))?.mark;
  if (!mark) return 'separators';
  let digits = 0;
  let decimals = -1;
  for (let at = 0; at < figure.length; at += 1) {
    const digit = figure.charCodeAt(at) - 48;
    if (digit >= 0) digits = digits * 10 + digit;
    if (decimals >= 0 || figure[at] === mark) decimals += 1;
  }
  if (decimals > 2) return 'decimals';
  const cents = digits * (decimals === 2 ? 1 : decimals === 1 ? 10 : 100);
  return cents > MAX_CENTS ? 'tooLarge' : cents;
}

/** The one reader of typed or pasted money. */
export function parseAmount(typed: string, { allowZero = false } = {}): ParsedAmount {
  const trimmed = typed.replace(INVISIBLE, '').trim();
  if (trimmed.length > MAX_LENGTH) return refused(/^[\d.,]+$/.test(trimmed) ? 'tooLarge' : 'notANumber');
  // Only full-width forms are folded: NFKC on everything would read "5²" as 52.
  const text = trimmed
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .replace(CURRENCY, '');
  if (text === '') return refused('empty');
  if (/^[-−–(]\s*\$?\s*[\d.]/.test(text)) return refused('negative');
  if (!/^[\d., ]+$/.test(text) || !/\d/.test(text)) return refused('notANumber');

  const cents = centsOfFigure(text);
  if (typeof cents === 'string') return refused(cents);
  return cents === 0 && !allowZero ? refused('zero') : { ok: true, cents };
}
