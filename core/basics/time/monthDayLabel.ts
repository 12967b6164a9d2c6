const ENDINGS: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd', 31: 'st' };

/** "the 3rd" */
export const monthDayLabel = (dayOfMonth: number): string =>
  `the ${dayOfMonth}${ENDINGS[dayOfMonth] ?? 'th'}`;

/** Reads "3", " 03 " or "the 3rd". Anything else is 0, which no day field accepts. */
export function parseMonthDay(typed: string): number {
  return Number(/^(?:the\s+)?(\d{1,2})\s*(?:st|nd|rd|th)?\.?$/i.exec(typed.trim())?.[1] ?? 0);
}
