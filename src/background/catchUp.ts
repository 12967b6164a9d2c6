import { syncNow } from '@/src/store/budget';
import { restoreSession } from '@/src/store/session';
import { storedSession } from '@/src/store/storedSession';
import { refreshToday } from '@/src/store/today';
import { loadDeviceState, refreshOutside } from './refreshOutside';

/** The background task's work, with or without a screen. Answers whether the server was reached. */
export async function catchUp(): Promise<boolean> {
  // A Keychain that cannot be read yet must not look like a sign-out.
  if (!(await storedSession())) return true;
  refreshToday();
  await restoreSession();
  const didSync = await syncNow();
  // Offline too: a new day makes the timeline longer, and the reminders reach further.
  await loadDeviceState();
  await refreshOutside();
  return didSync;
}
