import { remembered } from '@/core/basics/remembered';
import { foldText } from '@/core/basics/text/cleanText';
import { NAMES_REMEMBERED } from './merchant';

const SHORTEST_CUT_NAME = 6;
const SHORTEST_NAME = 2;
const PAIRS_REMEMBERED = 50;

const wordsOf = remembered(
  (name: string): string[] => foldText(name).match(/[^\s!-/:-@[-`{-~]+/g) ?? [],
  NAMES_REMEMBERED,
);

/** Whether some words in a row spell the name, however it is spaced. */
function spells(words: string[], name: string): boolean {
  return words.some((_, start) => {
    let run = '';
    for (let at = start; at < words.length && run.length < name.length; at += 1) run += words[at];
    return run === name;
  });
}

/** Whether a name is all or part of `longer`. */
const isIn = remembered((longer: string) => {
  const words = wordsOf(longer);
  return remembered((shorter: string): boolean => {
    const name = wordsOf(shorter).join('');
    if (name.length < SHORTEST_NAME) return false;
    // Banks cut long names short.
    return spells(words, name) || (name.length >= SHORTEST_CUT_NAME && words.join('').startsWith(name));
  }, PAIRS_REMEMBERED);
}, NAMES_REMEMBERED);

/** "Lunch at Chipotle" agrees with "Chipotle", "Wal-Mart" with "Walmart", and "Taco Bell" not with "Taco Loco". */
export function namesAgree(a: string, b: string): boolean {
  if (a === b) return a !== '';
  return isIn(b)(a) || isIn(a)(b);
}

export function shareAWord(a: string, b: string): boolean {
  const others = wordsOf(b);
  return wordsOf(a).some((word) => word.length > SHORTEST_NAME && others.includes(word));
}
