import { randomUUID } from 'node:crypto';
import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { readProviders } from './providers';
import { startIdentityProvider } from './testing/identityProvider';
import { verifyIdentity } from './verifyIdentity';

const MINUTE = 60_000;

let server, standIn;
beforeAll(async () => {
  standIn = await startIdentityProvider(() => server.clock.now());
  server = await startTestServer({ env: standIn.env });
});
afterAll(async () => {
  standIn.close();
  await server.close();
});
// Each test starts with a whole allowance of failures.
beforeEach(() => server.clock.advance(11 * MINUTE));

const post = (body) => server.anonymous.post('/auth/store', body);
const signIn = async (...token) => post(await standIn.signInBody(...token));
const userOf = async (...token) => (await signIn(...token)).json().user;

test('anyone can read which sign-ins are set up, and by default none is', async () => {
  expect((await server.anonymous.get('/auth/providers')).json()).toEqual({
    apple: true,
    google: {
      clientIds: { ios: 'ios-client', web: 'web-client' },
      authorizationEndpoint: standIn.env.GOOGLE_AUTH_URL,
      tokenEndpoint: standIn.env.GOOGLE_TOKEN_URL,
    },
  });

  const { APPLE_KEYS_URL, GOOGLE_KEYS_URL } = standIn.env;
  const { rules, options } = readProviders({ APPLE_KEYS_URL, GOOGLE_KEYS_URL });
  expect(options).toMatchObject({ apple: false, google: { clientIds: { web: undefined } } });
  await expect(
    verifyIdentity(rules.apple, await standIn.signInBody('apple'), server.clock.now()),
  ).rejects.toThrow('isn’t set up');
});

test('a user is the provider and subject, whatever address later tokens carry', async () => {
  const sub = randomUUID();
  const first = (await signIn('apple', { sub, email: 'Kai@iCloud.com', email_verified: 'true' })).json();
  expect(first.user.email).toBe('kai@icloud.com');
  expect((await server.withToken(first.token).post('/sync', { cursor: 0, commands: [] })).statusCode).toBe(
    200,
  );

  expect(await userOf('apple', { sub })).toEqual(first.user);
  expect(await userOf('apple', { sub, email: 'new@icloud.com', email_verified: true })).toEqual(first.user);
  expect((await userOf('google', { sub })).id).not.toBe(first.user.id);
});

test('two first sign-ins at once make one account', async () => {
  const sub = randomUUID();
  const [one, other] = await Promise.all([userOf('google', { sub }), userOf('google', { sub })]);
  expect(one.id).toBe(other.id);
});

test.each([
  ['google', 'gmail.com', { email_verified: true }],
  ['google', 'gmail.com', { email_verified: true, iss: 'accounts.google.com', aud: 'ios-client' }],
  ['google', 'school.example', { email_verified: true, hd: 'school.example' }],
  ['apple', 'icloud.com', { email_verified: 'true' }],
  ['apple', 'privaterelay.appleid.com', { email_verified: true }],
])('%s joins the account of an address at %s with %j', async (provider, domain, claims) => {
  const { userId, email } = await server.signIn(`${randomUUID()}@${domain}`);
  expect((await userOf(provider, { email, ...claims })).id).toBe(userId);
});

test.each([
  ['google', 'gmail.com', false],
  ['apple', 'icloud.com', 'false'],
  ['apple', 'icloud.com', undefined],
])('%s never joins by an unverified address at %s', async (provider, domain, email_verified) => {
  const { userId, email } = await server.signIn(`${randomUUID()}@${domain}`);
  const user = await userOf(provider, { email, email_verified });
  expect(user.email).toBeNull();
  expect(user.id).not.toBe(userId);
});

test.each([
  ['google', 'example.com'],
  ['google', 'notgmail.com'],
  ['apple', 'gmail.com'],
])(
  '%s neither joins nor claims an address at %s, whose mailbox it does not run',
  async (provider, domain) => {
    const taken = await server.signIn(`${randomUUID()}@${domain}`);
    const refused = await signIn(provider, { email: taken.email, email_verified: true });
    expect(refused.statusCode).toBe(409);
    expect(refused.json().message).toMatch(/Sign in with a code/);

    const email = `${randomUUID()}@${domain}`;
    const user = await userOf(provider, { email, email_verified: true });
    expect(user.email).toBeNull();
    expect((await server.signIn(email)).userId).not.toBe(user.id);
  },
);

test('a token is refused unless its signature, issuer, audience, expiry and nonce are all right', async () => {
  const good = await standIn.signInBody('apple');
  const claims = decodeJwt(good.identityToken);
  const apple = (...token) => standIn.signInBody('apple', ...token);
  const bodies = {
    'another key': await apple({}, { key: (await generateKeyPair('RS256')).privateKey }),
    'an unknown key id': await apple({}, { header: { kid: 'other' } }),
    'a shared secret': await apple({}, { key: new Uint8Array(32), header: { alg: 'HS256' } }),
    'no signature': { ...good, identityToken: new UnsecuredJWT(claims).encode() },
    'another issuer': await apple({ iss: 'https://accounts.google.com' }),
    'another app': await apple({ aud: 'web-client' }),
    'another provider': { ...good, provider: 'google' },
    expired: await apple({ exp: claims.iat - 61 }),
    'no expiry': await apple({ exp: undefined }),
    'no subject': await apple({ sub: undefined }),
    'no nonce': await apple({ nonce: undefined }),
    'another nonce': { ...good, nonce: randomUUID() },
    'the nonce read from the token': { ...good, nonce: claims.nonce },
    'not a token': { ...good, identityToken: 'a.b.c' },
  };
  for (const [fault, body] of Object.entries(bodies)) {
    const answer = await post(body);
    expect([answer.statusCode, answer.json().message], fault).toEqual([
      400,
      expect.stringMatching(/didn’t work/),
    ]);
  }
  expect((await post(good)).statusCode).toBe(200);
});

test('a token works once, also in a race, after clean-up and after its account is deleted', async () => {
  const body = await standIn.signInBody('google');
  const answers = await Promise.all([post(body), post(body)]);
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);

  const { token } = answers.find(({ statusCode }) => statusCode === 200).json();
  expect((await server.withToken(token).delete('/api/account')).statusCode).toBe(200);
  server.clock.advance(10.5 * MINUTE);
  await server.runJob('clean-up');
  expect((await post(body)).statusCode).toBe(400);
});

test('a network gets 60 failures in 10 minutes, and successes do not count', async () => {
  const bad = { provider: 'apple', identityToken: 'x', nonce: randomUUID() };
  for (let failures = 0; failures < 59; failures++) await post(bad);
  expect((await signIn('apple')).statusCode).toBe(200);
  expect((await post(bad)).statusCode).toBe(400);
  expect((await signIn('apple')).statusCode).toBe(429);
  server.clock.advance(10 * MINUTE);
  expect((await signIn('apple')).statusCode).toBe(200);
});

test('keys that cannot be fetched are an outage, and the same token works once they can', async () => {
  const { rules } = readProviders(standIn.env);
  const body = await standIn.signInBody('google', { sub: 'kai' });
  const verify = () => verifyIdentity(rules.google, body, server.clock.now());
  standIn.isDown = true;
  await expect(verify()).rejects.toMatchObject({ status: 503 });
  standIn.isDown = false;
  expect((await verify()).subject).toBe('kai');
});
