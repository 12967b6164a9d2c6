import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing';
import { runReviewCommand } from './reviewCommand';

const DAY = 86_400_000;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

async function make(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await runReviewCommand(server.services, args);
  const [, email, code] = log.mock.lastCall[0].match(/Email +(\S+)\nCode +(\d{6})/) ?? [];
  return { email, code };
}
const verify = (signIn) => server.anonymous.post('/auth/verify', signIn);
const sync = (token) => server.withToken(token).post('/sync', { cursor: 0, commands: [] });

test('it opens one sample account, again and again, and sends no mail', async () => {
  const signIn = await make();
  expect((await server.anonymous.post('/auth/code', { email: signIn.email })).statusCode).toBe(200);
  expect(server.sentCodes).toEqual([]);
  const { token, user } = (await verify(signIn)).json();
  expect(user).toMatchObject({ isSample: true, email: null });
  expect((await sync(token)).json().changes.length).toBeGreaterThan(50);
  expect((await verify(signIn)).json().user.id).toBe(user.id);

  await server.withToken(token).delete('/api/account');
  expect((await verify(signIn)).json().user).toMatchObject({ isSample: true });
});

test('its code opens nothing else, and no other code opens it', async () => {
  const { email, code } = await make();
  const real = await server.signIn();
  const otherCode = String((Number(code) + 1) % 1e6).padStart(6, '0');
  for (const wrong of [
    { email: real.email, code },
    { email: `x${email}`, code },
    { email, code: otherCode },
  ])
    expect((await verify(wrong)).statusCode).toBe(400);
});

test('it ends on time or when it is replaced, and its sessions with it', async () => {
  const first = await make();
  const { token: firstToken } = (await verify(first)).json();
  const second = await make('1');
  expect([(await verify(first)).statusCode, (await sync(firstToken)).statusCode]).toEqual([400, 401]);

  const { token } = (await verify(second)).json();
  server.clock.advance(DAY);
  expect((await verify(second)).statusCode).toBe(400);
  await server.runJob('clean-up');
  expect((await sync(token)).statusCode).toBe(401);
});

test.each(['61', '-1', 'soon'])('%s days are refused', (days) =>
  expect(make(days)).rejects.toThrow('from 0 to 60'),
);
