import { useEffect } from 'react';
import { router } from '@/src/navigation/router';
import type { PlainRoute } from '@/src/navigation/routes';

export function Redirect({ to }: { to: PlainRoute }): null {
  useEffect(() => {
    // A navigator that is drawn together with this is ready only after this effect.
    const timer = setTimeout(() => router.replace(to));
    return () => clearTimeout(timer);
  }, [to]);
  return null;
}
