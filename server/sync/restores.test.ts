import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { addDays, dateOf } from '@/core/basics/time/day';
import { seededRandom } from '@/core/testing/seededRandom';
import { sessions } from '../db/schema/accounts';
import { bankCursors } from '../db/schema/bank';
import { link, member } from '../family/testing/family';
import { grantPlan } from '../plans/testing/grantPlan';
import { startTestServer } from '../testing';
import { backUpUser } from './testing/backUpUser';
import { expense, testDevice } from './testing/testDevice';

let server, user, phone, restore;
const first = expense(1);
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const daysLater = (days) => server.clock.set(dateOf(addDays('2027-01-08', days)));

async function newDevice(options) {
  const device = await testDevice(user, { now: server.clock.now, ...options });
  await device.sync();
  return device;
}

/** As when its storage was full. */
const forgetLog = (device) => device.keysIn('sent').forEach((key) => device.stored.delete(key));

/** The backup holds one expense of 1 cent. */
beforeEach(async () => {
  daysLater(0);
  user = await server.signIn();
  phone = await newDevice();
  await phone.run('expense.add', first).then(phone.sync);
  restore = await backUpUser(server.services.db, user.userId);
});

it.each([0, 1, 5])(
  'a device sends again what the backup lacks, after %i entries made elsewhere',
  async (count) => {
    const edited = expense(2);
    await phone.run('expense.add', edited).then(phone.sync);
    await phone.run('expense.edit', { id: edited.id, amountCents: 3 });
    await restore();

    const tablet = await newDevice();
    for (let made = 0; made < count; made += 1) await tablet.spend(9).then(tablet.sync);
    await phone.sync();
    await tablet.sync();
    const expected = [1, 3, ...Array(count).fill(9)];
    expect([phone.spent(), (await phone.restarted()).spent(), tablet.spent()]).toEqual(
      Array(3).fill(expected),
    );
    expect(phone.state).toMatchObject({ unsent: [], refused: [], loss: null });
  },
);

it('a lost command that had changed nothing is sent again in its place, and never after later ones', async () => {
  const remove = () => phone.run('expense.delete', { id: first.id }).then(phone.sync);
  await remove();
  restore = await backUpUser(server.services.db, user.userId);
  await remove();
  await restore();
  await phone.run('expense.restore', { id: first.id }).then(phone.sync);

  for (const key of phone.keysIn('rows')) phone.stored.delete(key);
  expect((await newDevice({ stored: phone.stored })).spent()).toEqual([1]);
});

it('a device whose answer is lost on the way sends them once more', async () => {
  await phone.spend(2).then(phone.sync);
  await restore();
  const send = (request, post) =>
    request.commands.length > 0 ? Promise.reject(new Error('Lost')) : post(request);
  await expect(newDevice({ stored: phone.stored, send })).rejects.toThrow('Lost');
  expect((await phone.restarted()).spent()).toEqual([1, 2]);
  await newDevice({ stored: phone.stored });
  expect((await newDevice()).spent()).toEqual([1, 2]);
});

it('a device lists what is older than 30 days and gone, until the user has seen it', async () => {
  for (const [days, cents] of [
    [1, 2],
    [2, 3],
    [40, 4],
  ]) {
    daysLater(days);
    await phone.spend(cents, { merchant: `Shop ${cents}` }).then(phone.sync);
  }
  await restore();
  await phone.sync();
  expect(phone.spent()).toEqual([1, 3, 4]);
  const loss = { entries: [{ title: 'Shop 2', amountCents: 2, date: '2027-01-08' }], isBeyondLog: true };
  expect((await phone.restarted()).state.loss).toMatchObject(loss);
  await phone.dismissLoss();
  expect((await phone.restarted()).state.loss).toBeNull();
});

it('a device says so when only old edits can be gone', async () => {
  for (const [days, amountCents] of [
    [1, 5],
    [2, 6],
  ]) {
    daysLater(days);
    await phone.run('expense.edit', { id: first.id, amountCents }).then(phone.sync);
  }
  daysLater(40);
  await phone.spend(4).then(phone.sync);
  await restore();
  await phone.sync();
  expect(phone.state.loss).toEqual({ entries: [], isBeyondLog: true });
});

it('an entry stops being listed once the device that made it has sent it again', async () => {
  const tablet = await newDevice();
  await tablet.spend(2).then(tablet.sync).then(phone.sync);
  forgetLog(phone);
  await restore();
  await phone.sync();
  expect(phone.state.loss.entries).toMatchObject([{ amountCents: 2 }]);
  await tablet.sync().then(phone.sync);
  expect([phone.spent(), phone.state.loss]).toEqual([[1, 2], null]);
});

it.each([
  ['edit', { amountCents: 7 }, [1, 7]],
  ['delete', {}, [1]],
])('an %s of another device’s entry holds, with or without that device', async (verb, fields, expected) => {
  const [tablet, entry] = [await newDevice(), expense(2)];
  await tablet.run('expense.add', entry).then(tablet.sync).then(phone.sync);
  await phone.run(`expense.${verb}`, { id: entry.id, ...fields }).then(phone.sync);
  await restore();
  await phone.sync();
  expect([phone.spent(), phone.state.refused, phone.state.loss]).toEqual([expected, [], null]);
  await tablet.sync().then(phone.sync);
  expect([phone.spent(), tablet.spent()]).toEqual([expected, expected]);
});

