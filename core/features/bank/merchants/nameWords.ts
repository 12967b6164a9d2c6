import { isState, withoutPlace } from './places';

/** A payroll or other ACH line goes on with its purpose and labelled fields, and names no place. */
const ACH_TAIL =
  /[\s/]((DES|(CO |PPD |WEB |ORIG )?ID|INDN|CO ENTRY DESCR|SEC|TYPE) ?[:#]|(PAYROLL|DIR(ECT)? DEP(OSIT)?)\b).*/i;

/** A note, a confirmation, the card, or the bank's own words once more. */
const CARD_TAIL =
  /\s(for ["“]|(CONF|CONFIRMATION|REF|TRANSACTION) ?[:#]|(CARD|DATE|ON):? [#X*]*\d|(DEBIT CARD |POS |MOBILE )?PURCHASE\b|- |\().*/i;

/** After its own name and a star, a shop writes what it likes, often a new code each time. */
const AFTER_STAR = /\s?\*(?! ?(EATS|PRIME)\b).*/i;

const WEB_ENDING = /\.(COM|NET|ORG|IO|TV|CO|APP|GOV|EDU)\b.*/i;
const TRAILING_WORD = /^(COM|INC|LLC|LTD|CORP|USA?|STORE|PPD|RECURRING|REFUND|REF|ON|[-&]+)[.,]?$/i;

/** A store number, date, phone number or order code. Short numbers are names: "Forever 21", "Way2Save". */
const isReference = (word: string): boolean =>
  /^#|\d.*\d.*\d|\d\/\d/.test(word) ||
  (word.length >= 6 && /\d/.test(word) && !/^[A-Z]{2,}[24][A-Z]{2,}$/i.test(word));

/** The words of the name that an unwrapped descriptor starts with. */
export function nameWords(text: string): string[] {
  const [first = '', ...rest] = text
    .replace(ACH_TAIL, '')
    .replace(CARD_TAIL, '')
    .replace(/ \* (?=[A-Z]{2}$)/i, ' ')
    .replace(AFTER_STAR, '')
    .replace(/\*/g, ' ')
    .replace(/#/g, ' #')
    .replace(/ ([A-Z]{2})(\d{6})\b/i, (both, state: string, date: string) =>
      isState(state) ? ` ${state} ${date}` : both,
    )
    .trim()
    .split(/ +/);
  if (WEB_ENDING.test(first)) return [first.replace(WEB_ENDING, '').replace(/^WWW\./i, '')];

  // What follows a reference or a web address differs from one branch, or one charge, to the next.
  const end = rest.findIndex((word) => isReference(word) || WEB_ENDING.test(word));
  const named = [first.replace(/(\D{3})\d{4,}$/, '$1'), ...(end < 0 ? rest : rest.slice(0, end))];
  const words = ACH_TAIL.test(text) ? named : withoutPlace(named);
  while (words.length > 1 && TRAILING_WORD.test(words.at(-1)!)) words.pop();
  return words;
}
