import { cleanText, foldText, NAME_LIMIT } from '@/core/basics/text/cleanText';

export interface Merchant {
  /** For people: "Taco Loco". */
  name: string;
  /** What every descriptor of this merchant has in common. */
  key: string;
}

const DESCRIPTOR_LIMIT = 200;
const UNKNOWN = 'Unknown';

/** What banks and card processors put before the name. Several can be stacked. */
const PREFIXES = [
  /^(POS|ACH|DBT|VISA) (DEBIT|CREDIT|PURCHASE|DEPOSIT|WITHDRAWAL|CRD)\b/i,
  /^(CHECK ?CARD|CHKCARD|DEBIT CARD|POS|PENDING|REFUND|DIRECT DEP(OSIT)?)\b/i,
  /^(RECURRING )?(PURCHASE|PAYMENT)( RETURN)?( AUTHORIZED ON)?\b/i,
  /^ORIG CO NAME:/i,
  /^ZELLE (PAYMENT )?(FROM|TO)\b/i,
  /^PAYPAL (DES:)?INST XFER( ID:)?/i,
  /^(SQ|TST|PAYPAL|PP|SP|PY|DD|IN|FS|GOOGLE|VENMO|CASH APP) ?\*/i,
  /^(\d{4,}|\d\d?\/\d\d?(\/\d{2,4})?|[-:*#]+)(?= )/,
];

/** The labelled fields of a payroll or other ACH line, which follow the name. */
const ACH_FIELDS = /\s(DES|(CO |PPD |WEB |ORIG )?ID|INDN|CO ENTRY DESCR|SEC|CONF|REF) ?[:#].*/i;
const WEB_ENDING = /\.(COM|NET|ORG|IO|TV|CO)\b\S*/gi;
const TRAILING_WORD =
  /^(INC|LLC|LTD|CORP|USA?|STORE|PAYROLL|PPD|DIR|DIRECT|DEP|RECURRING|REFUND|REF|ON|-+)[.,]?$/i;
const STATES = new Set(
  (
    'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV NY ' +
    'OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY'
  ).split(' '),
);

/** A store number, date, phone number or order code. Short numbers are names: "Forever 21". */
const isReference = (word: string): boolean =>
  /^#|\d.*\d.*\d|\d\/\d/.test(word) || (word.length >= 6 && /\d/.test(word));

function withoutPrefixes(text: string): string {
  const prefix = PREFIXES.find((pattern) => pattern.test(text));
  return prefix ? withoutPrefixes(text.replace(prefix, '').trim()) : text;
}

function nameWords(text: string): string[] {
  const [first = '', ...rest] = cleanText(
    text.replace(ACH_FIELDS, '').replace(WEB_ENDING, ' ').replace(/\*/g, ' ').replace(/#/g, ' #'),
  ).split(' ');
  // What follows a reference is the place, which differs from one branch to the next.
  const reference = rest.findIndex(isReference);
  const words = [first.replace(/(\D{3})\d{4,}$/, '$1'), ...(reference < 0 ? rest : rest.slice(0, reference))];
  if (words.length > 2 && reference < 0 && STATES.has(words.at(-1)!)) words.pop();
  while (words.length > 1 && TRAILING_WORD.test(words.at(-1)!)) words.pop();
  return words;
}

const capitalised = (word: string): string =>
  /^[^AEIOUYa-z]{2,4}$/.test(word)
    ? word
    : word.toLowerCase().replace(/(^|[-/&])[a-z]/g, (start) => start.toUpperCase());

const keyOf = (name: string): string => cleanText(foldText(name).replace(/[!-/:-@[-`{-~]/g, ' '));

/** Finds the merchant in a statement line such as `CHECKCARD 0104 SQ *TACO LOCO #0412 AUSTIN TX`. */
export function readMerchant(descriptor: string): Merchant {
  const whole = cleanText(descriptor.slice(0, DESCRIPTOR_LIMIT));
  for (const text of [withoutPrefixes(whole), whole]) {
    const name = cleanText(cleanText(nameWords(text).map(capitalised).join(' ')).slice(0, NAME_LIMIT));
    const key = keyOf(name);
    if (key) return { name, key };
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
