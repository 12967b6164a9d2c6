import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { readStored, type Storage } from './storage';

/** Less than a day, and more than a wrong time zone puts a clock out by while its date stays right. */
export const TOLERATED_ERROR_MS = 18 * millisecondsInHour;

/** One moment, by both clocks. */
export interface Reading {
  serverMs: number;
  deviceMs: number;
}

/** What the device knows of the server's time. */
export interface Clock {
  load(): Promise<void>;
  /** Learns from an answer to a request that left at `askedMs`. */
  hear(reading: Reading, askedMs: number): Promise<void>;
  /** Undefined until the server has answered, and again after an hour or a jump of the device's clock. */
  read(deviceMs: number): Reading | undefined;
  /** The server's time as far as it is known, when the device's is known to be wrong. */
  correction(deviceMs: number): number | undefined;
}

export function createClock(storage: Storage, key: string): Clock {
  let last: Reading | undefined;
  /** Kept across starts: it can never be earlier than this, so a clock that was reset shows even offline. */
  let storedMs = 0;

  function read(deviceMs: number): Reading | undefined {
    if (!last || Math.abs(deviceMs - last.deviceMs) > millisecondsInHour) return undefined;
    return { serverMs: last.serverMs + deviceMs - last.deviceMs, deviceMs };
  }

  return {
    read,
    async load() {
      storedMs = Number(await readStored(storage, key)) || 0;
    },
    async hear(reading, askedMs) {
      // The app was suspended while it waited, so the answer's time is old.
      if (Math.abs(reading.deviceMs - askedMs) > millisecondsInMinute) return;
      last = reading;
      if (Math.abs(reading.serverMs - storedMs) < millisecondsInHour) return;
      storedMs = reading.serverMs;
      await storage.set(key, String(storedMs)).catch(() => undefined);
    },
    correction(deviceMs) {
      const serverMs = read(deviceMs)?.serverMs ?? Math.max(deviceMs, last?.serverMs ?? storedMs);
      return Math.abs(serverMs - deviceMs) > TOLERATED_ERROR_MS ? serverMs : undefined;
    },
  };
}
