import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/src/api/queryClient';
import { billing } from '@/src/platform/billing';
import type { Catalog } from '@/src/platform/billing.types';

/** The store's plans and prices. `refreshServerQueries` fetches them again. */
export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery({ queryKey: ['plans'], queryFn: billing.getPlans }, queryClient);
}

/**
 * Whether a screen may speak of buying a plan. Not before the answer is in, and never with no bank or no store.
 * Offline it may, and the Paywall then says that it is offline.
 */
export function useMaySell(): boolean {
  const { data, error } = useCatalog();
  return data ? data.offers.length > 0 : error !== null;
}
