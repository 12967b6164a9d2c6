import { expect, test } from 'vitest';
import { readMerchant } from '@/core/features/bank/merchant';
import { guessCategory } from './guessCategory';

const guessed = (descriptor) => guessCategory(readMerchant(descriptor).name) ?? 'other';

// prettier-ignore
test.each(Object.entries({
  transport: ['SHELL OIL 57444 AUSTIN TX', 'H-E-B GAS/CARWASH #425', 'COSTCO GAS #0681', 'KROGER FUEL #9', 'UBER *TRIP HELP.UBER.COM', 'CIRCLE K # 0412', 'EXXONMOBIL 4471'],
  food: ['H-E-B #425 AUSTIN TX', 'HEB ONLINE #108', "MCDONALD'S F1234", 'CHICK-FIL-A #0412', 'UBER *EATS', "DOMINO'S 6612", 'IN-N-OUT AUSTIN TX', 'WHOLEFDS LMR 10145', 'DD *DOORDASH WENDYS'],
  shopping: ['WM SUPERCENTER #1253', 'TARGET 00012345', 'AMZN Mktp US*2K4LM', 'COSTCO WHSE #0681', 'DOLLARTREE AUSTIN TX'],
  fun: ['Spotify USA', 'GAMESTOP #4471', 'AMC 0412 ONLINE', 'GOOGLE *YouTubePremium', 'STEAMGAMES.COM 4259522'],
  bills: ['TMOBILE*AUTO PAY', 'ATT*BILL PAYMENT', 'GEICO *AUTO'],
  care: ['CVS/PHARMACY #0412', 'PLANET FIT CLUB FEES', 'SUPERCUTS'],
  other: ['ZELLE TO ROSS LEE', 'RIVERBEND MONEY MARKET', 'AUTO DRAFT NESTLY'],
}))('%s is guessed from a shop’s name', (category, descriptors) => {
  expect(descriptors.filter((each) => guessed(each) !== category)).toEqual([]);
});
