import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

const LIVE_EVERY_MS = 5_000;

/** Data that lives on the server alone. It is dropped when the last screen that shows it closes. `live` polls. */
export function useOnline<Data>(path: string, { live = false } = {}): UseQueryResult<Data> {
  return useQuery(
    {
      queryKey: [path],
      refetchInterval: live && LIVE_EVERY_MS,
      queryFn: async () => (await api.get<Data>(path)).data,
    },
    queryClient,
  );
}

export function refreshOnline(): Promise<void> {
  return queryClient.invalidateQueries();
}
