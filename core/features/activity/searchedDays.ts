import { addDays, type Day } from '@/core/basics/time/day';
import { MONTH_NAMES, monthName } from '@/core/basics/time/monthNames';
import { parseDay } from '@/core/basics/time/parseDay';

type DayTest = (day: Day) => boolean;

/** "Fri, Jan 8, 2027" */
const MOST_WORDS = 4;
const LEAP_YEAR = 2028;

const dayIn = (phrase: string): Day | undefined => parseDay(phrase, 'mdy') ?? parseDay(phrase, 'dmy');

function testFor(phrase: string, today?: Day): DayTest | undefined {
  const daysAgo = ['today', 'yesterday'].indexOf(phrase);
  const exact = today && daysAgo >= 0 ? addDays(today, -daysAgo) : dayIn(phrase);
  if (exact) return (day) => day === exact;

  // "12.10" is an amount.
  const inAnyYear = /^[\d., ]+$/.test(phrase) ? undefined : dayIn(`${phrase} ${LEAP_YEAR}`);
  if (inAnyYear) return (day) => day.endsWith(inAnyYear.slice(4));

  const [, name, year = ''] = /^([a-z]+)(?: (\d{4}))?$/.exec(phrase) ?? [];
  const month = MONTH_NAMES.find((each) => each.toLowerCase() === name);
  return month ? (day) => monthName(day) === month && day.startsWith(year) : undefined;
}

/** The longest run of a search's words that names a day or a month, and the words that are left. */
export function searchedDays(words: string[], today?: Day): { isOn: DayTest; rest: string[] } | undefined {
  for (let length = Math.min(MOST_WORDS, words.length); length > 0; length -= 1) {
    for (let at = 0; at + length <= words.length; at += 1) {
      const isOn = testFor(words.slice(at, at + length).join(' '), today);
      if (isOn) return { isOn, rest: [...words.slice(0, at), ...words.slice(at + length)] };
    }
  }
  return undefined;
}
