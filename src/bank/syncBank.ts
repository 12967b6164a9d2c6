import { z } from 'zod';
import { api } from '@/src/api/client';
import { deviceTimeZone } from '@/src/platform/localTime';
import { syncNow } from '@/src/store/budget';
import { deviceValue } from '@/src/store/deviceValue';

interface SyncOutcome {
  ok: boolean;
  accounts: number;
}

const REST_MS = 60_000;
let lastTriedAt = -Infinity;

/** Set from opening the bank's page until the server has been asked what was shared. */
export const linking = deviceValue('bankLinking', z.object({ isOpen: z.boolean().default(false) }));

export async function setLinking(isOpen: boolean): Promise<void> {
  if ((await linking.load())?.isOpen !== isOpen) await linking.change({ isOpen });
}

/** Has the server read the bank, then fetches what it imported. Throws `Refused`. */
export async function syncBank(): Promise<SyncOutcome> {
  lastTriedAt = Date.now();
  // Unsent entries go first, so that the bank's rows can join them.
  await syncNow();
  const { data } = await api.post<SyncOutcome>('/api/bank/sync', { timeZone: deviceTimeZone() });
  await syncNow();
  return data;
}

/** Picks up what was shared at the bank's page. If that fails, it is tried again when the network is back. */
export async function finishLinking(): Promise<SyncOutcome> {
  await setLinking(true);
  const outcome = await syncBank();
  if (outcome.ok) await setLinking(false);
  return outcome;
}

/** For opening the app. A failure needs no message here: the figures show their age. */
export async function syncBankQuietly(): Promise<void> {
  if (Math.abs(Date.now() - lastTriedAt) >= REST_MS) await syncBank().catch(() => undefined);
}
