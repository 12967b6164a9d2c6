import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { WRONG_DATE } from '@/core/basics/sync/believableDate';
import { addDays, dateOf } from '@/core/basics/time/day';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { mayKeepDate } from '@/src/sync/misdated';
import { startTestServer } from '../testing';
import { expense, paycheck, testDevice } from './testing/testDevice';

const TODAY = '2027-01-08';
let server, user, phone, deviceDay;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const setBoth = (day) => server.clock.set(dateOf((deviceDay = day)));
const safeOn = (device, day = TODAY) => safeToSpend(device.state.ledger, day).cents;
const datesOn = (device) => device.state.ledger.all('transactions').map(({ date }) => date);

async function otherDevice() {
  const device = await testDevice(user, { now: server.clock.now });
  await device.sync();
  return device;
}

/** Each test starts with $250 safe to spend. */
beforeEach(async () => {
  setBoth(TODAY);
  user = await server.signIn();
  phone = await testDevice(user, { now: () => dateOf(deviceDay) });
  await phone.run('profile.setUp', { role: 'solo', split: PRESET_SPLITS.balanced, payFrequency: 'biweekly' });
  await phone.run('income.log', paycheck());
  await phone.sync();
});

it.each([
  ['2027-01-09', '2027-01-08T09:59:00Z', WRONG_DATE],
  ['2027-01-09', '2027-01-08T10:00:00Z', null],
  ['2099-12-31', '2027-01-08T12:00:00Z', WRONG_DATE],
  ['2000-01-01', '2027-01-08T12:00:00Z', WRONG_DATE],
  ['2025-01-08', '2027-01-08T12:00:00Z', null],
])('the server, asked for %s at %s, answers %j', async (day, now, refusal) => {
  server.clock.set(now);
  const command = { id: randomUUID(), name: 'expense.add', args: expense(100, { date: day }), day };
  const answer = await user.post('/sync', {
    cursor: 0,
    commands: [{ ...command, at: `${day}T00:00:00.000Z` }],
  });
  expect(answer.json().outcomes).toEqual([{ id: command.id, refusal }]);
});

it.each([1, 45, -3, -45, -9_800])(
  'entries wait while the clock is %i days out, and are re-dated',
  async (days) => {
    deviceDay = addDays(TODAY, days);
    await phone.spend(1_000, { date: deviceDay });
    await phone.sync();
    expect(phone.state).toMatchObject({
      trueDay: TODAY,
      unsent: [{ likelyAt: expect.stringContaining(TODAY) }],
    });
    expect(datesOn(await otherDevice())).toEqual([]);

    await phone.settleDates('redate');
    await phone.sync();
    const other = await otherDevice();
    expect([datesOn(other), safeOn(other), phone.state.unsent]).toEqual([[TODAY], 24_000, []]);
  },
);

it('shows the true figure once a clock that was ahead is corrected, and holds the entry even when its day comes', async () => {
  deviceDay = '2027-02-20';
  await phone.spend(1_000, { date: deviceDay });
  deviceDay = TODAY;
  await phone.sync();
  expect([phone.state.trueDay, datesOn(phone), safeOn(phone)]).toEqual([null, [TODAY], 24_000]);

  setBoth('2027-03-01');
  const restarted = await phone.restarted();
  await restarted.sync();
  expect(datesOn(await otherDevice())).toEqual([]);
  await restarted.settleDates('redate');
  await restarted.sync();
  expect(datesOn(await otherDevice())).toEqual([TODAY]);
});

it('knows offline that a clock at 2000 is wrong, and a bill added then counts once', async () => {
  deviceDay = '2000-01-01';
  const restarted = await phone.restarted();
  expect(restarted.state.trueDay).toBe(TODAY);
  const bill = { id: randomUUID(), name: 'Phone', amountCents: 2_500, recurring: true, dueDay: 15 };
  await restarted.run('bill.add', bill);

  deviceDay = TODAY;
  const corrected = await phone.restarted();
  expect(safeOn(corrected)).toBe(22_500);
  await corrected.settleDates('keep');
  await corrected.sync();
  expect(safeOn(await otherDevice())).toBe(22_500);
});

