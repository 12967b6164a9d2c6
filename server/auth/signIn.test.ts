import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { attemptCounters, sessions, signInCodes, users } from '../db/schema/accounts';
import { startTestServer } from '../testing';
import { limitAttempts, requireUser } from '.';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const HOME = '192.0.2.1';
const ELSEWHERE = '198.51.100.7';

let server;
let email;
beforeAll(async () => {
  server = await startTestServer();
  server.app.get('/api/who', { onRequest: requireUser }, async (request) => ({ userId: request.userId }));
});
afterAll(() => server.close());
beforeEach(() => void (email = `${randomUUID()}@example.com`));

const post = (url, payload, remoteAddress) =>
  server.app.inject({ method: 'POST', url, payload, remoteAddress });
const ask = (from = HOME) => post('/auth/code', { email }, from);
const verify = (code, from = HOME) => post('/auth/verify', { email, code }, from);
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const atOnce = (count, action) => Promise.all(Array.from({ length: count }, (_, index) => action(index)));
const withStatus = (responses, status) => responses.filter((response) => response.statusCode === status);
async function newCode(from) {
  expect((await ask(from)).statusCode).toBe(200);
  return server.sentCodes.at(-1).code;
}

describe('sign-in codes', () => {
  test('a code makes an account, and a later one returns to it however the address is typed', async () => {
    const first = (await verify(await newCode())).json();
    expect(first.user).toEqual({ id: expect.any(String), email, isSample: false });

    email = ` ${email.toUpperCase()} `;
    const code = await newCode();
    const second = (await verify(`${code.slice(0, 3)} ${code.slice(3)}`)).json();
    expect(second.user).toEqual(first.user);
    expect(second.token).not.toBe(first.token);
  });

  test('a code works once, even when sent ten times at once', async () => {
    const code = await newCode();
    const responses = await atOnce(10, () => verify(code));
    expect(withStatus(responses, 200)).toHaveLength(1);
    expect(withStatus(responses, 400)).toHaveLength(9);
  });

  test('a code lasts ten minutes', async () => {
    const inTime = await newCode();
    server.clock.advance(10 * MINUTE - 1);
    expect((await verify(inTime)).statusCode).toBe(200);

    const late = await newCode();
    server.clock.advance(10 * MINUTE);
    expect((await verify(late)).json()).toEqual({
      message: expect.stringContaining('expired'),
      field: 'code',
    });
  });

  test('a code is no good for another address', async () => {
    const code = await newCode();
    email = `other-${email}`;
    expect((await verify(code)).statusCode).toBe(400);
  });

  test('five wrong tries end a code, even when they race, and a new one works', async () => {
    const code = await newCode();
    const responses = await atOnce(20, () => verify(wrong(code)));
    expect(withStatus(responses, 400)).toHaveLength(5);
    expect(withStatus(responses, 429)).toHaveLength(15);
    expect((await verify(code)).json()).toEqual({
      message: expect.stringContaining('Ask for a new one'),
      field: 'code',
    });
    expect((await verify(await newCode())).statusCode).toBe(200);
  });

  test('all other networks share five tries between them', async () => {
    const code = await newCode();
    const responses = await atOnce(20, (index) => verify(wrong(code), `203.0.113.${index}`));
    expect(withStatus(responses, 400)).toHaveLength(5);
    expect((await verify(code, ELSEWHERE)).statusCode).toBe(429);
  });

  test('the first mail’s code says that it was replaced after a resend', async () => {
    const first = await newCode();
    const second = await newCode();
    expect((await verify(first)).json()).toEqual({
      message: expect.stringContaining('older email'),
      field: 'code',
    });
    expect((await verify(second)).statusCode).toBe(200);
  });

  test('a code survives a move from Wi-Fi to mobile data', async () => {
    expect((await verify(await newCode(HOME), ELSEWHERE)).statusCode).toBe(200);
  });

  test('a stranger’s requests and guesses neither end the user’s code nor stop a new one', async () => {
    const code = await newCode();
    await atOnce(60, () => ask(ELSEWHERE));
    await atOnce(20, () => verify(wrong(code), ELSEWHERE));
    expect((await verify(code)).statusCode).toBe(200);
    expect((await verify(await newCode())).statusCode).toBe(200);
  });

  test('unused codes are limited per network, with an IPv6 /64 as one network', async () => {
    const responses = await atOnce(8, (index) => ask(`2001:db8::${index + 1}`));
    expect(withStatus(responses, 200)).toHaveLength(5);
    expect(withStatus(responses, 429)[0].json().message).toBe(
      'Too many tries (the limit is 5). Try again in 10 minutes.',
    );
    server.clock.advance(10 * MINUTE);
    expect((await ask('2001:db8::1')).statusCode).toBe(200);
  });

  test.each([
    ['another network', HOME],
    ['a neighbour in the same /48', '2001:db8:7:ff00::1'],
  ])('one home’s whole IPv6 range cannot lock out its owner at %s', async (_, owner) => {
    await atOnce(80, (index) => ask(`2001:db8:7:${(index % 40).toString(16)}::1`));
    expect((await ask('2001:db8:7:99::1')).statusCode).toBe(429);
    expect((await verify(await newCode(owner), owner)).statusCode).toBe(200);
  });

  test('an address gets at most 90 unused codes a day from all networks together', async () => {
    expect(withStatus(await atOnce(95, (index) => ask(`203.0.113.${index}`)), 200)).toHaveLength(90);
  });

  test('codes that get used do not count against the limit', async () => {
    for (let n = 0; n < 20; n++) expect((await verify(await newCode())).statusCode).toBe(200);
  });

  test('codes, tokens and unproven addresses are stored only as hashes', async () => {
    const { token } = (await verify(await newCode())).json();
    const code = await newCode();
    const tables = [signInCodes, attemptCounters, sessions];
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => server.services.db.select().from(table))),
    );
    for (const secret of [`"${code}"`, token, email, HOME]) expect(stored).not.toContain(secret);
  });
});

