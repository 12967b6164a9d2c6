import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, Offline } from './client';
import { queryClient } from './queryClient';

const LIVE_EVERY_MS = 5_000;

/**
 * Data that lives on the server alone. It is dropped when the last screen that shows it closes.
 * It polls when `live`, and while the server cannot be reached.
 */
export function useServerQuery<Data>(path: string, { live = false } = {}): UseQueryResult<Data> {
  return useQuery(
    {
      queryKey: [path],
      refetchInterval: ({ state }) => (live || state.error instanceof Offline) && LIVE_EVERY_MS,
      queryFn: async () => (await api.get<Data>(path)).data,
    },
    queryClient,
  );
}

export function refreshServerQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}
