import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { FAULT } from '@/core/whole/commands/runCommand';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import { argSchemas, argsFor, commandNames, commandOf } from '@/core/testing/argsFor';
import { seededRandom } from '@/core/testing/seededRandom';
import { valueFor } from '@/core/testing/valueFor';
import { grantPlan } from './plans/testing/grantPlan';
import { startTestServer } from './testing';

const SECRET = 'Zq7secret';
const today = '2026-03-02';
const random = seededRandom(Number(process.env.FUZZ_SEED ?? 1));

let server, owner, ownerIds, ownerRows;

const pull = async (user) => (await user.post('/sync', { cursor: 0, commands: [] })).json().changes;

async function userWithEverything(mark = '') {
  const user = await server.signIn(`${mark.toLowerCase()}${random.id()}@example.com`);
  const texts = /"(merchant|name|source|description|displayName)":"(?![a-zA-Z]+\.)/g;
  const commands = JSON.parse(JSON.stringify(sampleCommands(today)).replace(texts, `$&${mark}`));
  while (commands.length > 0) await user.post('/sync', { cursor: 0, commands: commands.splice(0, 200) });
  await grantPlan(server, user.userId, 'family');
  const timeZone = 'America/Chicago';
  await server.anonymous.post((await user.post('/api/bank/link', { timeZone, returnTo: 'app' })).json().url);
  await user.post('/api/bank/sync', { timeZone });
  return user;
}

/** Every row of every table that names the user. */
async function rowsNaming({ userId }) {
  const { db } = server.services;
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const selects = tables.rows.map(
    ({ tablename }) => sql`select t::text as row from ${sql.identifier(tablename)} t`,
  );
  const { rows } = await db.execute(
    sql`select row from (${sql.join(selects, sql` union all `)}) rows where row like ${`%${userId}%`} order by row`,
  );
  return rows.map(({ row }) => row);
}

async function expectOwnerUntouched() {
  const isOwners = (row) => ownerRows.includes(row) || row.startsWith(`(${owner.userId}`);
  expect((await rowsNaming(owner)).filter(isOwners)).toEqual(ownerRows);
}

beforeAll(async () => {
  vi.stubGlobal('fetch', () => Promise.reject(new Error('Tests reach no other host.')));
  server = await startTestServer({ now: `${today}T15:00:00Z` });
  owner = await userWithEverything(SECRET);
  ownerRows = await rowsNaming(owner);
  ownerIds = [...new Set(ownerRows.join().match(/\w{8}(-\w{4}){3}-\w{12}/g))];
  expect(JSON.stringify(await pull(owner))).toContain(SECRET);
});
afterAll(() => server.close());

const ownersId = () => (random.chance(0.3) ? owner.userId : random.pick(ownerIds));

it('no command breaks, whatever its arguments and the date', { timeout: 600_000 }, async () => {
  const user = await userWithEverything();
  for (const day of [today, '2099-12-31', '2000-01-01']) {
    for (const names of [commandNames.filter((name) => !/delete/.test(name)), commandNames]) {
      const changes = await pull(user);
      const idsIn = (name) => changes.filter(({ table }) => table === name).map(({ row }) => row.id);
      const scene = { random, today: day, userId: user.userId, ledger: ledgerOf(changes), idsIn };
      const pools = { random, today: day, id: () => random.pick(changes).row.id, oddness: 0.1 };
      for (const name of names) {
        const wild = () => valueFor(argSchemas[name], pools);
        // Arguments that work, with one of them swapped for anything at all.
        const bent = () => ({
          ...argsFor(name, scene),
          ...Object.fromEntries(Object.entries({ ...wild() }).filter(() => random.chance(0.3))),
        });
        const commands = [wild, wild, bent, bent, bent, bent].map((make) =>
          commandOf(name, make() ?? null, scene),
        );
        const answer = await user.post('/sync', { cursor: scene.cursor ?? 0, commands });
        const sent = JSON.stringify(commands).slice(0, 3_000);
        expect(answer.statusCode, sent).toBe(200);
        expect(
          answer.json().outcomes.map(({ refusal }) => refusal),
          sent,
        ).not.toContainEqual(FAULT);
        scene.cursor = answer.json().cursor;
      }
    }
  }
  await expectOwnerUntouched();
});

it("no command reaches another user's rows, even with their ids", async () => {
  const changes = await pull(owner);
  const idsIn = (name) => changes.filter(({ table }) => table === name).map(({ row }) => row.id);
  const scene = { random, today, userId: owner.userId, ledger: ledgerOf(changes), idsIn };
  const stranger = await server.signIn();
  for (let round = 0; round < 3; round += 1) {
    // Each would work for the owner.
    const commands = commandNames.map((name) => {
      const args = argsFor(name, scene) ?? valueFor(argSchemas[name], { random, today, id: ownersId });
      return commandOf(name, { ...args, userId: owner.userId }, scene);
    });
    const answer = await stranger.post('/sync', { cursor: 0, commands });
    expect(answer.json().outcomes).toHaveLength(commands.length);
    expect(answer.body).not.toContain(SECRET);
  }
  await expectOwnerUntouched();
});

function requestFor(path, { parameters = [], requestBody }) {
  const pools = { random, today, id: ownersId, oddness: random.pick([0, 0.1, 0.4]) };
  const asText = (value) => encodeURIComponent(String(value).slice(0, 500).toWellFormed());
  const given = parameters.map(({ name, schema, in: place }) => {
    const text = asText(place === 'path' && random.chance(0.5) ? ownersId() : valueFor(schema, pools, name));
    return { name, place, text };
  });
  const query = given.filter(({ place }) => place === 'query').map(({ name, text }) => `${name}=${text}`);
  const url = path.replace(/\{(.+?)\}/g, (_, name) => given.find((each) => each.name === name)?.text ?? 'x');
  const schema = requestBody?.content['application/json']?.schema;
  const body = schema && JSON.stringify(valueFor(schema, pools));
  return {
    url: `${url}?${query.join('&')}`,
    payload: body && random.chance(0.05) ? body.slice(0, -1) : body,
  };
}

it("no route fails, or reaches another user's rows", { timeout: 600_000 }, async () => {
  const { paths } = (await server.anonymous.get('/api/openapi.json')).json();
  expect(paths).toHaveProperty(['/sync']);
  const newStranger = async () => {
    const user = await server.signIn();
    await grantPlan(server, user.userId, 'family');
    const role = random.pick(['parent', 'teen']);
    await user.post('/sync', { cursor: 0, commands: [{ ...setUp, args: { ...setUp.args, role } }] });
    return user;
  };
  const setUp = sampleCommands(today).find(({ name }) => name === 'profile.setUp');

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      let stranger;
      for (let round = 0; round < 16; round += 1) {
        if (round % 8 === 0) stranger = await newStranger();
        const request = requestFor(path, operation);
        const headers = {
          ...(request.payload && { 'content-type': 'application/json' }),
          authorization: `Bearer ${round === 1 ? owner.userId : stranger.token}`,
        };
        const answer = await server.app.inject({ method, headers, ...request });
        const sent = `${method} ${JSON.stringify(request).slice(0, 2_000)}`;
        expect(answer.statusCode, sent).not.toBe(500);
        expect(answer.body.toLowerCase(), sent).not.toContain(SECRET.toLowerCase());
      }
    }
  }
  await expectOwnerUntouched();
});
