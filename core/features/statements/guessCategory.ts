import { foldText } from '@/core/basics/text/cleanText';
import type { Category } from '@/core/features/spending/records';

const startingWith = (stems: string): RegExp =>
  new RegExp(`\\b(${stems.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`);

/** How banks name their categories and shops name themselves. The first that fits wins, so "Uber Eats" is food. */
const STEMS: [Category, RegExp][] = [
  ['gifts', startingWith('gift charit donat florist flowers')],
  [
    'food',
    startingWith(`food restaurant dining grocer supermarket market\\b coffee cafe bakery pizz taco burger chicken noodle sushi
      deli\\b diner grill boba donut eats\\b vending doordash grubhub mcdonald starbucks chipotle subway dunkin
      wendy chick.fil panera panda wingstop whataburger popeyes kfc sonic\\b dairy_queen five_guys raising_cane smoothie
      kroger aldi safeway publix h.?e.?b\\b trader_joe`),
  ],
  [
    'bills',
    startingWith('bill(s|\\b) utilit insurance rent\\b phone internet wireless electric\\b verizon t.mobile'),
  ],
  [
    'transport',
    startingWith(
      'transport transit travel auto(motive|\\b) gas(oline|\\b) fuel parking toll metro\\b uber lyft shell\\b chevron exxon bp\\b speedway',
    ),
  ],
  ['school', startingWith('school educat tuition college universit campus book')],
  [
    'care',
    startingWith(
      'health medic pharm personal\\b beauty salon barber hair nails gym fitness dental cvs walgreens ulta\\b sephora',
    ),
  ],
  [
    'fun',
    startingWith(`entertain recreation music movie cinema theat game arcade bowling ticket stream netflix spotify hulu
      disney steam xbox playstation nintendo roblox discord`),
  ],
  [
    'shopping',
    startingWith(
      'shopping merchandise retail cloth apparel electronics thrift shoes amazon amzn target wal.?mart best_buy dollar_(tree|general) five_below costco shein temu depop etsy ebay',
    ),
  ],
];

/** The category that a bank's label, or a shop's name, suggests. */
export function guessCategory(text: string): Category | undefined {
  const words = foldText(text.slice(0, 80));
  return STEMS.find(([, stems]) => stems.test(words))?.[0];
}
