import type { Day } from '@/core/basics/time/day';

/** The day that a moment falls on in an IANA time zone. Throws on a zone that does not exist. */
export function dayIn(timeZone: string, moment: Date): Day {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(moment).split('/');
  return `${year}-${month}-${day}`;
}