it.each([1, 2, 3, 4, 5, 6])(
  'three devices that come back in any order end as they were (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const devices = [phone, await newDevice(), await newDevice()];
    const ids = [first.id];
    for (let step = 0; step < 20; step += 1) {
      const device = random.pick(devices);
      const verb = random.pick(['add', 'edit', 'edit', 'edit', 'delete', 'restore']);
      if (verb === 'add') ids.push(random.id());
      const args = expense(random.int(2, 999), { id: verb === 'add' ? ids.at(-1) : random.pick(ids) });
      if (random.chance(0.7)) await device.sync();
      await device.run(`expense.${verb}`, args).then(device.sync, () => {});
    }
    const before = (await newDevice()).spent();
    await restore();
    const start = random.int(0, 2);
    for (let turn = 0; turn < 6; turn += 1) await devices[(start + turn * (1 + (seed % 2))) % 3].sync();
    expect(devices.map((device) => device.spent())).toEqual(Array(3).fill(before));
  },
);

it.each(['sent', 'unsent'])(
  '%s changes to the bank’s entries wait until the bank brings them again',
  async (state) => {
    const timeZone = 'UTC';
    await grantPlan(server, user.userId, 'solo');
    await server.anonymous.post(
      (await user.post('/api/bank/link', { timeZone, returnTo: 'app' })).json().url,
    );
    const readBank = () => user.post('/api/bank/sync', { timeZone });
    await readBank().then(phone.sync);
    const known = new Set(phone.state.ledger.all('transactions').map(({ id }) => id));
    const cursors = await server.services.db
      .select()
      .from(bankCursors)
      .where(eq(bankCursors.userId, user.userId));
    restore = await backUpUser(server.services.db, user.userId);

    daysLater(12);
    await readBank().then(phone.sync);
    const [edited, deleted] = phone.state.ledger.all('transactions').filter(({ id }) => !known.has(id));
    await phone.run('expense.edit', { id: edited.id, amountCents: 7 });
    await phone.run('expense.delete', { id: deleted.id });
    if (state === 'sent') await phone.sync();
    const before = phone.spent();
    await restore();
    await server.services.db.delete(bankCursors).where(eq(bankCursors.userId, user.userId));
    await server.services.db.insert(bankCursors).values(cursors);

    await phone.sync();
    expect(phone.state).toMatchObject({
      unsent: [],
      refused: [{ refusal: { message: expect.stringContaining('comes back') } }],
    });
    phone = await phone.restarted();
    await readBank().then(phone.sync);
    expect([phone.spent(), (await newDevice()).spent()]).toEqual([before, before]);
    expect([phone.state.refused, phone.keysIn('outbox')]).toEqual([[], []]);
  },
);

it('an item for a person who is not back yet is sent once they are, and then its edit', async () => {
  const [tablet, personId, id] = [await newDevice(), randomUUID(), randomUUID()];
  const person = { id: personId, name: 'Sam', paymentApp: 'none', paymentHandle: '' };
  await tablet.run('person.add', person).then(tablet.sync).then(phone.sync);
  forgetLog(phone);
  await phone.run('tabItem.add', {
    id,
    personId,
    description: 'Pizza',
    amountCents: 500,
    date: '2027-01-08',
  });
  await phone.run('tabItem.edit', { id, amountCents: 600 }).then(phone.sync);
  await restore();
  for (const device of [phone, tablet, phone, tablet]) await device.sync();
  expect(tablet.state.ledger.all('tabItems')).toMatchObject([{ amountCents: 600 }]);
  expect(phone.state).toMatchObject({ refused: [], loss: null });
});

it('a device whose session the backup lacks sends its log after the next sign-in', async () => {
  await phone.spend(2).then(phone.sync);
  await restore();
  await server.services.db.delete(sessions).where(eq(sessions.userId, user.userId));
  expect((await user.get('/api/account')).json().reason).toBe('token_unknown');
  await phone.close({ keepsSentLog: true });
  user = await server.signIn(user.email);
  expect((await newDevice({ stored: phone.stored })).spent()).toEqual([1, 2]);
});

it('a device that was signed out from another is not told to keep its log', async () => {
  await (await server.signIn(user.email)).delete('/api/account/devices');
  expect((await user.get('/api/account')).json()).toEqual({ message: 'Sign in to keep going.' });
});

it('the server hands on commands for 30 days, and none that is padded', async () => {
  await phone.spend(2, { padding: 'x'.repeat(10_000) }).then(phone.sync);
  const ran = async () => (await user.post('/sync', { cursor: 0, ranAfter: 0, commands: [] })).json().ran;
  expect(await ran()).toMatchObject([{ args: first }]);
  daysLater(31);
  await server.runJob('prune-sync');
  expect(await ran()).toEqual([]);
});

it('signing out leaves only the outbox on the device', async () => {
  await phone.spend(2);
  await phone.close();
  expect([...phone.stored.keys()]).toEqual(phone.keysIn('outbox'));
  expect(phone.stored.size).toBe(1);
});

it('a teen is shown the link, split and notes that a restore lost', async () => {
  user = await member(server, 'teen', 'Sam');
  const [mom, device] = [await member(server, 'parent', 'Mom'), await newDevice()];
  restore = await backUpUser(server.services.db, user.userId);
  const url = await link(user, mom);
  await mom.put(`${url}/split`, { split: { spend: 40, save: 30, invest: 15, goals: 15 } });
  await mom.post(`${url}/encouragements`, { id: randomUUID(), message: 'Nice!' });
  await device.sync();
  await restore();
  await device.sync();
  expect((await device.restarted()).state.loss.entries.map(({ title }) => title).sort()).toEqual([
    'Mom set your split to 40/30/15/15',
    'Mom wrote “Nice!”',
    'Your link with Mom',
  ]);
});
