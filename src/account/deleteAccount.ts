import { api } from '@/src/api/client';
import { leave } from '@/src/store/session';

/** The device is cleared only once the server has answered. If the answer is lost, the next call brings the news. */
export async function deleteAccount(): Promise<void> {
  await api.delete('/api/account');
  await leave('deleted');
}
