import { api } from '@/src/api/client';
import { syncNow } from '@/src/store/budget';

interface SyncOutcome {
  ok: boolean;
  accounts: number;
}

const REST_MS = 60_000;
let lastTriedAt = -Infinity;

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Has the server read the bank, then fetches what it imported. Throws `Refused`. */
export async function syncBank(): Promise<SyncOutcome> {
  lastTriedAt = Date.now();
  // Unsent entries go first, so that the bank's rows can join them.
  await syncNow();
  const { data } = await api.post<SyncOutcome>('/api/bank/sync', { timeZone: deviceTimeZone() });
  await syncNow();
  return data;
}

/** For opening the app. A failure needs no message here: the figures show their age. */
export async function syncBankQuietly(): Promise<void> {
  if (Math.abs(Date.now() - lastTriedAt) >= REST_MS) await syncBank().catch(() => undefined);
}
