import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/List';
import { uncountedRows } from '@/core/features/bank/figures';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export function UncountedLink(): ReactElement | null {
  if (uncountedRows(useLedger(), useToday()).length === 0) return null;
  return (
    <MenuRow
      icon="swap-horizontal-outline"
      title="Not counted"
      caption="Transfers, and deposits that you left out"
      onPress={() => router.navigate('/questions')}
    />
  );
}
