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
  ['SQ *BOBA BARN Austin, TX, US', 'Boba Barn'],
  ['Deposit - ACH Paid From Sunny Scoops Payroll', 'Sunny Scoops'],
  ['POSTMATES', 'Postmates'],
  ['ZELLE FROM JORDAN LEE ON 01/04 REF # PP0A1', 'Jordan Lee'],
  ['  Café\u0000 Olé  ', 'Café Olé'],
  ['寿司 太郎', '寿司 太郎'],
  ['PAYMENT', 'Payment'],
  ['***', 'Unknown'],
  ['Recurring Card Purchase 02/11 Hulu 877-555-0100 CA Card 1180', 'Hulu'],
  ['Card Purchase With Pin 02/11 Corner Deli San Antonio TX Card 1180', 'Corner Deli'],
  ['VISA DDA PUR AP 100200     BOBA BARN        SALT LAKE CITY  * UT', 'Boba Barn'],
  ['POS Debit- Debit Card 1180 02-11-27 SQ *BLUE DOOR TULSA OK', 'Blue Door'],
  ['DEBIT PURCHASE -VISA SONIC #4410 TULSA OK', 'Sonic'],
  ['RECURRING DEBIT CARD XXXXX1180 CRUNCHYROLL 415-5550100 CA', 'Crunchyroll'],
  ['DEBIT CARD PURCHASE AT BLUE DOOR, TOLEDO, OH ON 021127 FROM CARD#: XXXX1180', 'Blue Door'],
  ['Point of Sale Withdrawal WENDYS 0231 TOLEDO OH', 'Wendys'],
  ['DBT CRD 1423 02/11/27 55012345 ULTA #881 TOLEDO OH', 'Ulta'],
  ['Debit Card Purchase 02/11 07:12p #1180 SHAKE SHACK NEW YORK NY 27042', 'Shake Shack'],
  ['NON-PIN PURCHASE CKE*BLUE DOOR TOLEDO OH', 'Blue Door'],
  ['Withdrawal Debit Card/BOBA BARN TOLEDO OH Date 02/11/27 5501234 Card 1180', 'Boba Barn'],
  ['DEBIT CARD PURCHASE BOBA BARN TOLEDO OH021127 K3354 (Cash)', 'Boba Barn'],
  ['AplPay BLUE DOOR PUBTOLEDO              OH', 'Blue Door Pub'],
  ['Deposit ACH CORNER MARKET/TYPE: PAYROLL', 'Corner Market'],
  ['Deposit from CORNER MARKET PAYROLL', 'Corner Market'],
  ['THE CORNER CA PAYROLL 270211 5501 SAM LEE', 'The Corner Ca'],
  ['Zelle money sent to JORDAN LEE', 'Jordan Lee'],
  ['Zelle payment to Jordan Lee for "tacos, my half"; Conf# h8w', 'Jordan Lee'],
  ['UBER *EATS HELP.UBER.COM CA', 'Uber Eats'],
  ['UPS*1Z44710293', 'Ups'],
  ['BLUE DOOR, INC TOLEDO OH', 'Blue Door'],
  ['CARD KINGDOM 0412', 'Card Kingdom'],
  ['POS DEBIT CREDIT KARMA', 'Credit Karma'],
  ['DEBIT CARD PURCHASE ON THE BORDER 0412', 'On The Border'],
  ['CHECKCARD 0211 24 HOUR FITNESS 0412', '24 Hour Fitness'],
  ['ONLINE TRANSFER TO WAY2SAVE SAVINGS XXXXXX9011', 'Online Transfer To Way2save Savings'],
  ['DEBIT POS, AUT 121326 DDA PURCHASE WAWA 812 MEDIA * PA', 'Wawa'],
  ['DEBIT CARD PAYMENT, *****1180, AUT 121326 VISA DDA PUR NETFLIX COM * CA', 'Netflix'],
  ['POINT OF SALE DEBIT L340 DATE 12-13 CHICK-FIL-A #0123', 'Chick-Fil-A'],
  ['XX1180 CHK PURCH SIG 12/13 BLUE DOOR TOLEDO OH', 'Blue Door'],
  ['MERCHANT PURCHASE TERMINAL 55432866 BLUE DOOR TOLEDO OH 12-13-26', 'Blue Door'],
  ['POS Withdrawal (FIS) BLUE DOOR #123 TOLEDO OH(1180)', 'Blue Door'],
  ['Purchase with cash back $ 20.00 authorized on 12/13 KROGER #123 DALLAS TX', 'Kroger'],
  ['Money Transfer authorized on 12/13 CASH APP*JORDAN LEE 800-5550100 CA', 'Jordan Lee'],
  ['Purchase: BLUE DOOR TOLEDO OH Card: ****1180', 'Blue Door'],
  ['Bill Payment to T-MOBILE', 'T-Mobile'],
  ['Early Pay PAYROLL ACH from SUNNY SCOOPS', 'Sunny Scoops'],
  ['TERMINAL BREWHOUSE', 'Terminal Brewhouse'],
  ['BILL MILLER BBQ #12', 'Bill Miller BBQ'],
  ['DIGITAL OCEAN', 'Digital Ocean'],
  ['DENVER BISCUIT CO', 'Denver Biscuit'],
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

test('a code after the star is no part of the name, whatever its letters', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z0-9]{6,12}$/), fc.constantFrom('*', '* ', ' *'), (code, star) => {
      expect(readMerchant(`Recurring Card Purchase 01/04 Dropbox${star}${code} Db.Tt CA`).key).toBe(
        'dropbox',
      );
    }),
  );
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
