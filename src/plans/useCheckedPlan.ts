import { useQuery } from '@tanstack/react-query';
import type { Standing } from '@/core/plans/standing';
import { api } from '@/src/api/client';
import { queryClient } from '@/src/api/queryClient';
import { syncNow } from '@/src/store/budget';
import { usePremium } from './usePremium';

/** For screens where someone decides to pay: a relative may have left or been renamed since the row was written. */
export function useCheckedPlan(): Standing {
  useQuery(
    { queryKey: ['plan-check'], queryFn: () => api.post('/plans/refresh', {}).then(syncNow) },
    queryClient,
  );
  return usePremium();
}
