import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';

let server, url;
beforeAll(async () => {
  server = await startTestServer();
  url = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());

/** Promises a large body, sends a little of it, and answers the status that comes back. */
async function stallUpload() {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  socket.write(
    'POST /auth/store HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 900000\r\n\r\n{',
  );
  const [answer] = await once(socket, 'data');
  socket.destroy();
  return Number(String(answer).split(' ')[1]);
}

const sync = async (padding) => {
  const body = JSON.stringify({ cursor: 0, commands: [] }) + ' '.repeat(padding);
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${(await server.signIn()).token}`,
  };
  return (await fetch(`${url}/sync`, { method: 'POST', headers, body })).status;
};

test('stalled uploads are few and time out, and everyday requests pass them', async () => {
  // Five times as fast, to keep the test short.
  server.app.server.requestTimeout /= 5;
  server.app.server.headersTimeout /= 5;
  const stalled = Array.from({ length: 20 }, stallUpload);
  expect(await Promise.race(stalled)).toBe(429);
  expect(await sync(0)).toBe(200);

  expect((await Promise.all(stalled)).sort()).toEqual([...Array(16).fill(408), ...Array(4).fill(429)]);
  expect(await sync(900_000)).toBe(200);
});
