import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanText, NAME_LIMIT } from '@/core/basics/text/cleanText';
import { namesMerchant, readMerchant } from './merchant';

test.each([
  ['SQ *BOBA BARN 0231 AUSTIN TX', 'Boba Barn'],
  ['TST* TACO LOCO - 00218 AUSTIN TX', 'Taco Loco'],
  ['PAYPAL *SPOTIFY 4029357733', 'Spotify'],
  ['PAYPAL DES:INST XFER ID:DISCORD INDN:SAM LEE CO ID:PAYPALSI77 WEB', 'Discord'],
  ['POS DEBIT WALGREENS#4412 DALLAS TX', 'Walgreens'],
  ['POS DEBIT - STARBUCKS STORE 10233', 'Starbucks'],
  ['CHECKCARD 0104 NETFLIX.COM 866-579-7172 CA', 'Netflix'],
  ['CHECKCARD 0104 SQ *BLUE DOOR 01/04', 'Blue Door'],
  ['PURCHASE AUTHORIZED ON 01/04 TARGET T-1234 AUSTIN TX', 'Target'],
  ['CORNER MARKET DES:PAYROLL ID:77010403 INDN:LEE,SAM CO ID:1234567890 PPD', 'Corner Market'],
  ['CORNER MARKET INC PAYROLL PPD ID: 1234567890', 'Corner Market'],
  ['ORIG CO NAME:CORNER MARKET CO ENTRY DESCR:PAYROLL SEC:PPD', 'Corner Market'],
  ['AMZN MKTP US*2K4LM0XY2', 'Amzn MKTP'],
  ['APPLE.COM/BILL 866-712-7753 CA', 'Apple'],
  ["MCDONALD'S F12345", "Mcdonald's"],
  ['7-ELEVEN 34521', '7-Eleven'],
  ['FOREVER 21 #118', 'Forever 21'],
  ['SHELL57444120', 'Shell'],
  ['CVS 0881', 'CVS'],
  ['POSTMATES', 'Postmates'],
  ['ZELLE FROM JORDAN LEE ON 01/04 REF # PP0A1', 'Jordan Lee'],
  ['  Café\u0000 Olé  ', 'Café Olé'],
  ['寿司 太郎', '寿司 太郎'],
  ['PAYMENT', 'Payment'],
  ['***', 'Unknown'],
])('%s is %s', (descriptor, name) => {
  expect(readMerchant(descriptor).name).toBe(name);
});

test.each([
  ['netflix', 'netflix', true],
  ['NETFLIX.COM 866-579-7172', 'netflix', true],
  ['Spotify Premium', 'spotify', true],
  ['Planet Fitness', 'planet fit', true],
  ['verizon', 'verizon wireless', true],
  ['McDonald’s', 'mcdonalds', true],
  ['app', 'applebees', false],
  ['Uber Eats', 'uber trip', false],
  ['!!!', 'netflix', false],
])('"%s" naming %s is %s', (typed, key, matches) => {
  expect(namesMerchant(typed, key)).toBe(matches);
});

const prefixes = fc.array(fc.constantFrom('SQ *', 'TST* ', 'PAYPAL *', 'POS DEBIT ', 'CHECKCARD 0104 '), {
  maxLength: 3,
});
const number = fc.integer({ min: 100, max: 9_999_999 });
const tail = fc.oneof(
  fc.constantFrom('', ' 01/04', ' 12/31/26'),
  number.map((store) => ` #${store} AUSTIN TX`),
  number.map((reference) => ` ${reference}`),
  number.map((id) => ` DES:PAYROLL ID:${id} INDN:LEE,SAM`),
);
const NAMES = [
  'TACO LOCO',
  'TACO PALACE',
  'SPOTIFY',
  'FOREVER 21',
  '7-ELEVEN',
  "JO'S DELI",
  'H&M',
  'SPORTS BARN',
];
const dressed = fc
  .tuple(prefixes, fc.constantFrom(...NAMES), tail, fc.boolean())
  .map(([before, name, after, lower]) => {
    const text = before.join('') + name + after;
    return { name, key: readMerchant(lower ? text.toLowerCase() : text).key };
  });

test('two descriptors share a key exactly when they share a merchant', () => {
  fc.assert(
    fc.property(dressed, dressed, (a, b) => {
      expect(a.key === b.key).toBe(a.name === b.name);
    }),
    { numRuns: 1000 },
  );
});

test('any text gives a clean, short name that finds its own key', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom(
      'SQ *',
      'ID:',
      '#',
      '*',
      ' ',
      '\u0000',
      '\ud83d',
      '😀'.repeat(60),
      'İ'.repeat(90),
      'POS '.repeat(5000),
    ),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
      const { name, key } = readMerchant(pieces.join(''));
      expect(name.length).toBeGreaterThan(0);
      expect(name.length).toBeLessThanOrEqual(NAME_LIMIT);
      expect([name, key]).toEqual([cleanText(name), cleanText(key)]);
      expect(namesMerchant(name, key)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
