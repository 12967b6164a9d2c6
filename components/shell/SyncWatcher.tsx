import { useEffect } from 'react';
import { keepSynced } from '@/src/store/keepSynced';
import { useSession } from '@/src/store/session';

/** Syncs whoever is signed in. Home is drawn from the device's own rows, so it does not wait for this. */
export default function SyncWatcher(): null {
  const userId = useSession(({ session }) => session?.user.id);
  useEffect(() => (userId ? keepSynced() : undefined), [userId]);
  return null;
}
