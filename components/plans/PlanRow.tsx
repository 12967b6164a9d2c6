import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/List';
import { router } from '@/src/navigation/router';
import { usePremium } from '@/src/plans/usePremium';
import { summaryOf } from '@/src/plans/words';
import { useToday } from '@/src/store/today';

export function PlanRow(): ReactElement {
  const { name, caption } = summaryOf(usePremium(), useToday());
  return (
    <MenuRow
      icon="diamond-outline"
      title={`Your plan: ${name}`}
      caption={caption}
      onPress={() => router.navigate('/plan')}
    />
  );
}
