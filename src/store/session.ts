import { create } from 'zustand';
import type { Session } from '@/core/features/auth/schemas';
import { noteLostSession, takeOverLostAccount } from '@/src/account/lostSession';
import { queueSignOut, sendSignOuts } from '@/src/account/pendingSignOuts';
import { api, authorize, type Ending, Offline } from '@/src/api/client';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { exportFile } from '@/src/platform/exportFile';
import { secrets } from '@/src/platform/secrets';
import { tabChannel } from '@/src/platform/tabChannel';
import { userPrefix } from '@/src/sync/keys';
import { removeAll } from '@/src/sync/storage';
import { closeBudget, openBudget } from './budget';
import { asSession, SESSION_KEY, storedSession } from './storedSession';

interface SessionState {
  /** False until the stored session and its budget have been read. */
  loaded: boolean;
  /** A session was found at the start, and its budget is being read. */
  isOpening: boolean;
  session: Session | null;
  /** The server ended the last session, so Welcome says why it is back. */
  ending: Exclude<Ending, 'unknown'> | null;
}

export const useSession = create<SessionState>(() => ({
  loaded: false,
  isOpening: false,
  session: null,
  ending: null,
}));

export const useIsLoaded = (): boolean => useSession(({ loaded }) => loaded);

/** Set at once, while `useSession` waits for the budget to open. */
let active: Session | null = null;

// Every tab follows a sign-in or sign-out, so none goes on writing to an account that was left.
// The news carries the session, as it can outrun the change to another tab's view of storage.
const tabs = tabChannel<{ session: Session; hasEnded: boolean; ending: Ending | null }>(SESSION_KEY);
tabs.listen(({ session, hasEnded, ending }) => {
  if (!hasEnded) void enter(session);
  else if (session.token === active?.token) void exit(ending);
});

async function enter(session: Session): Promise<void> {
  if (active) useSession.setState({ session: null });
  active = session;
  authorize({ token: session.token, onEnded: (ending) => void leave(ending) });
  useSession.setState(({ loaded }) => ({ isOpening: !loaded }));
  await openBudget(session.user.id, session.token);
  if (active === session) useSession.setState({ loaded: true, isOpening: false, session, ending: null });
}

function exit(ending: Ending | null): Promise<void> {
  const isLost = ending === 'unknown';
  active = null;
  authorize(null);
  useSession.setState({ loaded: true, isOpening: false, session: null, ending: isLost ? 'expired' : ending });
  return closeBudget({ keepsSentLog: isLost });
}

async function eraseAllOf({ user }: Session): Promise<void> {
  await removeAll(deviceStorage, userPrefix(user.id));
  exportFile.remove();
}

/**
 * Forgets the session and the cached rows. Unsent entries wait for the same user's next sign-in, unless there
 * can be none.
 */
export async function leave(ending: Ending | null = null): Promise<void> {
  const session = active;
  if (session) tabs.tell({ session, hasEnded: true, ending });
  const closing = exit(ending);
  // Before the session goes, so that an app that is closed half-way hears the news again and finishes.
  if (session && (ending === 'deleted' || session.user.isSample))
    await closing.then(() => eraseAllOf(session)).catch(() => undefined);
  if (session && ending === 'unknown' && !session.user.isSample)
    await noteLostSession(session).catch(() => undefined);
  // Another tab may have signed in since, and its session is not this one's to end.
  const stored = await storedSession();
  if (!session || !stored || stored.token === session.token)
    await secrets.erase(SESSION_KEY).catch(() => undefined);
  await closing;
}

/** A second call changes nothing. */
export async function restoreSession(): Promise<void> {
  void sendSignOuts();
  const session = await storedSession();
  if (!session) await exit(null);
  else if (session.token !== active?.token) await enter(session);
}

/** Signs in through any route that answers with a session. */
export async function signInWith(path: string, body: object): Promise<void> {
  const session = asSession((await api.post(path, body)).data);
  if (!session) throw new Offline();
  await takeOverLostAccount(session).catch(() => undefined);
  // Where it cannot be stored, the session lasts until the app closes.
  await secrets.write(SESSION_KEY, JSON.stringify(session)).catch(() => undefined);
  tabs.tell({ session, hasEnded: false, ending: null });
  await enter(session);
}

export async function signOut(): Promise<void> {
  if (active) await queueSignOut(active.token);
  await leave();
}

/** Follows a change of address, made here or on another device. */
export async function noteEmail(userId: string, email: string | null): Promise<void> {
  if (active?.user.id !== userId || active.user.email === email) return;
  active = { ...active, user: { ...active.user, email } };
  useSession.setState({ session: active });
  await secrets.write(SESSION_KEY, JSON.stringify(active)).catch(() => undefined);
}
