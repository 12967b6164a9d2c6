import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { syncNow } from './budget';

const POLL_EVERY_MS = 15_000;

/** Syncs now, on coming to the front, on reconnecting, and every so often while the app is in view. */
export function keepSynced(): () => void {
  const syncInFront = (): void => {
    if (AppState.currentState !== 'background') void syncNow();
  };
  void syncNow();
  const timer = setInterval(syncInFront, POLL_EVERY_MS);
  const foreground = AppState.addEventListener('change', syncInFront);
  const network = addNetworkStateListener(({ isConnected }) => isConnected && syncInFront());
  return () => {
    clearInterval(timer);
    foreground.remove();
    network.remove();
  };
}
