import { remembered } from '@/core/basics/remembered';
import { foldText } from '@/core/basics/text/cleanText';
import { NAMES_REMEMBERED } from './merchant';

const SHORTEST_CUT_NAME = 6;
const SHORTEST_NAME = 2;

export interface Spelling {
  name: string;
  words: string[];
  /** The words run together. */
  letters: string;
}

export const spellingOf = remembered((name: string): Spelling => {
  const words = foldText(name).match(/[^\s!-/:-@[-`{-~]+/g) ?? [];
  return { name, words, letters: words.join('') };
}, NAMES_REMEMBERED);

/** Whether some words in a row spell the name, however it is spaced. */
function spells(words: string[], name: string): boolean {
  return words.some((_, start) => {
    let run = '';
    for (let at = start; at < words.length && run.length < name.length; at += 1) run += words[at];
    return run === name;
  });
}

function isIn({ letters }: Spelling, longer: Spelling): boolean {
  const at = letters.length < SHORTEST_NAME ? -1 : longer.letters.indexOf(letters);
  // Banks cut long names short.
  return at >= 0 && ((at === 0 && letters.length >= SHORTEST_CUT_NAME) || spells(longer.words, letters));
}

function agree(a: Spelling, b: Spelling): boolean {
  if (a.name === b.name) return a.name !== '';
  return a.letters.length <= b.letters.length ? isIn(a, b) : isIn(b, a);
}

export function agreesWithAny(spelling: Spelling, others: readonly Spelling[]): boolean {
  for (const other of others) if (agree(other, spelling)) return true;
  return false;
}

/** "Lunch at Chipotle" agrees with "Chipotle", "Wal-Mart" with "Walmart", and "Taco Bell" not with "Taco Loco". */
export const namesAgree = (a: string, b: string): boolean => agree(spellingOf(a), spellingOf(b));

export function shareAWord(a: string, b: string): boolean {
  const others = spellingOf(b).words;
  return spellingOf(a).words.some((word) => word.length > SHORTEST_NAME && others.includes(word));
}
