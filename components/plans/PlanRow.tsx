import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/List';
import { router } from '@/src/navigation/router';
import { useMaySell } from '@/src/plans/useCatalog';
import { usePremium } from '@/src/plans/usePremium';
import { summaryOf } from '@/src/plans/words';
import { useToday } from '@/src/store/today';

/** For a parent. */
export function PlanRow(): ReactElement | null {
  const { name, badge, caption } = summaryOf(usePremium(), useToday());
  const maySell = useMaySell();
  if (!badge && !maySell) return null;
  return (
    <MenuRow
      icon="diamond-outline"
      title={`Your plan: ${name}`}
      caption={badge ? caption : 'Family adds bank linking for you and every linked teen.'}
      onPress={() => router.navigate('/plan')}
    />
  );
}
