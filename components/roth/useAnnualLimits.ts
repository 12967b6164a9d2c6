import { useEffect } from 'react';
import { create } from 'zustand';
import { type AnnualLimit, annualLimitsSchema, PUBLISHED_LIMITS } from '@/core/features/roth/limits';
import { useServerQuery } from '@/src/api/useServerQuery';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { useBudget } from '@/src/store/budget';
import { parseStored } from '@/src/sync/storage';

const STORAGE_KEY = 'annual-limits';

const useLastHeard = create<AnnualLimit[] | null>(() => null);

async function recall(): Promise<void> {
  const [stored] = await deviceStorage.entries(STORAGE_KEY);
  const limits = annualLimitsSchema.safeParse(parseStored(stored?.[1])).data?.limits ?? null;
  useLastHeard.setState((heard) => heard ?? limits, true);
}

/** The server's limits. Offline, the last ones heard, or else those that the app shipped with. */
export function useAnnualLimits(): AnnualLimit[] {
  const { data, refetch } = useServerQuery<{ limits: AnnualLimit[] }>('/api/roth/limits');

  useEffect(
    () =>
      useBudget.subscribe(({ syncProblem }, before) => {
        const isBackOnline = before.syncProblem !== null && syncProblem === null;
        if (isBackOnline) void refetch();
      }),
    [refetch],
  );

  // Storage that fails loses only the offline copy.
  useEffect(() => {
    if (!data) return void recall().catch(() => {});
    useLastHeard.setState(data.limits, true);
    deviceStorage.set(STORAGE_KEY, JSON.stringify(data)).catch(() => {});
  }, [data]);

  return useLastHeard() ?? PUBLISHED_LIMITS;
}
