import { create } from 'zustand';
import type { Session } from '@/core/features/auth/schemas';
import { api, authorize, Offline } from '@/src/api/client';
import { secrets } from '@/src/platform/secrets';
import { tabChannel } from '@/src/platform/tabChannel';
import { closeBudget, openBudget } from './budget';
import { asSession, SESSION_KEY, storedSession } from './storedSession';

interface SessionState {
  /** False until the stored session and its budget have been read. */
  loaded: boolean;
  session: Session | null;
  /** The server ended the last session, so Welcome says why it is back. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ loaded: false, session: null, expired: false }));

/** Set at once, while `useSession` waits for the budget to open. */
let active: Session | null = null;

// Every tab follows a sign-in or sign-out, so none goes on writing to an account that was left.
// The news carries the session, as it can outrun the change to another tab's view of storage.
const tabs = tabChannel<{ session: Session; hasEnded: boolean; expired: boolean }>(SESSION_KEY);
tabs.listen(({ session, hasEnded, expired }) => {
  if (!hasEnded) void enter(session);
  else if (session.token === active?.token) void exit(expired);
});

async function enter(session: Session): Promise<void> {
  if (active) useSession.setState({ session: null });
  active = session;
  authorize({ token: session.token, onExpired: () => void leave({ expired: true }) });
  await openBudget(session.user.id, session.token);
  if (active === session) useSession.setState({ loaded: true, session, expired: false });
}

function exit(expired: boolean): Promise<void> {
  active = null;
  authorize(null);
  useSession.setState({ loaded: true, session: null, expired });
  return closeBudget();
}

/** Forgets the session and the cached rows. Unsent entries wait for the same user's next sign-in. */
export async function leave({ expired = false } = {}): Promise<void> {
  const session = active;
  if (session) tabs.tell({ session, hasEnded: true, expired });
  const closing = exit(expired);
  // Another tab may have signed in since, and its session is not this one's to end.
  const stored = await storedSession();
  if (!session || !stored || stored.token === session.token)
    await secrets.erase(SESSION_KEY).catch(() => undefined);
  await closing;
}

/** A second call changes nothing. */
export async function restoreSession(): Promise<void> {
  const session = await storedSession();
  if (!session) await exit(false);
  else if (session.token !== active?.token) await enter(session);
}

/** Signs in through any route that answers with a session. */
export async function signInWith(path: string, body: object): Promise<void> {
  const session = asSession((await api.post(path, body)).data);
  if (!session) throw new Offline();
  // Where it cannot be stored, the session lasts until the app closes.
  await secrets.write(SESSION_KEY, JSON.stringify(session)).catch(() => undefined);
  tabs.tell({ session, hasEnded: false, expired: false });
  await enter(session);
}

export async function signOut(): Promise<void> {
  // Signing out must work offline too, so it does not wait for the server.
  api.post('/auth/sign-out', {}).catch(() => undefined);
  await leave();
}
