import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { readAppleGrants } from './appleGrants';
import { startIdentityProvider } from './testing/identityProvider';

let server, standIn;
beforeAll(async () => {
  standIn = await startIdentityProvider(() => server.clock.now());
  server = await startTestServer({ env: standIn.env });
});
afterAll(async () => {
  standIn.close();
  await server.close();
});

async function signIn(authorizationCode) {
  const body = { ...(await standIn.signInBody('apple')), authorizationCode };
  return server.withToken((await server.anonymous.post('/auth/store', body)).json().token);
}

test('deleting an account revokes its Apple grant, and no one else’s', async () => {
  const [kai] = [await signIn('kai'), await signIn('maya')];
  expect([...standIn.appleGrants]).toEqual(['refresh-kai', 'refresh-maya']);
  expect((await kai.delete('/api/account')).statusCode).toBe(200);
  expect([...standIn.appleGrants]).toEqual(['refresh-maya']);
});

test('Apple being down holds up neither a sign-in nor a deletion', async () => {
  const before = await signIn('before');
  standIn.isDown = true;
  const during = await signIn('during');
  for (const user of [before, during]) expect((await user.delete('/api/account')).statusCode).toBe(200);
  standIn.isDown = false;
});

test('a key is read with its line breaks escaped, and a wrong setting is named', () => {
  const read = (env) => readAppleGrants({ ...server.services, config: { env: { ...standIn.env, ...env } } });
  expect(read({ APPLE_PRIVATE_KEY: standIn.env.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n') })).not.toBeNull();
  expect(() => read({ APPLE_PRIVATE_KEY: 'AuthKey.p8' })).toThrow('APPLE_PRIVATE_KEY: expected the text');
  expect(() => read({ APPLE_TEAM_ID: '' })).toThrow('APPLE_TEAM_ID: needed');
});
