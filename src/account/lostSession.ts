import type { Session } from '@/core/features/auth/schemas';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { outboxPrefix, sentPrefix, userPrefix } from '@/src/sync/keys';

const lostAddressKey = (userId: string): string => `${userPrefix(userId)}lost-address`;

/** For a session that the server no longer knows. A restored backup may lack its whole account. */
export async function noteLostSession({ user }: Session): Promise<void> {
  if (user.email) await deviceStorage.set(lostAddressKey(user.id), user.email);
}

/** When that address signs in again and gets a new account, what the device kept of the old one goes to it. */
export async function takeOverLostAccount({ user }: Session): Promise<void> {
  const stored = await deviceStorage.entries('user/');
  const [note] = stored.find(([key, email]) => key.endsWith('/lost-address') && email === user.email) ?? [];
  if (!note) return;
  const lostId = note.split('/')[1]!;
  const isKept = (key: string): boolean =>
    [sentPrefix, outboxPrefix].some((prefix) => key.startsWith(prefix(lostId)));
  const moved = lostId === user.id ? [] : stored.filter(([key]) => isKept(key));
  for (const [key, value] of moved) await deviceStorage.set(key.replace(lostId, user.id), value);
  await deviceStorage.remove([...moved.map(([key]) => key), note]);
}
