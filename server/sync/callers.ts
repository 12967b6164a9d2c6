import { millisecondsInMinute } from 'date-fns/constants';
import type { Id } from '@/core/basics/ids';
import { BYTES_PER_COMMAND, COMMANDS_PER_MINUTE, stated, SYNCS_AT_ONCE } from '@/core/basics/sync/limits';
import { inTurn } from '@/core/basics/sync/turns';
import { HttpError } from '../http/errors';

/** What this process knows of a user who synced in the last minute. */
export interface Caller {
  /** Runs their syncs one at a time, so that they hold one database connection at most. */
  inTurn: ReturnType<typeof inTurn>;
  places: number;
  paidUpAt: number;
  minute: { endsAt: number; commands: number };
  expiry?: NodeJS.Timeout;
}

export interface Callers {
  /** Gives a request its place in the user's queue until `leave`, or refuses it. A large one takes several. */
  admit(userId: Id, bytes: number): { caller: Caller; leave(): void };
}

const KEPT = 'Your entries are safe on this device, and will send in a moment.';

export function createCallers(): Callers {
  const callers = new Map<Id, Caller>();
  return {
    admit(userId, bytes) {
      const caller = callers.get(userId) ?? {
        inTurn: inTurn(),
        places: 0,
        paidUpAt: 0,
        minute: { endsAt: 0, commands: 0 },
      };
      const places = 1 + Math.floor(bytes / BYTES_PER_COMMAND);
      if (caller.places + places > SYNCS_AT_ONCE) {
        throw new HttpError(429, `Too many syncs at once (the limit is ${SYNCS_AT_ONCE}). ${KEPT}`);
      }
      callers.set(userId, caller);
      caller.places += places;
      const forget = (): void => void (caller.places === 0 && callers.delete(userId));
      return {
        caller,
        leave() {
          caller.places -= places;
          caller.expiry = caller.expiry?.refresh() ?? setTimeout(forget, millisecondsInMinute).unref();
        },
      };
    },
  };
}

export function countCommands(caller: Caller, count: number, now: Date): void {
  if (now.getTime() >= caller.minute.endsAt) {
    caller.minute = { endsAt: now.getTime() + millisecondsInMinute, commands: 0 };
  }
  if (caller.minute.commands + count > COMMANDS_PER_MINUTE) {
    throw new HttpError(
      429,
      `Too many changes (the limit is ${stated(COMMANDS_PER_MINUTE)} a minute). ${KEPT}`,
    );
  }
  caller.minute.commands += count;
}
