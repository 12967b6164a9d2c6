import { formatDecimal } from '@/core/basics/money/formatMoney';
import { remembered } from '@/core/basics/remembered';
import { foldText } from '@/core/basics/text/cleanText';
import { squashText } from '@/core/basics/text/squashText';
import type { Day } from '@/core/basics/time/day';
import type { Entry } from './entries';
import { searchedDays } from './searchedDays';

type Matcher = (entry: Entry) => boolean;

/** How an amount that was typed so far would start. A comma before the last one or two digits is a decimal point. */
function amountStarts(word: string): string[] {
  const typed = word.replace(/[$+−-]/g, '');
  if (!/^[\d.,]*$/.test(typed)) return [];
  const asDecimal = /,\d{0,2}$/.test(typed) ? [typed.replaceAll('.', '').replace(',', '.')] : [];
  return [typed.replaceAll(',', ''), ...asDecimal];
}

function wordsMatcher(words: string[]): Matcher {
  const matchers = words.map((word): Matcher => {
    // Marks matter in a number, and nowhere else: "4.50" is not in "Store 450".
    const tidy = /[a-z]/.test(word) ? squashText : foldText;
    const wanted = tidy(word);
    const isIn = remembered((text: string) => tidy(text).includes(wanted));
    const starts = amountStarts(word);
    return ({ title, caption, cents }) =>
      isIn(title) || isIn(caption) || starts.some((start) => formatDecimal(cents).startsWith(start));
  });
  return (entry) => matchers.every((matches) => matches(entry));
}

/** Every word must be in the entry's text, begin its amount, or be part of its date. */
export function matcherFor(search: string, today?: Day): Matcher {
  const words = foldText(search).split(' ').filter(Boolean);
  const asText = wordsMatcher(words);
  const days = searchedDays(words, today);
  if (!days) return asText;
  const besidesDate = wordsMatcher(days.rest);
  return (entry) => (days.isOn(entry.date) && besidesDate(entry)) || asText(entry);
}
