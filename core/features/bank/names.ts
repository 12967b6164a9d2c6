import { remembered } from '@/core/basics/remembered';
import { foldText } from '@/core/basics/text/cleanText';
import { NAMES_REMEMBERED } from './merchant';

const SHORTEST_CUT_NAME = 6;
const SHORTEST_NAME = 2;

interface Spelling {
  words: string[];
  /** The words run together. */
  letters: string;
}

const spellingOf = remembered((name: string): Spelling => {
  const words = foldText(name).match(/[^\s!-/:-@[-`{-~]+/g) ?? [];
  return { words, letters: words.join('') };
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

/** "Lunch at Chipotle" agrees with "Chipotle", "Wal-Mart" with "Walmart", and "Taco Bell" not with "Taco Loco". */
export function namesAgree(a: string, b: string): boolean {
  if (a === b) return a !== '';
  const first = spellingOf(a);
  const second = spellingOf(b);
  return first.letters.length <= second.letters.length ? isIn(first, second) : isIn(second, first);
}

export function shareAWord(a: string, b: string): boolean {
  const others = spellingOf(b).words;
  return spellingOf(a).words.some((word) => word.length > SHORTEST_NAME && others.includes(word));
}
