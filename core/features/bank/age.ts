import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { countOf } from '@/core/basics/text/countOf';
import type { Instant } from '@/core/basics/time/day';
import type { BankAccount } from './records';

const UNITS = [
  ['day', millisecondsInDay],
  ['hour', millisecondsInHour],
  ['minute', millisecondsInMinute],
] as const;

/** "Updated just now", "Updated 3 hours ago" */
export function updatedLabel(at: Instant | null, nowMs: number): string {
  if (at === null) return 'Not updated yet';
  const ageMs = nowMs - Date.parse(at);
  const unit = UNITS.find(([, ms]) => ageMs >= ms);
  return `Updated ${unit ? `${countOf(Math.floor(ageMs / unit[1]), unit[0])} ago` : 'just now'}`;
}

/** Its last sync failed, or none has been heard of for a day. */
export function isStale({ problem, lastSyncedAt }: BankAccount, nowMs: number): boolean {
  return problem !== null || (lastSyncedAt !== null && nowMs - Date.parse(lastSyncedAt) >= millisecondsInDay);
}
