import type { Answers } from '@/core/features/statements/read/reading';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { parseStored } from '@/src/sync/storage';

/** A layout is a file's headings, and holds nothing of its rows. */
const PREFIX = 'statement layout/';

/** Losing these costs only being asked again. */
export async function knownLayouts(): Promise<Record<string, Answers>> {
  const entries = await deviceStorage.entries(PREFIX).catch(() => []);
  return Object.fromEntries(
    entries.map(([key, text]) => [key.slice(PREFIX.length), parseStored(text) as Answers]),
  );
}

/** A swap is not kept, since some banks write their cards and accounts in one layout with opposite signs. */
export const keepLayout = (key: string, { columns, dateOrder }: Answers): Promise<void> =>
  deviceStorage.set(PREFIX + key, JSON.stringify({ columns, dateOrder })).catch(() => undefined);
