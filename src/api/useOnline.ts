import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

/** Data that lives on the server alone. It is dropped when the last screen that shows it closes. */
export function useOnline<Data>(path: string): UseQueryResult<Data> {
  return useQuery({ queryKey: [path], queryFn: async () => (await api.get<Data>(path)).data }, queryClient);
}

export function refreshOnline(): Promise<void> {
  return queryClient.invalidateQueries();
}
