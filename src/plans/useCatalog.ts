import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/src/api/queryClient';
import { billing } from '@/src/platform/billing';
import type { Catalog } from '@/src/platform/billing.types';

/** The store's plans and prices. `refreshServerQueries` fetches them again. */
export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery({ queryKey: ['plans'], queryFn: billing.getPlans }, queryClient);
}
