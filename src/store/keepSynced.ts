import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { syncNow, useBudget } from './budget';

const SHORTEST_WAIT_MS = 15_000;
const LONGEST_WAIT_MS = 5 * 60_000;
/** The wait between polls is this share of the time for which nothing has changed. */
const SHARE_OF_QUIET = 1 / 4;

/** Syncs now, on coming to the front and on reconnecting. In view it polls, less often while nothing changes. */
export function keepSynced(): () => void {
  let [quietMs, waitedMs] = [0, 0];

  function syncInFront(): void {
    waitedMs = 0;
    if (AppState.currentState !== 'background') void syncNow();
  }

  function wake(): void {
    quietMs = 0;
    syncInFront();
  }

  function tick(): void {
    const { ready, unsent } = useBudget.getState();
    quietMs = ready && unsent.length === 0 ? quietMs + SHORTEST_WAIT_MS : 0;
    waitedMs += SHORTEST_WAIT_MS;
    if (waitedMs >= Math.min(LONGEST_WAIT_MS, quietMs * SHARE_OF_QUIET)) syncInFront();
  }

  void syncNow();
  const timer = setInterval(tick, SHORTEST_WAIT_MS);
  const stopWatching = useBudget.subscribe(
    (state, before) => state.ledger !== before.ledger && (quietMs = 0),
  );
  const foreground = AppState.addEventListener('change', wake);
  const network = addNetworkStateListener(({ isConnected }) => isConnected && wake());
  return () => {
    clearInterval(timer);
    stopWatching();
    foreground.remove();
    network.remove();
  };
}
