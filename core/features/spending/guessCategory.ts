import { foldText } from '@/core/basics/text/cleanText';
import type { Category } from '@/core/features/spending/records';

const startingWith = (stems: string): RegExp =>
  new RegExp(`\\b(${stems.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`);

/** How banks name their categories and shops name themselves. The first that fits wins, so "Uber Eats" is food. */
const STEMS: [Category, RegExp][] = [
  ['gifts', startingWith('gift charit donat florist flowers gofundme hallmark')],
  // Before the words in them that suggest something else.
  ['transport', startingWith('fuel gas\\b(?!_(fuel gas_station costco_gas|and|co))')],
  ['fun', startingWith('gamestop prime_video amazon_(music|video) dave.{1,5}buster')],
  [
    'food',
    startingWith(`food restaurant dining grocer supermarket (?<!money_)market\\b coffee cafe bakery pizz taco burger chicken
      noodle sushi deli\\b diner grill boba donut eats\\b vending bagel burrito bbq kitchen ice_cream juice doordash
      grubhub instacart mcdonald starbucks chipotle subway dunkin wendy chick.?fil panera panda wingstop whataburger
      popeyes kfc sonic\\b dairy_queen five_guys raising_cane smoothie domino papa_john little_caesar arby in.n.out
      jack_in_the jersey_mike jimmy_john dutch_bros culver zaxby shake_shack crumbl ihop denny waffle chili.?s applebee
      olive_garden kroger aldi\\b safeway publix h.?e.?b\\b trader_joe wholefds wegmans albertsons meijer sprouts`),
  ],
  [
    'bills',
    startingWith(`bill(s|\\b)(?!_?pay) utilit insurance rent\\b phone internet wireless electric\\b verizon vzw t.?mobile at&t
      att\\b mint_mobile comcast xfinity spectrum geico state_farm progressive`),
  ],
  [
    'transport',
    startingWith(`transport transit travel automotive auto_(parts|repair|&) auto$ gasoline parking toll metro\\b bus\\b car_wash
      airlines uber lyft amtrak greyhound mta\\b shell\\b chevron exxon mobil\\b bp\\b speedway texaco valero sunoco citgo arco\\b
      marathon_petro murphy circle_k quiktrip qt\\b racetrac autozone o.?reilly jiffy_lube`),
  ],
  [
    'school',
    startingWith('school educat tuition college universit campus book chegg quizlet barnes staples'),
  ],
  [
    'care',
    startingWith(`health medic pharm personal\\b beauty salon barber hair nails gym fitness planet_fit dental cvs walgreens
      rite_aid ulta\\b sephora supercuts great_clips bath.{1,5}body`),
  ],
  [
    'fun',
    startingWith(`entertain recreation music movie cinema theat game arcade bowl(ing|ero) ticket stream netflix spotify hulu
      disney steam xbox playstation nintendo roblox discord youtube twitch crunchyroll patreon hbo peacock paramount
      amc\\b regal\\b fandango topgolf`),
  ],
  [
    'shopping',
    startingWith(`shopping merchandise retail cloth apparel electronics thrift shoes amazon amzn target wal.?mart wm_superc
      best_buy dollar_?(tree|general) family_dollar five_below costco sam.?s_club shein temu depop etsy ebay tiktok_shop
      nike foot_locker h&m zara old_navy hollister american_eagle hot_topic forever_21 t\\.?j\\.?_?maxx marshalls ross_(stores|dress)
      kohl macy goodwill ikea home_depot lowe.?s`),
  ],
];

/** The category that a bank's label, or a shop's name, suggests. */
export function guessCategory(text: string): Category | undefined {
  const words = foldText(text.slice(0, 80));
  return STEMS.find(([, stems]) => stems.test(words))?.[0];
}
