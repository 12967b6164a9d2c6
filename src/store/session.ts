import { create } from 'zustand';
import { type Session, sessionSchema } from '@/core/auth/schemas';
import { api, authorize } from '@/src/api/client';
import { secrets } from '@/src/platform/secrets';
import { parseStored } from '@/src/sync/storage';
import { closeBudget, openBudget } from './budget';

const SESSION_KEY = 'session';

interface SessionState {
  /** False until the stored session and its budget have been read. */
  loaded: boolean;
  session: Session | null;
  /** The server ended the last session, so Welcome says why it is back. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ loaded: false, session: null, expired: false }));

async function enter(session: Session): Promise<void> {
  authorize({ token: session.token, onExpired: () => void leave({ expired: true }) });
  await openBudget(session.user.id);
  useSession.setState({ loaded: true, session, expired: false });
}

/** Forgets the session and the cached rows. Unsent entries wait for the same user's next sign-in. */
export async function leave({ expired = false } = {}): Promise<void> {
  authorize(null);
  useSession.setState({ session: null, expired });
  await Promise.all([closeBudget(), secrets.erase(SESSION_KEY)]);
}

export async function restoreSession(): Promise<void> {
  const session = sessionSchema.safeParse(parseStored((await secrets.read(SESSION_KEY)) ?? '')).data;
  if (session) await enter(session);
  else useSession.setState({ loaded: true, session: null });
}

/** Signs in through any route that answers with a session. */
export async function signInWith(path: string, body: object): Promise<void> {
  const { data: session } = await api.post<Session>(path, body);
  await secrets.write(SESSION_KEY, JSON.stringify(session));
  await enter(session);
}

export async function signOut(): Promise<void> {
  // Signing out must work offline too, so it does not wait for the server.
  api.post('/auth/sign-out', {}).catch(() => undefined);
  await leave();
}
