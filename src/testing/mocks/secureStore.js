const items = new Map();

// The real store refuses other keys, so a test should too.
function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

const getItem = (key) => items.get(checked(key)) ?? null;
const setItem = (key, value) => void items.set(checked(key), value);

module.exports = {
  getItem,
  setItem,
  getItemAsync: jest.fn(async (key) => getItem(key)),
  setItemAsync: jest.fn(async (key, value) => setItem(key, value)),
  deleteItemAsync: jest.fn(async (key) => void items.delete(checked(key))),
  isAvailableAsync: async () => true,
  /** For tests only: empties the store, as on a new phone. */
  clearSecureStore: () => items.clear(),
};
