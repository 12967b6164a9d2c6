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

/** Each captures the dollars, then the digits after the decimal mark. */
const SPELLINGS = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/,
  /^(\d*),(\d{0,2})$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/,
];

const refused = (cause: keyof typeof AMOUNT_MESSAGES): ParsedAmount => ({
  ok: false,
  message: AMOUNT_MESSAGES[cause],
});

/** The one reader of typed or pasted money. It works on digits, so no float ever holds an amount. */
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

  const match = SPELLINGS.find((spelling) => spelling.test(text))?.exec(text);
  if (!match) return refused('separators');
  const [, dollars = '', decimals = ''] = match;
  if (decimals.length > 2) return refused('decimals');

  const cents = Number(dollars.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (cents > MAX_CENTS) return refused('tooLarge');
  return cents === 0 && !allowZero ? refused('zero') : { ok: true, cents };
}
