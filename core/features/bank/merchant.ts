import { remembered } from '@/core/basics/remembered';
import { cleanText, foldText, NAME_LIMIT } from '@/core/basics/text/cleanText';
import { nameWords } from './merchants/nameWords';
import { unwrap } from './merchants/wrappers';

export interface Merchant {
  /** For people: "Taco Loco". */
  name: string;
  /** What every descriptor of this merchant has in common. */
  key: string;
}

const DESCRIPTOR_LIMIT = 200;
const UNKNOWN = 'Unknown';

/** Some cards run a 20-letter name into a 20-letter town, and pad that up to the state. */
const FIXED_WIDTH = /^(.{20})\S.{17} {2}[A-Z]{2}$/i;

const capitalised = (word: string): string =>
  /^[^AEIOUYa-z]{2,4}$/.test(word)
    ? word
    : word.toLowerCase().replace(/(^|[-/&])[a-z]/g, (start) => start.toUpperCase());

export const keyOf = (name: string): string =>
  foldText(name)
    .replace(/[ -/:-@[-`{-~]+/g, ' ')
    .trim()
    .normalize('NFC');

/** A statement's lines all differ, but name the same few shops. */
export const NAMES_REMEMBERED = 2000;

const merchantCalled = remembered((words: string): Merchant => {
  const spelled = words
    .split(' ')
    .map(capitalised)
    .join(' ')
    .replace(/[,;:]$/, '');
  const name = cleanText(spelled.slice(0, NAME_LIMIT));
  return { name, key: keyOf(name) };
}, NAMES_REMEMBERED);

/** Finds the merchant in a statement line such as `CHECKCARD 0104 SQ *TACO LOCO #0412 AUSTIN TX`. */
export function readMerchant(descriptor: string): Merchant {
  const whole = cleanText(
    descriptor.slice(0, DESCRIPTOR_LIMIT).replace(FIXED_WIDTH, '$1').replace(/[–—]/g, '-'),
  );
  for (const text of [unwrap(whole), whole]) {
    const merchant = merchantCalled(nameWords(text).join(' '));
    if (merchant.key) return merchant;
  }
  return { name: UNKNOWN, key: keyOf(UNKNOWN) };
}

const holdsKey = (key: string, wanted: string): boolean => ` ${key} `.includes(` ${wanted} `);

/** Whether a text has all of a name in it, as whole words: "my phone bill" holds "Phone". */
export const holdsName = (text: string, name: string): boolean =>
  keyOf(name) !== '' && holdsKey(keyOf(text), keyOf(name));

export const namesOverlap = (a: string, b: string): boolean => holdsName(a, b) || holdsName(b, a);

const SHORTEST_CUT_NAME = 4;

/** Whether a name that the user typed, or pasted from a statement, means the merchant with this key. */
export function namesMerchant(typed: string, key: string): boolean {
  const joined = key.replaceAll(' ', '');
  return [keyOf(typed), readMerchant(typed).key].some(
    (wanted) =>
      wanted !== '' &&
      (holdsKey(key, wanted) ||
        // Banks cut long names short, and run words together.
        (joined.length >= SHORTEST_CUT_NAME && wanted.replaceAll(' ', '').startsWith(joined))),
  );
}
