import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useProfile } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** A parent who keeps no budget opens on Family. Back still leads Home. */
export function useParentLanding(): void {
  const isParent = useProfile()?.role === 'parent';
  const { hasEntries } = safeToSpend(useLedger(), useToday());
  const landed = useRef(false);
  useFocusEffect(
    useCallback(() => {
      // On a cold start the navigator is ready only after this effect.
      if (!landed.current && isParent && !hasEntries) setTimeout(() => router.navigate('/family'));
      landed.current = true;
    }, [isParent, hasEntries]),
  );
}
