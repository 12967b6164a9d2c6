import { type Id, nameId } from '@/core/basics/ids';
import { derive } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';

export const checkInId = (day: Day): Id => nameId('check-in', day);

/** Oldest first. */
export const checkInDays = derive((ledger): Day[] => [...ledger.valuesOf('checkIns', 'date')].sort());

export const lastCheckInOn = derive((ledger): Day | null => checkInDays(ledger).at(-1) ?? null);
