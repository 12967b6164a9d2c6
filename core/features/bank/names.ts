import { foldText } from '@/core/basics/text/cleanText';

const SHORTEST_CUT_NAME = 6;
const SHORTEST_NAME = 2;

const wordsOf = (name: string): string[] => foldText(name).match(/[^\s!-/:-@[-`{-~]+/g) ?? [];

/** Whether some words in a row spell the name, however it is spaced. */
function spells(words: string[], name: string): boolean {
  return words.some((_, start) => {
    let run = '';
    for (let at = start; at < words.length && run.length < name.length; at += 1) run += words[at];
    return run === name;
  });
}

/** "Lunch at Chipotle" agrees with "Chipotle", "Wal-Mart" with "Walmart", and "Taco Bell" not with "Taco Loco". */
export function namesAgree(a: string, b: string): boolean {
  if (a === b) return a !== '';
  const [first, second] = [wordsOf(a), wordsOf(b)];
  const [shorter, longer] =
    first.join('').length <= second.join('').length ? [first, second] : [second, first];
  const name = shorter.join('');
  if (name.length < SHORTEST_NAME) return false;
  // Banks cut long names short.
  return spells(longer, name) || (name.length >= SHORTEST_CUT_NAME && longer.join('').startsWith(name));
}

export function shareAWord(a: string, b: string): boolean {
  const others = wordsOf(b);
  return wordsOf(a).some((word) => word.length > SHORTEST_NAME && others.includes(word));
}
