// jest-expo's stand-in returns zeros, which would give every row the same id.
const { createHash, randomFillSync, randomUUID } = require('node:crypto');

const getRandomBytes = (count) => randomFillSync(new Uint8Array(count));

module.exports = {
  ...jest.requireActual('expo-crypto'),
  getRandomBytes,
  getRandomBytesAsync: async (count) => getRandomBytes(count),
  getRandomValues: (array) => randomFillSync(array),
  randomUUID: () => randomUUID(),
  digestStringAsync: async (algorithm, text, options) =>
    createHash(algorithm.replace('-', ''))
      .update(text)
      .digest(options?.encoding ?? 'hex'),
};
