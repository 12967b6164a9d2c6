import type { Session } from '@/core/features/auth/schemas';
import { secrets } from '@/src/platform/secrets';
import { parseStored } from '@/src/sync/storage';

export const SESSION_KEY = 'session';

/** Not by its schema, which would make Home wait for zod. */
export function asSession(value: unknown): Session | undefined {
  const session = value as Partial<Session> | null | undefined;
  const isWhole = typeof session?.token === 'string' && typeof session.user?.id === 'string';
  return isWhole ? (session as Session) : undefined;
}

/** Storage that is blocked holds no session. */
export async function storedSession(): Promise<Session | undefined> {
  const text = await secrets.read(SESSION_KEY).catch(() => null);
  return asSession(parseStored(text ?? ''));
}
