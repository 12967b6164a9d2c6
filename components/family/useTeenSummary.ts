import { useState } from 'react';
import type { TeenSummary } from '@/core/features/family/api';
import { Offline } from '@/src/api/client';
import { useServerQuery } from '@/src/api/useServerQuery';

interface LiveSummary {
  /** The link's address on the server. */
  path: string;
  summary: TeenSummary | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Stays current while it is on screen. The figures go as soon as the server refuses them. */
export function useTeenSummary(linkId: string): LiveSummary {
  const path = `/api/family/links/${encodeURIComponent(linkId)}`;
  const { data, error, refetch } = useServerQuery<TeenSummary>(`${path}/summary`, { live: true });
  // A lost connection keeps the screen, and with it a half-written note.
  const [hasEnded, setHasEnded] = useState(false);
  const isRefused = error ? hasEnded || !(error instanceof Offline) : false;
  if (isRefused !== hasEnded) setHasEnded(isRefused);
  return { path, summary: isRefused ? undefined : data, error, refetch };
}
