import { useEffect, useState } from 'react';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { useSession } from '@/src/store/session';
import { userPrefix } from '@/src/sync/keys';

/** The last plan banner that was put away on this device, or undefined until that has been read. */
export function useDismissed(): [dismissed: string | undefined, dismiss: (alert: string) => void] {
  const key = useSession(({ session }) => `${userPrefix(session?.user.id ?? '')}dismissed-alert`);
  const [dismissed, setDismissed] = useState<string>();
  useEffect(() => {
    void deviceStorage.entries(key).then(([stored]) => setDismissed(stored?.[1] ?? ''));
  }, [key]);
  return [
    dismissed,
    (alert) => {
      setDismissed(alert);
      void deviceStorage.set(key, alert);
    },
  ];
}
