const { Linking } = require('react-native');

let lastLink = null;
const listeners = new Set();

Linking.addEventListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

module.exports = {
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => lastLink,
  clearInitialURL: () => (lastLink = null),
  /** The system hands the app a link. */
  receiveLink(url) {
    lastLink = url;
    listeners.forEach((listener) => listener({ url }));
  },
};
