import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { TeenSummary } from '@/core/family/api';
import { useOnline } from '@/src/api/useOnline';

/** The teen whose link the route names. */
export function useTeenSummary(): { linkId: string; query: UseQueryResult<TeenSummary> } {
  const linkId = encodeURIComponent(useLocalSearchParams<{ id: string }>().id);
  return { linkId, query: useOnline<TeenSummary>(`/api/family/links/${linkId}/summary`) };
}
