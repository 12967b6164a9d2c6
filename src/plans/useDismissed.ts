import { useEffect } from 'react';
import { create } from 'zustand';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { useSession } from '@/src/store/session';
import { userPrefix } from '@/src/sync/keys';

const useByKey = create<Record<string, string>>(() => ({}));

/** The last plan banner that was put away on this device, or undefined until that has been read. */
export function useDismissed(): [dismissed: string | undefined, dismiss: (alert: string) => void] {
  const key = useSession(({ session }) => `${userPrefix(session?.user.id ?? '')}dismissed-alert`);
  const dismissed = useByKey((byKey) => byKey[key]);
  useEffect(() => {
    void deviceStorage.entries(key).then(([stored]) => useByKey.setState({ [key]: stored?.[1] ?? '' }));
  }, [key]);
  return [
    dismissed,
    (alert) => {
      useByKey.setState({ [key]: alert });
      void deviceStorage.set(key, alert);
    },
  ];
}
