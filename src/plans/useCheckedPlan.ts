import { useQuery } from '@tanstack/react-query';
import type { Standing } from '@/core/features/plans/standing';
import { api } from '@/src/api/client';
import { queryClient } from '@/src/api/queryClient';
import { syncNow } from '@/src/store/budget';
import { usePremium } from './usePremium';

/** For screens where someone decides to pay: the server works the plan row out again, with today's names. */
export function useCheckedPlan(): Standing {
  useQuery(
    { queryKey: ['plan-check'], queryFn: () => api.post('/api/plans/refresh', {}).then(syncNow) },
    queryClient,
  );
  return usePremium();
}
