import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { userPrefix } from '@/src/sync/keys';
import { parseStored } from '@/src/sync/storage';
import { useSession } from './session';

export interface DeviceValue<Value> {
  /** Null while no one is signed in, and until it has been read. */
  store: UseBoundStore<StoreApi<Value | null>>;
  /** Reads the signed-in user's, unless it has been read. */
  load(): Promise<Value | null>;
  /** Shows the change at once, and takes it back if it cannot be stored. Answers whether it was. */
  change(change: Partial<Value>): Promise<boolean>;
}

/** What one user has set on this device alone. It goes with their account. A missing field takes its default. */
export function deviceValue<Value extends object>(
  name: string,
  schema: z.ZodType<Value>,
): DeviceValue<Value> {
  const store = create<Value | null>(() => null);
  function currentKey(): string | null {
    const { session } = useSession.getState();
    return session && userPrefix(session.user.id) + name;
  }
  useSession.subscribe((now, before) => {
    if (now.session?.user.id !== before.session?.user.id) store.setState(null, true);
  });

  return {
    store,
    async load() {
      const key = currentKey();
      if (!key || store.getState()) return store.getState();
      const [stored] = await deviceStorage.entries(key);
      const value = schema.safeParse(parseStored(stored?.[1])).data ?? schema.parse({});
      if (key === currentKey() && !store.getState()) store.setState(value, true);
      return store.getState();
    },
    async change(change) {
      const [key, before] = [currentKey(), store.getState()];
      if (!key || !before) return false;
      const after = { ...before, ...change };
      store.setState(after, true);
      try {
        await deviceStorage.set(key, JSON.stringify(after));
        return true;
      } catch {
        if (key === currentKey()) store.setState(before, true);
        return false;
      }
    },
  };
}
