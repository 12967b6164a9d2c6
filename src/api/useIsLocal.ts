import { useServerQuery } from './useServerQuery';

/** Whether the server runs in local mode, where it prints sign-in codes and offers sample data. */
export const useIsLocal = (): boolean => useServerQuery<{ mode: string }>('/api/meta').data?.mode === 'local';
