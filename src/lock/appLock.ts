import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceLock } from '@/src/platform/deviceLock';
import { deviceStorage } from '@/src/platform/deviceStorage';

const KEY = 'appLock';

/** Long enough to copy a code, or to check an amount in the bank's app. */
const GRACE_MS = 60_000;

interface LockState {
  /** False until the setting has been read. */
  loaded: boolean;
  isOn: boolean;
  isLocked: boolean;
  /** The app is in the switcher, or behind another. */
  isAway: boolean;
}

const UNREAD: LockState = { loaded: false, isOn: false, isLocked: false, isAway: false };

export const useAppLock = create<LockState>(() => UNREAD);

async function readSetting(): Promise<void> {
  const stored = deviceLock.isOffered ? await deviceStorage.entries(KEY).catch(() => []) : [];
  useAppLock.setState({ loaded: true, isOn: stored.length > 0, isLocked: stored.length > 0 });
}

/** Locks the app as it starts, and when it comes back after a while. */
export function watchAppLock(): () => void {
  void readSetting();
  let leftAt: number | null = null;
  const changes = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt = Date.now();
    if (state !== 'active') return useAppLock.setState({ isAway: true });
    const awayMs = leftAt === null ? 0 : Date.now() - leftAt;
    leftAt = null;
    const wasLong = awayMs < 0 || awayMs >= GRACE_MS;
    useAppLock.setState(({ isOn, isLocked }) => ({ isAway: false, isLocked: isLocked || (isOn && wasLong) }));
  });
  return () => {
    changes.remove();
    useAppLock.setState(UNREAD);
  };
}

export async function unlock(): Promise<void> {
  // Removing a phone's passcode takes that passcode, so whoever did it is the owner.
  if (!(await deviceLock.isSet()) || (await deviceLock.ask('Unlock your budget')))
    useAppLock.setState({ isLocked: false });
}

export async function setAppLock(isOn: boolean): Promise<void> {
  await (isOn ? deviceStorage.set(KEY, 'on') : deviceStorage.remove([KEY]));
  useAppLock.setState({ isOn, isLocked: false });
}
