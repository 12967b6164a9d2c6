import { afterAll, beforeAll, expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { startTestServer } from '../testing';
import { openPlayer } from './testing/player';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function twoDevices() {
  server.clock.set(new Date(2027, 0, 8, 12));
  const user = await server.signIn();
  const [phone, tablet] = [await openPlayer(user), await openPlayer(user)];
  await phone.setUp();
  function on(day, clock = '12:00') {
    server.clock.set(`${day}T${clock}`);
    for (const device of [phone, tablet]) device.setClock(day, clock);
  }
  async function syncBoth() {
    // Keeps the rate limiter's window moving.
    server.clock.advance(60_000);
    for (const device of [phone, tablet, phone]) await device.sync();
  }
  async function expectStreak(current) {
    await syncBoth();
    expect([phone.streak().current, tablet.streak().current]).toEqual([current, current]);
  }
  async function paidOn(day) {
    on(day);
    const id = await phone.earn();
    await syncBoth();
    return id;
  }
  return { user, phone, tablet, on, syncBoth, expectStreak, paidOn };
}

test('a year of paydays gives the same streak and badges on two devices', async () => {
  const { user, phone, tablet, on, expectStreak, paidOn } = await twoDevices();
  for (const day of ['2027-01-08', '2027-01-22', '2027-02-05', '2027-02-19'])
    await phone.check(await paidOn(day));
  await expectStreak(4);

  // The last minute of day 7, then the first of day 8.
  let id = await paidOn('2027-03-05');
  on('2027-03-12', '23:59');
  await tablet.check(id);
  await expectStreak(5);
  id = await paidOn('2027-03-19');
  on('2027-03-27', '00:00');
  await tablet.check(id);
  await expectStreak(0);
  await phone.check(await paidOn('2027-04-02'));
  await expectStreak(1);

  // Checked offline on day 3, and synced on day 10.
  id = await paidOn('2027-04-16');
  on('2027-04-19');
  await phone.check(id);
  on('2027-04-26');
  await tablet.sync();
  expect(tablet.streak().current).toBe(0);
  await expectStreak(2);

  // Half on each device, with neither knowing of the other.
  id = await paidOn('2027-04-30');
  on('2027-05-01');
  await phone.check(id, ['spend', 'save']);
  await tablet.check(id, ['invest', 'goals']);
  await expectStreak(3);

  // Two jobs overlap, and the later paycheck is finished first.
  id = await paidOn('2027-05-14');
  await tablet.check(await paidOn('2027-05-16'));
  await expectStreak(4);
  on('2027-05-18');
  await phone.check(id);
  await expectStreak(5);

  // Logged twice by mistake, then deleted.
  await phone.check(await paidOn('2027-05-28'));
  id = await paidOn('2027-05-29');
  on('2027-06-07');
  await expectStreak(0);
  await tablet.run('income.delete', { id });
  await expectStreak(6);

  // Logged under the wrong date, then corrected.
  on('2027-06-11');
  id = await phone.earn('2027-06-05');
  on('2027-06-14');
  await phone.check(id);
  await expectStreak(0);
  await tablet.run('income.edit', { id, date: '2027-06-11' });
  await expectStreak(7);

  // One clock jumps a month ahead and is put right. The other has flown west, to the day before.
  id = await paidOn('2027-06-25');
  phone.setClock('2027-07-25');
  await phone.sync();
  expect(phone.streak().current).toBe(0);
  on('2027-06-25');
  tablet.setClock('2027-06-24', '22:00');
  await tablet.check(id);
  await phone.earn('2027-05-02');
  await expectStreak(8);

  for (let day = '2027-07-09'; day < '2028'; day = addDays(day, 14)) await phone.check(await paidOn(day));
  await expectStreak(21);

  const newPhone = await openPlayer(user);
  newPhone.setClock('2027-12-31');
  for (const device of [phone, tablet, newPhone]) {
    expect(device.streak()).toEqual({ current: 21, best: 21, lastPaydayCompleted: '2027-12-24' });
    expect(device.badges()).toEqual({
      first_paycheck: '2027-01-08',
      same_day: '2027-01-08',
      streak_4: '2027-02-19',
      comeback: '2027-04-02',
      same_day_5: '2027-04-02',
      paydays_10: '2027-05-18',
      saved_100: '2027-06-14',
      streak_12: '2027-08-20',
    });
    expect(device.refused()).toEqual([]);
  }
  const keys = [...phone.played, ...tablet.played].map(({ key }) => key);
  expect(new Set(keys).size).toBe(keys.length);
  expect(newPhone.played).toEqual([]);
});

test('a device that lacks a missed paycheck cannot earn the streak badge', async () => {
  const { phone, tablet, on, syncBoth, paidOn } = await twoDevices();
  for (const day of ['2027-01-08', '2027-01-22', '2027-02-05']) await phone.check(await paidOn(day));
  on('2027-02-06');
  await tablet.earn();
  await tablet.sync();
  on('2027-02-19');
  await phone.check(await phone.earn());
  expect(phone.badges()).toHaveProperty('streak_4');
  await syncBoth();
  for (const device of [phone, tablet]) expect(device.badges()).not.toHaveProperty('streak_4');
});

test('a badge earned offline goes with its paycheck on every device, and comes back with it', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  const id = await phone.earn();
  await phone.check(id);
  await phone.run('income.delete', { id });
  await syncBoth();
  expect(tablet.badges()).toEqual({});
  await tablet.run('income.restore', { id });
  await syncBoth();
  expect(phone.badges()).toHaveProperty('first_paycheck', '2027-01-08');
  expect([phone.played.length, tablet.played.length]).toEqual([1, 0]);
});

test('a badge is earned when each device did half, and redoing a check elsewhere replays nothing', async () => {
  const { phone, tablet, syncBoth, paidOn } = await twoDevices();
  let id = await paidOn('2027-01-08');
  await phone.check(id, ['spend', 'save']);
  await tablet.check(id, ['invest', 'goals']);
  await syncBoth();
  expect(phone.badges()).toHaveProperty('first_paycheck', '2027-01-08');

  id = await paidOn('2027-01-22');
  await phone.check(id);
  await syncBoth();
  await tablet.check(id, ['goals'], false);
  await tablet.check(id, ['goals']);
  expect([phone.played.length, tablet.played.length]).toEqual([1, 0]);
});
