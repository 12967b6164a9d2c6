const setOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

const STATES = setOf(`
  AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV NY
  OH OK OR PA PR RI SC SD TN TX UT VA VT WA WI WV WY`);

/** These also end names: "Denver Biscuit Co", "Sonic Drive In". */
const WORD_STATES = setOf('CO IN ME OK HI MD');

/** A town's name is one word, unless it starts or ends as longer ones do. */
const TOWN_STARTS = setOf(`
  SAN SANTA LOS LAS EL LA DES NEW FORT FT PORT SAINT ST MOUNT MT LAKE SALT NORTH SOUTH EAST WEST N S E W
  GRAND PALO ANN BATON CORPUS BOCA CAPE`);
const TOWN_ENDS = setOf(`
  CITY BEACH PARK FALLS SPRINGS HILLS HILL HEIGHTS CREEK RIVER ROCK VALLEY GROVE RAPIDS VIEW POINT RIDGE
  BAY HARBOR ISLAND NOTCH GAP BEND PLAINS PRAIRIE OAKS STATION JUNCTION`);

const bare = (word = ''): string => word.toUpperCase().replace(/[.,]/g, '');

export const isState = (word: string): boolean => STATES.has(bare(word));

/** The words of a name, without the town and state that end them. */
export function withoutPlace(words: string[]): string[] {
  const state = bare(words.at(-1));
  if (/^USA?$/.test(state) && isState(words.at(-2) ?? '')) return withoutPlace(words.slice(0, -1));
  if (words.length < 3 || !STATES.has(state)) return words;
  if (words.length === 3 && WORD_STATES.has(state)) return words.slice(0, -1);
  let town = words.length - 2;
  if (town > 1 && TOWN_ENDS.has(bare(words[town]))) town -= 1;
  while (town > 1 && TOWN_STARTS.has(bare(words[town - 1]))) town -= 1;
  return words.slice(0, town);
}
