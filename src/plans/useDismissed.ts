import { useEffect, useState } from 'react';
import { deviceStorage } from '@/src/platform/deviceStorage';

const KEY = 'plans/dismissed-alert';

/** The last plan banner that was put away on this device, or undefined until that has been read. */
export function useDismissed(): [dismissed: string | undefined, dismiss: (alert: string) => void] {
  const [dismissed, setDismissed] = useState<string>();
  useEffect(() => {
    void deviceStorage.entries(KEY).then(([stored]) => setDismissed(stored?.[1] ?? ''));
  }, []);
  return [
    dismissed,
    (alert) => {
      setDismissed(alert);
      void deviceStorage.set(KEY, alert);
    },
  ];
}
