import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { addDays, dateOf } from '@/core/basics/time/day';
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
  await restore();
  await phone.sync();
  expect(phone.state.loss.entries).toMatchObject([{ amountCents: 2 }]);
  await tablet.sync().then(phone.sync);
  expect([phone.spent(), phone.state.loss]).toEqual([[1, 2], null]);
});

it('signing out leaves only the outbox on the device', async () => {
  await phone.spend(2);
  await phone.close();
  expect([...phone.stored.keys()]).toEqual(phone.keysIn('outbox'));
  expect(phone.stored.size).toBe(1);
});
