import { z } from 'zod';
import { create } from 'zustand';
import type { Id } from '@/core/basics/ids';
import { DEFAULT_PRIVACY, type WidgetPrivacy } from '@/core/whole/widgets/snapshot';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { userPrefix } from '@/src/sync/keys';
import { parseStored } from '@/src/sync/storage';

export interface WidgetSettings extends WidgetPrivacy {
  /** Home has made its one offer. */
  offered: boolean;
}

const settingsSchema = z
  .object({ amountsOnLockScreen: z.boolean(), hideEverywhere: z.boolean(), offered: z.boolean() })
  .catch({ ...DEFAULT_PRIVACY, offered: false });

/** They belong to this device: who can see one phone says nothing about another. Null until they are read. */
export const useWidgetSettings = create<WidgetSettings | null>(() => null);

let storageKey: string | null = null;

export async function loadWidgetSettings(userId: Id | undefined): Promise<void> {
  const key = (storageKey = userId ? `${userPrefix(userId)}widgets` : null);
  useWidgetSettings.setState(null, true);
  if (!key) return;
  const [stored] = await deviceStorage.entries(key);
  if (key === storageKey) useWidgetSettings.setState(settingsSchema.parse(parseStored(stored?.[1])), true);
}

/** Shows the change at once, and takes it back if it cannot be stored. Answers whether it was. */
export async function changeWidgetSettings(change: Partial<WidgetSettings>): Promise<boolean> {
  const [key, before] = [storageKey, useWidgetSettings.getState()];
  if (!key || !before) return false;
  const after = { ...before, ...change };
  useWidgetSettings.setState(after, true);
  try {
    await deviceStorage.set(key, JSON.stringify(after));
    return true;
  } catch {
    if (key === storageKey) useWidgetSettings.setState(before, true);
    return false;
  }
}
