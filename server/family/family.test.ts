import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { inviteMessage } from '@/core/features/family/api';
import { unreadNews } from '@/core/features/family/notes';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { hasPremium } from '../plans/access';
import { grantPlan } from '../plans/testing/grantPlan';
import * as readChanges from '../sync/readChanges';
import { startTestServer } from '../testing';
import { invite, link, member } from './testing/family';
import { leaveAllFamilies } from './unlink';

const HOUR = 3_600_000;
const NEW_SPLIT = { spend: 40, save: 30, invest: 15, goals: 15 };

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const teenAndParent = async () => [
  await member(server, 'teen', 'Maya'),
  await member(server, 'parent', 'Dana'),
];
const rowsOf = async ({ userId }, table) =>
  ledgerOf(await readChanges.liveRows(server.services.db, userId)).all(table);
const join = async (parent, code) => (await parent.post('/api/family/join', { code })).json();
const refusal = (words) => ({ field: 'code', message: expect.stringContaining(words) });
const cheer = (parent, url, message, id = randomUUID()) =>
  parent.post(`${url}/encouragements`, { id, message });

describe('an invite', () => {
  it('works until 48 hours are up, and not at 48 or 49', async () => {
    const [teen, parent] = await teenAndParent();
    const [early, late] = [await invite(teen), await invite(teen)];
    server.clock.advance(48 * HOUR - 1);
    expect(await join(parent, early)).toEqual({ linkId: expect.any(String) });
    const other = await member(server, 'parent');
    for (const wait of [1, HOUR]) {
      server.clock.advance(wait);
      expect(await join(other, late)).toEqual(refusal('expired'));
    }
  });

  it.each([(code) => ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)}\n`, inviteMessage])(
    'is read as typed or pasted (%#)',
    async (spell) => {
      const [teen, parent] = await teenAndParent();
      expect(await join(parent, spell(await invite(teen)))).toHaveProperty('linkId');
      expect(await rowsOf(teen, 'familyNews')).toMatchObject([
        { kind: 'joined', fromName: 'Dana', read: false },
      ]);
    },
  );

  it('works once, for a parent, and not after it is cancelled', async () => {
    const [teen, parent] = await teenAndParent();
    const code = await invite(teen);
    expect(await join(await member(server, 'teen'), code)).toEqual(refusal('parent’s account'));
    await join(parent, code);
    expect(await join(await member(server, 'parent'), code)).toEqual(refusal('already used'));

    const spare = (await teen.post('/api/family/invites')).json();
    expect(await join(parent, spare.code)).toEqual(refusal('already linked'));
    await teen.delete(`/api/family/links/${spare.linkId}`);
    expect(await join(await member(server, 'parent'), spare.code)).toEqual(refusal('cancelled'));
  });

  it('links again, telling no one twice, when the first answer was lost', async () => {
    const [teen, parent] = await teenAndParent();
    const code = await invite(teen);
    const first = await join(parent, code);
    const news = await rowsOf(teen, 'familyNews');
    server.clock.advance(49 * HOUR);
    expect(await join(parent, code)).toEqual(first);
    expect(await rowsOf(teen, 'familyNews')).toEqual(news);
  });

  it('never links a sample account to a real one', async () => {
    const day = server.clock.now().toISOString().slice(0, 10);
    const sample = server.withToken((await server.anonymous.post('/auth/sample', { day })).json().token);
    expect(await join(await member(server, 'parent'), await invite(sample))).toEqual(refusal('sample'));
  });

  it('allows ten guesses an hour', async () => {
    const [teen, parent] = await teenAndParent();
    for (let guess = 0; guess < 10; guess++)
      expect(await join(parent, 'AAAAAAAA')).toEqual(refusal('can’t find'));
    const code = await invite(teen);
    expect((await parent.post('/api/family/join', { code })).statusCode).toBe(429);
    server.clock.advance(HOUR);
    expect(await join(parent, code)).toHaveProperty('linkId');
  });

  it('stops at four parents', async () => {
    const teen = await member(server, 'teen');
    for (let count = 0; count < 3; count++) await link(teen, await member(server, 'parent'));
    const [fourth, fifth] = [await invite(teen), await invite(teen)];
    await join(await member(server, 'parent'), fourth);
    expect(await join(await member(server, 'parent'), fifth)).toEqual(refusal('4 parents'));
    expect((await teen.post('/api/family/invites')).statusCode).toBe(409);
  });
});

describe('a linked parent', () => {
  it('gets exactly the allowed summary, which spending and its refund do not change', async () => {
    const [teen, parent] = await teenAndParent();
    const url = await link(teen, parent);
    teen.budget.earn(50000, { source: 'Sunny Scoops' });
    teen.budget.spend(1234);
    teen.budget.earn(1234, { kind: 'refund', returnedTo: 'spend' });
    await teen.push();
    expect((await parent.get(`${url}/summary`)).json()).toEqual({
      name: 'Maya',
      split: { spend: 50, save: 20, invest: 15, goals: 15 },
      splitSet: { by: 'teen', at: expect.any(String), replacedYours: false },
      week: { paychecks: 1, savedCents: 10000, goalsFunded: [] },
      milestones: [],
      allocatedCents: { spend: 25000, save: 10000, invest: 7500, goals: 7500 },
      streak: { current: 0, best: 0 },
      goals: [],
      sent: [],
    });
  });

  it('changes the split for later income only, and the teen is told', async () => {
    const [teen, parent] = await teenAndParent();
    const url = await link(teen, parent);
    teen.budget.earn(50000);
    await teen.push();
    expect(
      (await parent.put(`${url}/split`, { split: { ...NEW_SPLIT, spend: 35 } })).json().message,
    ).toContain('must total 100');
    await parent.put(`${url}/split`, { split: NEW_SPLIT });

    expect(await rowsOf(teen, 'splitSettings')).toMatchObject([
      { spendPct: 40, savePct: 30, setBy: parent.userId },
    ]);
    expect(await rowsOf(teen, 'incomes')).toMatchObject([{ spendPct: 50 }]);
    expect((await rowsOf(teen, 'familyNews')).find(({ change }) => change)).toMatchObject({
      fromName: 'Dana',
      change: { before: { spend: 50 }, after: NEW_SPLIT },
    });
  });

  it('sends a note of up to 280 characters once, unseen by other parents', async () => {
    const [teen, parent] = await teenAndParent();
    const other = await member(server, 'parent');
    const [url, otherUrl] = [await link(teen, parent), await link(teen, other)];
    const id = randomUUID();
    for (let sent = 0; sent < 2; sent++)
      expect((await cheer(parent, url, '🎉'.repeat(280), id)).statusCode).toBe(200);
    expect((await cheer(parent, url, 'x'.repeat(281))).json()).toEqual({
      field: 'message',
      message: expect.stringContaining('280'),
    });

    expect(await rowsOf(teen, 'encouragements')).toMatchObject([{ message: '🎉'.repeat(280) }]);
    expect((await parent.get(`${url}/summary`)).json().sent).toHaveLength(1);
    expect((await other.get(`${otherUrl}/summary`)).json().sent).toEqual([]);
    expect((await other.delete(url)).statusCode).toBe(404);
  });

  it('keeps a note’s line breaks, and hears the teen’s answer to it', async () => {
    const [teen, parent] = await teenAndParent();
    const url = await link(teen, parent);
    await cheer(parent, url, ' Well  done!\r\n\r\n\r\nLove,\nMom\n');
    teen.budget.run('family.react', { id: (await rowsOf(teen, 'encouragements'))[0].id, reaction: 'heart' });
    await teen.push();
    expect((await parent.get(`${url}/summary`)).json().sent).toEqual([
      { message: 'Well done!\n\nLove,\nMom', sentAt: expect.any(String), reaction: 'heart' },
    ]);
  });

  it('sees gifts join the totals once a month, and exactly what the teen can see', async () => {
    server.clock.set('2026-06-20T15:00:00Z');
    const [teen, parent] = await teenAndParent();
    const url = await link(teen, parent);
    async function savedAfter(change) {
      change?.();
      await teen.push();
      const summary = (await parent.get(`${url}/summary`)).json();
      expect((await teen.get(`${url}/summary`)).json()).toEqual(summary);
      return summary.allocatedCents.save;
    }
    const gift = teen.budget.earn(5000, { kind: 'gift' });
    expect(await savedAfter(() => teen.budget.earn(2500, { kind: 'side_gig' }))).toBe(0);
    expect(await savedAfter(() => teen.budget.earn(1000, { kind: 'refund' }))).toBe(0);

    server.clock.set('2026-07-02T15:00:00Z');
    teen.budget.today = '2026-07-02';
    expect(await savedAfter()).toBe(1500);
    expect(await savedAfter(() => teen.budget.earn(500, { kind: 'gift', date: '2026-06-01' }))).toBe(1500);
    expect(await savedAfter(() => teen.budget.run('income.delete', { id: gift }))).toBe(1500);
    server.clock.set('2026-08-02T15:00:00Z');
    expect(await savedAfter()).toBe(600);
  });

  it('names a teen who has given no name', async () => {
    const parent = await member(server, 'parent');
    const teen = await member(server, 'teen');
    const url = await link(teen, parent);
    const teens = async () => (await parent.get('/api/family')).json().teens;
    expect(await teens()).toEqual([
      { linkId: expect.any(String), since: expect.any(String), name: 'Your teen', isNamed: false },
    ]);
    expect((await teen.put(`${url}/name`, { name: 'Me' })).statusCode).toBe(404);
    await parent.put(`${url}/name`, { name: ' Sam ' });
    expect(await teens()).toMatchObject([{ name: 'Sam', isNamed: true }]);
  });

  it('covers the teen with Family for as long as any such link lasts', async () => {
    const [teen, parent] = await teenAndParent();
    const other = await member(server, 'parent', 'Lee');
    const covered = async () => [
      await hasPremium(server.services.db, teen.userId, server.clock.now()),
      (await rowsOf(teen, 'planStatuses'))[0].covers.map(({ name }) => name),
    ];
    for (const { userId } of [parent, other]) await grantPlan(server, userId, 'family');
    const [url, otherUrl] = [await link(teen, parent), await link(teen, other)];

    await parent.delete(url);
    expect(await covered()).toEqual([true, ['Lee']]);
    await teen.delete(otherUrl);
    expect(await covered()).toEqual([false, []]);
  });

  it('leaves no name or message behind when deleted, and the split stays', async () => {
    const [teen, parent] = await teenAndParent();
    const url = await link(teen, parent);
    await parent.put(`${url}/split`, { split: NEW_SPLIT });
    await cheer(parent, url, 'So proud');
    await teen.delete(url);
    await server.services.db.transaction((tx) => leaveAllFamilies(tx, parent.userId, server.clock.now()));

    const { body } = await teen.post('/sync', { cursor: 0, commands: [] });
    for (const trace of ['Dana', 'So proud', parent.userId]) expect(body).not.toContain(trace);
    expect(await rowsOf(teen, 'splitSettings')).toMatchObject([{ spendPct: 40 }]);
  });
});

describe('when a link ends', () => {
  const banners = async ({ userId }) =>
    unreadNews(ledgerOf(await readChanges.liveRows(server.services.db, userId)))
      .map(({ kind, fromName }) => `${kind} ${fromName}`.trim())
      .sort();
  const unlink = (who, url) => who.delete(url);
  const deleteAccount = ({ userId }) =>
    server.services.db.transaction((tx) => leaveAllFamilies(tx, userId, server.clock.now()));

  it.each([
    ['teen', 'unlinks', unlink, ['split Dana'], ['teenLeft Maya']],
    ['parent', 'unlinks', unlink, ['left Dana', 'split Dana'], []],
    ['teen', 'deletes their account', deleteAccount, null, ['teenLeft']],
    ['parent', 'deletes their account', deleteAccount, ['left', 'split'], null],
  ])('because the %s %s, the other is told', async (side, _, end, teens, parents) => {
    const [teen, parent] = await teenAndParent();
    const url = await link(teen, parent);
    await parent.put(`${url}/split`, { split: NEW_SPLIT });
    await cheer(parent, url, 'So proud');
    await end({ teen, parent }[side], url);

    if (parents) expect(await banners(parent)).toEqual(parents);
    if (!teens) return;
    expect(await banners(teen)).toEqual(teens);
    expect((await rowsOf(teen, 'encouragements')).filter(({ read }) => !read)).toEqual([]);
    expect((await teen.get(`${url}/summary`)).statusCode).toBe(404);
  });

  it('linking again takes the news down, and a deleted teen’s name goes', async () => {
    const [teen, parent] = await teenAndParent();
    await teen.delete(await link(teen, parent));
    const url = await link(teen, parent);
    expect(await banners(parent)).toEqual([]);
    await teen.delete(url);
    await deleteAccount(teen);
    expect((await parent.post('/sync', { cursor: 0, commands: [] })).body).not.toContain('Maya');
  });
});
