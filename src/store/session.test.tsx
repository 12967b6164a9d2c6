import { waitFor } from '@testing-library/react-native';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { http } from '@/src/api/http';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { secrets } from '@/src/platform/secrets';
import { removeAll } from '@/src/sync/storage';
import { Failure, standInServer } from '@/src/testing/standInServer';
import { run, syncNow, useBudget } from './budget';
import { leave, restoreSession, signInWith, signOut, useSession } from './session';

let server, syncs;

/** Each account gets a token of its own here: its name. */
beforeEach(async () => {
  await leave();
  await removeAll(deviceStorage, '');
  server = standInServer();
  syncs = [];
  server.routes['POST /auth/verify'] = ({ name }) => ({
    ...server.signIn(`${name}@example.com`),
    token: name,
  });
  http.defaults.adapter = (config) => {
    if (config.url === '/sync') {
      const names = JSON.parse(config.data).commands.map(({ args }) => args.displayName);
      syncs.push([config.headers.Authorization, ...names].join(' sends '));
    }
    return server.adapter(config);
  };
});
afterEach(() => jest.restoreAllMocks());

const signIn = (name) => signInWith('/auth/verify', { name });
const setUp = (displayName) =>
  run('profile.setUp', { role: 'solo', displayName, split: PRESET_SPLITS.balanced, payFrequency: 'weekly' });
const names = () =>
  useBudget
    .getState()
    .ledger.all('profiles')
    .map(({ displayName }) => displayName);

test('a second account sees and sends nothing of the first, whose entries wait for it', async () => {
  await signIn('maya');
  server.online = false;
  await setUp('Maya');
  await syncNow();
  await signOut();
  server.online = true;
  await signIn('leo');
  await syncNow();
  expect([names(), useBudget.getState().unsent]).toEqual([[], []]);

  await signOut();
  await signIn('maya');
  await syncNow();
  expect([names(), useBudget.getState().unsent]).toEqual([['Maya'], []]);
  expect(new Set(syncs)).toEqual(new Set(['Bearer maya', 'Bearer maya sends Maya', 'Bearer leo']));
});

test.each([
  ['rows', (real) => real],
  ['a 401', () => new Failure(401, { message: 'Sign in to keep going.' })],
])('%s for the first account, arriving late, leave the second alone', async (_, alter) => {
  await signIn('maya');
  await syncNow();
  const answer = server.routes['POST /sync'];
  let deliver;
  const isHeld = new Promise((held) => {
    server.routes['POST /sync'] = (request) => {
      const real = answer(request);
      server.routes['POST /sync'] = answer;
      return new Promise((resolve) => held((deliver = () => resolve(alter(real)))));
    };
  });
  await setUp('Maya');
  await isHeld;
  const queued = syncNow();

  await signIn('leo');
  expect(await syncNow()).toBe(true);
  deliver();
  expect(await queued).toBe(false);
  expect([names(), useSession.getState().session.token]).toEqual([[], 'leo']);
  expect(syncs).toEqual(['Bearer maya', 'Bearer maya sends Maya', 'Bearer leo']);
});

test('a session that ends while its budget is opening stays ended', async () => {
  await secrets.write('session', JSON.stringify(server.signIn('maya@example.com')));
  let leaving;
  jest.spyOn(deviceStorage, 'entries').mockImplementationOnce(async () => ((leaving = leave('expired')), []));
  await restoreSession();
  await leaving;
  expect(useSession.getState()).toEqual({ loaded: true, isOpening: false, session: null, ending: 'expired' });
  expect(await syncNow()).toBe(false);
});

test('with storage blocked the app opens and signs in, and no save is claimed', async () => {
  useSession.setState({ loaded: false });
  for (const store of [secrets, deviceStorage]) {
    for (const call of Object.keys(store)) jest.spyOn(store, call).mockRejectedValue(new Error('Blocked'));
  }
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ loaded: true, session: null });
  await signIn('maya');
  expect(await syncNow()).toBe(true);
  await expect(setUp('Maya')).rejects.toThrow('Not saved');
  await signOut();
  expect(useSession.getState().session).toBeNull();
});

test('signing out offline ends the token once the server is reached, even after a restart', async () => {
  const ended = () => server.calls.filter((call) => call === 'POST /auth/sign-out').length;
  jest.useFakeTimers();
  await signIn('maya');
  server.online = false;
  await signOut();
  await jest.advanceTimersByTimeAsync(25_000);
  jest.clearAllTimers();
  expect([ended(), await secrets.read('session')]).toEqual([3, null]);

  server.online = true;
  const adapter = jest.spyOn(http.defaults, 'adapter');
  await restoreSession();
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect(adapter.mock.calls.map(([{ headers }]) => headers.Authorization)).toEqual(['Bearer maya']);
  expect(await secrets.read('signed-out')).toBeNull();
});

test('a device that hears its account was deleted keeps nothing of it', async () => {
  await signIn('maya');
  server.routes['POST /sync'] = () => new Failure(503, { message: 'Busy.' });
  await setUp('Maya');
  await syncNow();
  expect(await deviceStorage.entries('user/')).not.toEqual([]);

  server.routes['POST /sync'] = () => new Failure(401, { message: 'Deleted.', reason: 'account_deleted' });
  await syncNow();
  await waitFor(async () => expect(await secrets.read('session')).toBeNull());
  expect([useSession.getState().ending, await deviceStorage.entries('user/')]).toEqual(['deleted', []]);
});

test.each([
  ['token_unknown', 'maya', 'the same', ['Maya']],
  ['token_unknown', 'maya', 'a new', ['Maya']],
  ['token_unknown', 'sam', 'a new', []],
  [undefined, 'maya', 'the same', []],
])('after a 401 for %s, %s signs in to %s account, and is sent %j', async (reason, name, account, sent) => {
  await signIn('maya');
  await setUp('Maya');
  await syncNow();
  const { user } = useSession.getState().session;
  const sync = server.routes['POST /sync'];
  server.routes['POST /sync'] = () => new Failure(401, { message: 'Sign in to keep going.', reason });
  await syncNow();
  await waitFor(async () => expect(await secrets.read('session')).toBeNull());
  expect([useSession.getState().ending, names()]).toEqual(['expired', []]);

  const id = account === 'the same' ? user.id : '7c1d5e0a-3b52-4f0e-9d47-1f6a2c8b9e00';
  server.routes['POST /auth/verify'] = () => ({
    token: name,
    user: { ...user, id, email: `${name}@example.com` },
  });
  // A server that has lost what it ran.
  server.routes['POST /sync'] = (request) => ({ ...sync(request), changes: [] });
  syncs.length = 0;
  await signIn(name);
  await syncNow();
  expect(syncs.flatMap((line) => line.split(' sends ').slice(1))).toEqual(sent);
});

test('a Wi-Fi sign-in page is not a session', async () => {
  server.routes['POST /auth/verify'] = () => '<html>Welcome</html>';
  await expect(signIn('maya')).rejects.toThrow('Offline');
  expect(await secrets.read('session')).toBeNull();
});
