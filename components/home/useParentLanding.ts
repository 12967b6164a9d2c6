import { router, useFocusEffect } from 'expo-router';
import { useRef } from 'react';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { useLedger } from '@/src/store/budget';
import { useProfile } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** A parent who keeps no budget opens on Family. Back still leads Home. */
export function useParentLanding(): void {
  const isParent = useProfile()?.role === 'parent';
  const { hasEntries } = safeToSpend(useLedger(), useToday());
  const landed = useRef(false);
  useFocusEffect(() => {
    if (!landed.current && isParent && !hasEntries) router.push('/family');
    landed.current = true;
  });
}
