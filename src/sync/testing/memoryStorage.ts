import type { Storage } from '../storage';

/** A stand-in for the device's storage. `beforeWrite` may throw, or never return, ahead of each key's change. */
export function memoryStorage(
  stored = new Map<string, string>(),
  beforeWrite: (kind: 'set' | 'remove', key: string) => unknown = () => {},
): Storage {
  return {
    entries: async (prefix) => [...stored].filter(([key]) => key.startsWith(prefix)).sort(),
    async set(key, value) {
      await beforeWrite('set', key);
      stored.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) {
        await beforeWrite('remove', key);
        stored.delete(key);
      }
    },
  };
}
