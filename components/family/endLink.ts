import { orToast } from '@/components/forms/act';
import { api } from '@/src/api/client';
import { refreshServerQueries } from '@/src/api/useServerQuery';
import { syncNow } from '@/src/store/budget';

/** A link changes both the online lists and the synced plan. */
export async function refreshFamily(): Promise<void> {
  await Promise.all([refreshServerQueries(), syncNow()]);
}

/** Answers whether the link or invite was ended. */
export const endLink = (linkId: string): Promise<boolean> =>
  orToast(api.delete(`/api/family/links/${linkId}`));