describe('sessions', () => {
  test('signing out ends that token alone, and can be repeated', async () => {
    const phone = await server.signIn(email);
    const laptop = await server.signIn(email);
    expect((await phone.post('/auth/sign-out')).statusCode).toBe(200);
    expect((await phone.post('/auth/sign-out')).statusCode).toBe(200);
    expect((await phone.get('/api/who')).statusCode).toBe(401);
    expect((await laptop.get('/api/who')).json()).toEqual({ userId: phone.userId });
  });

  test('a token ends after 400 days unused, and using it starts the count again', async () => {
    const [used, unused] = [await server.signIn(email), await server.signIn(email)];
    const statuses = () =>
      Promise.all([used, unused].map(async (device) => (await device.get('/api/who')).statusCode));
    server.clock.advance(400 * DAY - 1);
    expect((await used.get('/api/who')).statusCode).toBe(200);
    server.clock.advance(1);
    expect(await statuses()).toEqual([200, 401]);
    await server.runJob('clean-up');
    expect(await server.services.db.$count(sessions, eq(sessions.userId, used.userId))).toBe(1);
    expect(await statuses()).toEqual([200, 401]);
  });

  test('use is written down at most once a day', async () => {
    const user = await server.signIn();
    const start = server.clock.now();
    async function notedAfter(ms) {
      server.clock.advance(ms);
      await user.get('/api/who');
      const [session] = await server.services.db
        .select()
        .from(sessions)
        .where(eq(sessions.userId, user.userId));
      return session.lastUsedAt - start;
    }
    expect([await notedAfter(DAY - 1), await notedAfter(1), await notedAfter(MINUTE)]).toEqual([0, DAY, DAY]);
  });

  test('tokens that arrive together each get their own user', async () => {
    const people = await atOnce(5, () => server.signIn());
    const clients = [...people, server.withToken('made-up'), people[0]];
    const answers = await Promise.all(clients.map((client) => client.get('/api/who')));
    expect(answers.map((answer) => answer.json().userId)).toEqual(clients.map(({ userId }) => userId));
  });

  test('a missing, unknown or deleted user’s token gets 401', async () => {
    const deleted = await server.signIn();
    await server.services.db.delete(users).where(eq(users.id, deleted.userId));
    for (const client of [server.anonymous, server.withToken('made-up'), deleted]) {
      expect((await client.get('/api/who')).statusCode).toBe(401);
    }
  });
});

test('limitAttempts admits exactly its maximum under a race, per key and per window', async () => {
  const attempt = (key) =>
    limitAttempts(server.services, key, 3, MINUTE).then(
      () => 'ok',
      (error) => error.status,
    );
  expect((await atOnce(10, () => attempt('a'))).filter((outcome) => outcome === 'ok')).toHaveLength(3);
  expect(await attempt('b')).toBe('ok');
  server.clock.advance(MINUTE - 1);
  expect(await attempt('a')).toBe(429);
  server.clock.advance(1);
  expect(await attempt('a')).toBe('ok');
});
