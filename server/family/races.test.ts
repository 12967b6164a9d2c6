import { expect, onTestFinished, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { createPostgresDatabase, testDatabaseUrl } from '../testing/database';
import { startServerProcess } from '../testing/process';

test.runIf(testDatabaseUrl)('three processes use a code once, and never link a fifth parent', async () => {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const servers = await Promise.all([1, 2, 3].map(() => startServerProcess({ DATABASE_URL: url })));

  async function user(role, index) {
    const server = servers[index % 3];
    const email = `${role}${index}@example.com`;
    const { token } = await (
      await server.post('/auth/verify', { email, code: await server.requestCode(email) })
    ).json();
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const post = (path, body = {}) =>
      fetch(server.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    await post('/sync', { cursor: 0, commands: testBudget({ role }).history });
    return post;
  }
  const teen = await user('teen', 0);
  const parents = await Promise.all([0, 1, 2, 3, 4, 5, 6, 7, 8].map((index) => user('parent', index)));
  const newCode = async () => (await (await teen('/api/family/invites')).json()).code;
  async function race(racers, codeFor) {
    const answers = await Promise.all(
      racers.map((post, index) => post('/api/family/join', { code: codeFor(index) })),
    );
    return answers.map(({ status }) => status).sort();
  }

  const shared = await newCode();
  expect(await race(parents.slice(0, 5), () => shared)).toEqual([200, 400, 400, 400, 400]);
  const codes = await Promise.all([1, 2, 3, 4].map(newCode));
  expect(await race(parents.slice(5), (index) => codes[index])).toEqual([200, 200, 200, 400]);
  await Promise.all(servers.map((server) => server.stop('SIGTERM')));
});
