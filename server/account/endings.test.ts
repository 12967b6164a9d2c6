import { appendFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sessions, users } from '../db/schema/accounts';
import { familyLinks } from '../db/schema/family';
import { link, member } from '../family/testing/family';
import { startTestServer } from '../testing';
import { endingsIn, repeatEndings } from './endings';

const dataDir = mkdtempSync(join(tmpdir(), 'endings-'));
let server;
beforeAll(async () => {
  server = await startTestServer();
  server.services.endings = endingsIn(dataDir, server.clock.now);
});
afterAll(() => server.close().then(() => rmSync(dataDir, { recursive: true })));

const start = () => repeatEndings(server.services, server.app.log);

/** A stand-in for a backup of these tables. Answers the function that puts their rows back. */
async function backUp() {
  const { db } = server.services;
  const tables = [users, sessions, familyLinks];
  const saved = await Promise.all(tables.map((table) => db.select().from(table)));
  return async () => {
    await db.delete(familyLinks);
    for (const [index, table] of tables.entries())
      await db.insert(table).values(saved[index]).onConflictDoNothing();
  };
}

test('a restore brings back no deleted account, ended link or device that was signed out', async () => {
  const [teen, parent, other] = await Promise.all(
    ['teen', 'parent', 'parent'].map((role) => member(server, role)),
  );
  const [ended, kept] = [await link(teen, parent), await link(teen, other)];
  const [stolen, leaver] = [await server.signIn(teen.email), await server.signIn()];
  const restore = await backUp();

  await teen.delete(ended);
  appendFileSync(join(dataDir, 'endings', '2027-01'), '\naccount cut-sh');
  await teen.delete('/api/account/devices');
  await leaver.delete('/api/account');
  await restore();
  const answers = async () =>
    (
      await Promise.all([
        parent.get(`${ended}/summary`),
        stolen.get('/api/account'),
        leaver.get('/api/account'),
        other.get(`${kept}/summary`),
        teen.get('/api/account'),
      ])
    ).map(({ statusCode }) => statusCode);
  expect(await answers()).toEqual([200, 200, 200, 200, 200]);

  await start().then(start);
  expect(await answers()).toEqual([404, 401, 401, 200, 200]);
  expect(await server.services.db.$count(users, eq(users.id, leaver.userId))).toBe(0);

  server.clock.set('2028-03-01T00:00:00Z');
  await start();
  expect(readdirSync(join(dataDir, 'endings'))).toEqual([]);
});

test('a restore gives an account back to none of its earlier addresses', async () => {
  const { db } = server.services;
  const user = await server.signIn('school@example.com');
  const isUser = eq(users.id, user.userId);
  const emailAfterStart = () =>
    start().then(async () => (await db.select().from(users).where(isUser))[0].email);
  async function changeTo(email) {
    server.clock.advance(1_000);
    await server.anonymous.post('/auth/code', { email });
    expect(
      (await user.put('/api/account/email', { email, code: server.sentCodes.at(-1).code })).statusCode,
    ).toBe(200);
  }
  const [backup] = await db.select().from(users).where(isUser);
  for (const email of ['home@example.com', 'work@example.com']) await changeTo(email);
  await db.update(users).set(backup).where(isUser);
  expect(await emailAfterStart()).toBe('work@example.com');
  expect(readFileSync(join(dataDir, 'endings', '2028-03'), 'utf8')).not.toContain('example');

  await changeTo('school@example.com');
  expect(await emailAfterStart()).toBe('school@example.com');
});