it('keeps a date that the user corrected by hand', async () => {
  deviceDay = '2027-02-20';
  await phone.spend(1_000, { date: '2027-01-07' });
  await phone.sync();
  await phone.settleDates('redate');
  await phone.sync();
  expect(datesOn(await otherDevice())).toEqual(['2027-01-07']);
});

it('sends an honest outbox that is a year old, unasked', async () => {
  await phone.spend(1_000);
  setBoth('2028-01-20');
  await server.runJob('prune-sync');
  const restarted = await phone.restarted();
  await restarted.sync();
  expect(restarted.state).toMatchObject({ unsent: [], refused: [], trueDay: null, loss: null });
  expect(datesOn(await otherDevice())).toEqual([TODAY]);
});

it('lets the user keep the dates of entries that are older than the clock’s mistake', async () => {
  await phone.spend(1_000);
  server.clock.set(dateOf('2027-02-01'));
  deviceDay = '2027-01-25';
  await phone.sync();
  await phone.settleDates('keep');
  await phone.sync();
  expect(datesOn(await otherDevice())).toEqual([TODAY]);
});

it('a re-dated paycheck gives the figures of one logged at the true time', async () => {
  const rent = { id: randomUUID(), name: 'Rent', amountCents: 20_000, recurring: true, dueDay: 25 };
  const payOn = async (device, date) => {
    await device.run('income.log', { ...paycheck(), date, leftoverChoice: 'save' });
    return device.state.lastRun;
  };
  await phone.run('bill.add', rent).then(phone.sync);
  setBoth('2027-01-22');
  const honest = await payOn(await otherDevice(), '2027-01-22');

  deviceDay = '2027-04-30';
  const misdated = await payOn(phone, deviceDay);
  await phone.sync();
  await phone.settleDates('redate');
  expect(misdated.args.held).not.toEqual(honest.args.held);
  expect(phone.state.unsent[0].command.args).toEqual({ ...honest.args, id: misdated.args.id });
});

describe('a clock that steps back with no server to ask', () => {
  const spendOn = (day, cents) => ((deviceDay = day), phone.spend(cents, { date: day }));

  /** The app is opened with no connection. */
  async function openOn(day) {
    deviceDay = day;
    const offline = await testDevice(user, {
      stored: phone.stored,
      now: () => dateOf(deviceDay),
      send: () => Promise.reject(),
    });
    await offline.sync().catch(() => {});
    phone = await phone.restarted();
  }

  async function backOnline(day, ...answers) {
    setBoth(day);
    phone = await phone.restarted();
    for (const answer of answers) {
      await phone.sync();
      expect(phone.state.unsent.filter(({ likelyAt }) => likelyAt).map(mayKeepDate)).toEqual([true]);
      await phone.settleDates(answer);
    }
    await phone.sync();
    expect(phone.state).toMatchObject({ unsent: [], refused: [] });
    return datesOn(await otherDevice()).sort();
  }

  it('was ahead, and its date has come by the next sync', async () => {
    await spendOn('2027-01-15', 1);
    await openOn('2027-01-10');
    await spendOn('2027-01-11', 2);
    expect(await backOnline('2027-01-20', 'redate')).toEqual(['2027-01-10', '2027-01-11']);
  });

  it('was then behind, though not behind the last sync, and is right by the next', async () => {
    await spendOn('2027-01-15', 1);
    await openOn('2027-01-10');
    await spendOn('2027-01-10', 2);
    expect(await backOnline('2027-01-20', 'keep', 'redate')).toEqual(['2027-01-15', '2027-01-15']);
  });

  it('is noticed even when nothing was entered before it', async () => {
    await openOn('2027-01-15');
    await spendOn('2027-01-10', 1);
    expect(await backOnline('2027-01-20', 'redate')).toEqual(['2027-01-15']);
  });

  it('asks nothing when the server’s time shows that the later entries are right', async () => {
    await openOn('2027-01-15');
    await spendOn('2027-01-10', 1);
    expect(await backOnline('2027-01-11')).toEqual(['2027-01-10']);
  });

  it('loses nothing when the app never ran on both sides of it', async () => {
    await spendOn('2027-01-15', 1);
    expect(await backOnline('2027-01-20')).toEqual(['2027-01-15']);
  });
});
