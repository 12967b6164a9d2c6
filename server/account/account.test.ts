import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startIdentityProvider } from '../storeSignIn/testing/identityProvider';
import { startTestServer } from '../testing';

const STALE_MS = 10 * 60_000;

let server, standIn;
beforeAll(async () => {
  standIn = await startIdentityProvider(() => server.clock.now());
  server = await startTestServer({ env: standIn.env });
});
afterAll(async () => {
  standIn.close();
  await server.close();
});

const newEmail = () => `${randomUUID()}@example.com`;
const accountOf = async (device) => (await device.get('/api/account')).json();
const statusesOf = (...devices) =>
  Promise.all(devices.map(async (device) => (await device.get('/api/account')).statusCode));
async function codeFor(email) {
  await server.anonymous.post('/auth/code', { email });
  return server.sentCodes.at(-1).code;
}
const moveTo = async (device, email) =>
  device.put('/api/account/email', { email, code: await codeFor(email) });
const signInByCode = async (email) =>
  (await server.anonymous.post('/auth/verify', { email, code: await codeFor(email) })).json().user;

describe('devices', () => {
  test('they are listed by name, this one first, and hold no token', async () => {
    const phone = await server.signIn();
    server.clock.advance(1000);
    const laptop = await server.signIn(phone.email);
    const headers = { authorization: `Bearer ${laptop.token}`, 'x-device-name': 'Firefox' };
    await server.app.inject({ url: '/api/account', headers });

    const { devices } = await accountOf(phone);
    expect(devices).toMatchObject([
      { name: null, isThis: true },
      { name: 'Firefox', isThis: false },
    ]);
    expect(Object.keys(devices[0])).toEqual(['id', 'name', 'signedInAt', 'lastUsedAt', 'isThis']);
  });

  test('one or all others can be signed out, by their owner alone', async () => {
    const [phone, stranger] = [await server.signIn(), await server.signIn()];
    const [laptop, tablet] = [await server.signIn(phone.email), await server.signIn(phone.email)];
    const laptopPath = `/api/account/devices/${(await accountOf(laptop)).devices[0].id}`;

    await stranger.delete(laptopPath);
    expect(await statusesOf(laptop)).toEqual([200]);
    await phone.delete(laptopPath);
    expect(await statusesOf(phone, laptop, tablet)).toEqual([200, 401, 200]);
    await phone.delete('/api/account/devices');
    expect(await statusesOf(phone, tablet, stranger)).toEqual([200, 401, 200]);
  });
});

describe('a fresh proof', () => {
  test('a token alone neither deletes nor moves an account, and a code opens both for one device', async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn(phone.email);
    server.clock.advance(STALE_MS);
    expect((await phone.delete('/api/account')).statusCode).toBe(403);
    expect((await moveTo(phone, newEmail())).statusCode).toBe(403);
    expect((await phone.post('/api/account/confirm', { code: await codeFor(newEmail()) })).statusCode).toBe(
      400,
    );
    expect((await accountOf(phone)).isConfirmed).toBe(false);

    await phone.post('/api/account/confirm', { code: await codeFor(phone.email) });
    expect((await laptop.delete('/api/account')).statusCode).toBe(403);
    expect((await phone.delete('/api/account')).statusCode).toBe(200);
  });

  test('a store sign-in proves it, once, and only the account’s own', async () => {
    const sub = randomUUID();
    const { token } = (
      await server.anonymous.post('/auth/store', await standIn.signInBody('apple', { sub }))
    ).json();
    const phone = server.withToken(token);
    const confirm = async (body) => (await phone.post('/api/account/confirm-store', body)).statusCode;
    server.clock.advance(STALE_MS);

    expect(await confirm(await standIn.signInBody('apple'))).toBe(403);
    expect(await accountOf(phone)).toMatchObject({ providers: ['apple'], isConfirmed: false });
    const proof = await standIn.signInBody('apple', { sub });
    expect([await confirm(proof), await confirm(proof)]).toEqual([200, 400]);
    expect((await accountOf(phone)).isConfirmed).toBe(true);
  });
});

describe('changing the address', () => {
  test('the new one opens the account, and the old one is told and no longer does', async () => {
    const [phone, email] = [await server.signIn(), newEmail()];
    const told = vi.spyOn(server.services.mailer, 'sendEmailChanged');
    expect((await phone.put('/api/account/email', { email, code: '123456' })).statusCode).toBe(400);
    expect((await moveTo(phone, email)).statusCode).toBe(200);

    expect(told.mock.calls).toEqual([[phone.email]]);
    expect((await signInByCode(email)).id).toBe(phone.userId);
    expect((await signInByCode(phone.email)).id).not.toBe(phone.userId);
  });

  test('an address that has its own account is refused', async () => {
    const [phone, other] = [await server.signIn(), await server.signIn()];
    expect((await moveTo(phone, other.email)).json()).toMatchObject({ field: 'email' });
    expect((await accountOf(phone)).user.email).toBe(phone.email);
  });
});

test('every device of a deleted account is told so, and one that was only signed out is not', async () => {
  const phone = await server.signIn();
  const [tablet, signedOut] = [await server.signIn(phone.email), await server.signIn(phone.email)];
  await signedOut.post('/auth/sign-out');
  await phone.delete('/api/account');

  const told = { message: 'This account was deleted.', reason: 'account_deleted' };
  expect((await phone.delete('/api/account')).json()).toEqual(told);
  expect((await tablet.post('/sync', { cursor: 0, commands: [] })).json()).toEqual(told);
  expect((await signedOut.get('/api/account')).json().reason).toBeUndefined();
});
