import { useEffect } from 'react';
import { keepOutsideFresh } from '@/src/background/keepOutsideFresh';
import { wantBackgroundRuns } from '@/src/platform/backgroundTask';
import { useSession } from '@/src/store/session';

/** Keeps up what shows outside the app. It also runs signed out, when there is all of that to clear. */
export default function OutsideWatcher(): null {
  const isSignedIn = useSession(({ session }) => session !== null);
  useEffect(() => keepOutsideFresh(), []);
  useEffect(() => void wantBackgroundRuns(isSignedIn).catch(console.warn), [isSignedIn]);
  return null;
}
