import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { grantPlan } from '../plans/testing/grantPlan';
import { liveRows } from '../sync/readChanges';
import { startTestServer } from '../testing';
import { link, member } from './testing/family';

const PRIVATE_TABLES = ['transactions', 'bankAccounts', 'detectedSubscriptions'] as const;
const timeZone = 'America/Chicago';

let server, teen, secrets, teenIds;

const privateRows = () => liveRows(server.services.db, teen.userId, PRIVATE_TABLES);

beforeAll(async () => {
  server = await startTestServer();
  teen = await member(server, 'teen', 'Maya');
  teen.budget.earn(50000, { source: 'Sunny Scoops' });
  teen.budget.spend(73219, { merchant: 'Secret Snacks' });
  await teen.push();
  await grantPlan(server, teen.userId);
  await server.anonymous.post((await teen.post('/api/bank/link', { timeZone, returnTo: 'app' })).json().url);
  await teen.post('/api/bank/sync', { timeZone });

  const rows = await privateRows();
  expect(new Set(rows.map(({ table }) => table))).toEqual(new Set(PRIVATE_TABLES));
  secrets = [
    'Sunny Scoops',
    ':73219',
    teen.email,
    ...rows.flatMap(({ row }) => [row.id, row.merchant ?? row.id]),
  ];
  teenIds = [
    teen.userId,
    ...PRIVATE_TABLES.map((table) => rows.find((change) => change.table === table).row.id),
  ];
});
afterAll(() => server.close());

/** Every described route, with those that end the caller's link, session or account last. */
function routes() {
  const all = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => ({ method, path })),
  );
  const lateness = ({ method, path }) =>
    Number(method === 'delete') + 2 * Number(/sign-out|account$|delete/.test(path));
  return all.sort((a, b) => lateness(a) - lateness(b));
}

const callers = {
  async 'a parent'() {
    const client = await member(server, 'parent');
    return { client, url: await link(teen, client) };
  },
  async 'a revoked parent'() {
    const caller = await callers['a parent']();
    await teen.delete(caller.url);
    return caller;
  },
  'a stranger': async () => ({ ...(await callers['a parent']()), client: await member(server, 'parent') }),
  nobody: async () => ({ ...(await callers['a parent']()), client: server.anonymous }),
};

it.each(Object.keys(callers))(
  'no route gives %s a teen’s transactions or bank data, or changes them',
  async (who) => {
    const { client, url } = await callers[who]();
    const before = await privateRows();
    const summaries = [];

    expect(routes().length).toBeGreaterThan(20);
    for (const { method, path } of routes()) {
      for (const id of [url.split('/').at(-1), ...teenIds]) {
        const commands = [
          {
            id: randomUUID(),
            name: 'expense.delete',
            args: { id },
            at: '2026-03-02T15:00:00.000Z',
            day: '2026-03-02',
          },
        ];
        const body = { id, accountId: id, userId: id, teenId: id, cursor: 0, commands, timeZone };
        const answer = await client[method](
          `${path.replace(/\{\w+\}/g, id)}?userId=${teen.userId}`,
          method === 'get' ? undefined : body,
        );
        expect(answer.statusCode, `${method} ${path}`).not.toBe(500);
        for (const secret of secrets) expect(answer.body, `${method} ${path}`).not.toContain(secret);
        if (answer.body.includes('allocatedCents')) summaries.push(path);
      }
    }

    expect(summaries).toHaveLength(who === 'a parent' ? 1 : 0);
    expect(await privateRows()).toEqual(before);
    await teen.delete(url);
  },
);
