import type { Id } from '@/core/basics/ids';
import { api } from '@/src/api/client';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { exportFile } from '@/src/platform/exportFile';
import { leave } from '@/src/store/session';
import { userPrefix } from '@/src/sync/keys';
import { removeAll } from '@/src/sync/storage';

/** The device is cleared only once the server has answered, so a `Refused` leaves it as it was. */
export async function deleteAccount(userId: Id): Promise<void> {
  await api.delete('/api/account');
  // Leaving stops everything that writes for this user, and clears the widgets and reminders.
  await leave();
  await removeAll(deviceStorage, userPrefix(userId));
  exportFile.remove();
}
