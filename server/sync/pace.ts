import { setTimeout as sleep } from 'node:timers/promises';
import type { Id } from '@/core/basics/ids';

/** Keeps one user's heavy work from slowing everyone else. Work is counted in rows. */
export interface Pace {
  charge(rows: number): void;
  /** Called between pieces of work, with no lock or connection held. */
  rest(): Promise<void>;
}

export const UNPACED: Pace = { charge: () => {}, rest: async () => {} };

/** Ten years of history, so that a new device is not held up. */
const ROWS_AT_FULL_SPEED = 15_000;
/** A few hundredths of what one process can handle. */
const ROWS_PER_SECOND = 2_000;
const QUIET_AFTER_MS = 1_000;

const msFor = (rows: number): number => (1_000 * rows) / ROWS_PER_SECOND;

export interface Pacer {
  /** `paidUpAt` is when the user's past work will be paid for, at `ROWS_PER_SECOND`. */
  paceOf(userId: Id, account: { paidUpAt: number }): Pace;
}

/** A user past their allowance rests only while someone else is being served, so an idle server gives its all. */
export function createPacer(): Pacer {
  let latest = { userId: '', at: -Infinity };
  let previous = latest;

  return {
    paceOf(userId, account) {
      if (latest.userId !== userId) previous = latest;
      latest = { userId, at: performance.now() };
      const hasCompany = (): boolean =>
        performance.now() - (latest.userId === userId ? previous : latest).at < QUIET_AFTER_MS;

      return {
        charge(rows) {
          account.paidUpAt = Math.max(account.paidUpAt, performance.now()) + msFor(rows);
        },
        async rest() {
          const owedMs = account.paidUpAt - performance.now() - msFor(ROWS_AT_FULL_SPEED);
          if (owedMs <= 0) return;
          if (hasCompany()) await sleep(owedMs);
          else account.paidUpAt -= owedMs;
        },
      };
    },
  };
}
