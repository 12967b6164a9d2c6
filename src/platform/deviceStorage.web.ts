import { createStore, delMany, promisifyRequest, set } from 'idb-keyval';
import type { Storage } from '@/src/sync/storage';

// AsyncStorage is a 5 MB localStorage in a browser, which a few years of history outgrow.
const store = createStore('teen-budget-planner', 'entries');

export const deviceStorage: Storage = {
  entries: (prefix) =>
    store('readonly', async (table) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(table.getAllKeys(range)),
        promisifyRequest<string[]>(table.getAll(range)),
      ]);
      return keys.map((key, index) => [String(key), values[index]!]);
    }),
  set: (key, value) => set(key, value, store),
  remove: (keys) => delMany(keys, store),
};
