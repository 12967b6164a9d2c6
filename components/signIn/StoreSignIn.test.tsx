import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { navigationRef } from '@/src/navigation/router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { queryClient } from '@/src/api/queryClient';
import { useSession } from '@/src/store/session';
import { press, renderApp, screen, waitFor } from '@/src/testing/renderApp';
import { Failure } from '@/src/testing/standInServer';

// The providers' sheets and Google's token endpoint are stand-ins. The request is built by the real library.
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  signInAsync: jest.fn(async () => ({ identityToken: 'apple-token', authorizationCode: 'apple-code' })),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      scheme: 'teenbudget',
      ios: { bundleIdentifier: 'app.ios' },
      android: { package: 'app.android' },
    },
  },
}));

const GOOGLE = 'Continue with Google';
const endpoints = { authorizationEndpoint: 'http://127.0.0.1/auth', tokenEndpoint: 'http://127.0.0.1/token' };
const hash = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const googleQuery = () => Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
const expectSignedIn = () =>
  waitFor(() => expect(useSession.getState().session?.user.email).toBe('kai@gmail.com'));

function googleAnswers(params) {
  openAuthSessionAsync.mockImplementation(async (_url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?${new URLSearchParams({ state: googleQuery().state, ...params })}`,
  }));
}

async function openWelcome({ apple = true, clientIds = { ios: 'ios-id', android: 'android-id' } } = {}) {
  queryClient.clear();
  const store = jest.fn();
  await renderApp({
    budget: null,
    prepare(server) {
      server.routes['GET /auth/providers'] = () => ({ apple, google: { clientIds, ...endpoints } });
      server.routes['POST /auth/store'] = store.mockImplementation(() => server.signIn('kai@gmail.com'));
    },
  });
  await waitFor(() => expect(queryClient.getQueryData(['/auth/providers'])).toBeDefined());
  return store;
}

test('a button shows only where the platform has it and the server is set up for it', async () => {
  await openWelcome();
  await screen.findByLabelText(GOOGLE);
  expect(screen.queryByTestId('apple-sign-in') !== null).toBe(Platform.OS === 'ios');

  screen.unmount();
  await openWelcome({ apple: false, clientIds: { web: 'web-id' } });
  await screen.findByTestId('email');
  expect(screen.queryByLabelText(GOOGLE)).toBeNull();
  expect(screen.queryByTestId('apple-sign-in')).toBeNull();
});

test('Google gets the hashed nonce and a code challenge, and the server gets the token and the nonce', async () => {
  const store = await openWelcome();
  googleAnswers({ code: 'one-time-code' });
  await press(GOOGLE);
  await expectSignedIn();

  const [sent] = store.mock.lastCall;
  const [exchange] = exchangeCodeAsync.mock.lastCall;
  expect(sent).toMatchObject({ provider: 'google', identityToken: 'google-token' });
  expect(exchange.code).toBe('one-time-code');
  expect(googleQuery()).toMatchObject({
    client_id: `${Platform.OS}-id`,
    redirect_uri: `app.${Platform.OS}:/oauthredirect`,
    response_type: 'code',
    nonce: hash(sent.nonce, 'hex'),
    code_challenge: hash(exchange.extraParams.code_verifier, 'base64url'),
  });
});

test('backing out says nothing, and a failure says what to do', async () => {
  const store = await openWelcome();
  const tryGoogle = async () => {
    await press(GOOGLE);
    await waitFor(() => expect(screen.queryByLabelText('Signing in')).toBeNull());
  };
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await tryGoogle();
  googleAnswers({ error: 'access_denied' });
  await tryGoogle();
  expect(screen.queryByText(/didn’t work/)).toBeNull();

  googleAnswers({ code: 'one-time-code', state: 'someone-elses' });
  await tryGoogle();
  await screen.findByText('Signing in with Google didn’t work. Try again, or use your email.');
  expect(store).not.toHaveBeenCalled();

  googleAnswers({ code: 'one-time-code' });
  store.mockReturnValueOnce(new Failure(409, { message: 'Sign in with a code.' }));
  await tryGoogle();
  await screen.findByText('Sign in with a code.');
});

test('Google’s return link ends on Home, with nothing behind it', async () => {
  await renderApp({ url: '/oauthredirect' });
  await screen.findByTestId('log-paycheck');
  expect(navigationRef.canGoBack()).toBe(false);
});

if (Platform.OS === 'ios') {
  test('Apple’s sheet can be closed, and then used with a new nonce', async () => {
    const store = await openWelcome();
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    await press('apple-sign-in');
    expect(screen.queryByText(/didn’t work/)).toBeNull();
    await press('apple-sign-in');
    await expectSignedIn();

    const [[sent]] = store.mock.calls;
    const [closed, used] = signInAsync.mock.calls.map(([{ nonce }]) => nonce);
    expect(sent).toMatchObject({
      provider: 'apple',
      identityToken: 'apple-token',
      authorizationCode: 'apple-code',
    });
    expect(used).toBe(hash(sent.nonce, 'hex'));
    expect(closed).not.toBe(used);
  });
}
