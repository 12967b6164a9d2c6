import { createStore, delMany, promisifyRequest } from 'idb-keyval';
import type { Storage } from '@/src/sync/storage';

// AsyncStorage is a 5 MB localStorage in a browser, which a few years of history outgrow.
const store = createStore('teen-budget-planner', 'entries');

const read: Storage['entries'] = async (prefix) =>
  store('readonly', async (table) => {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const [keys, values] = await Promise.all([
      promisifyRequest(table.getAllKeys(range)),
      promisifyRequest<string[]>(table.getAll(range)),
    ]);
    return keys.map((key, index): [string, string] => [String(key), values[index]!]);
  });

// A browser that is set to block storage throws at once, hence `async`. It holds nothing, and fails every write.
export const deviceStorage: Storage = {
  entries: (prefix) =>
    read(prefix).catch((error: Error) => (error.name === 'SecurityError' ? [] : Promise.reject(error))),
  set: async (key, value) =>
    store('readwrite', (table) => {
      table.put(value, key);
      // Left to itself, the browser waits for the write's answer before it starts to commit.
      table.transaction.commit();
      return promisifyRequest(table.transaction);
    }),
  remove: async (keys) => delMany(keys, store),
};
