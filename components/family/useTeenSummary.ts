import type { UseQueryResult } from '@tanstack/react-query';
import type { TeenSummary } from '@/core/features/family/api';
import { useServerQuery } from '@/src/api/useServerQuery';

export const useSummaryOf = (linkId: string): UseQueryResult<TeenSummary> =>
  useServerQuery<TeenSummary>(`/api/family/links/${linkId}/summary`);

/** The teen whose link the route names. */
export function useTeenSummary(id: string): { linkId: string; query: UseQueryResult<TeenSummary> } {
  const linkId = encodeURIComponent(id);
  return { linkId, query: useSummaryOf(linkId) };
}
