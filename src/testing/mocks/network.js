const { useSyncExternalStore } = require('react');

const stateFor = (online) => ({
  type: online ? 'WIFI' : 'NONE',
  isConnected: online,
  isInternetReachable: online,
});

const listeners = new Set();
let state = stateFor(true);

function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const subscribe = (listener) => addNetworkStateListener(listener).remove;

module.exports = {
  ...jest.requireActual('expo-network/build/Network.types'),
  addNetworkStateListener,
  getNetworkStateAsync: async () => state,
  useNetworkState: () => useSyncExternalStore(subscribe, () => state),
  /** For tests only: connects or disconnects the phone. */
  setOnline(online) {
    state = stateFor(online);
    listeners.forEach((listener) => listener(state));
  },
};
