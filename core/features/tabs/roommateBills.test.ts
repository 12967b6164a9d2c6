import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runCommand } from '@/core/whole/commands/runCommand';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { addDays, dayOfMonth } from '@/core/basics/time/day';
import { parseMonthDay } from '@/core/basics/time/monthDayLabel';
import { MONTHS_PER_CATCH_UP } from './monthlyItems';
import { firstBillBehind, runDayLabel } from './roommateBills';
import { divideEqually } from './shares';
import { tabBudget } from './testing/tabBudget';

/** What the app does when it opens on a day. */
function openOn(budget, today) {
  budget.today = today;
  for (let bill; (bill = firstBillBehind(budget.ledger, today));) {
    budget.run('roommateBill.catchUp', { id: bill.id });
  }
}

const itemsOf = (ledger, personId) =>
  ledger
    .where('tabItems', 'personId', personId)
    .map(({ date, amountCents }) => `${date} ${amountCents}`)
    .sort();

/** Two devices that start alike and then see nothing of each other, and the server that they send to. */
function twoDevices(today, day) {
  const devices = [tabBudget({ today }), tabBudget({ today })];
  const [id] = devices.map((device) => device.shareMonthly(day));
  const { ledger, put } = createRowStore();
  const send = (device) => {
    for (const command of device.history.splice(0)) {
      runCommand(command, device.userId, ledger).changes?.forEach(put);
    }
  };
  devices.forEach(send);
  return { devices, id, ledger, send, sam: devices[0].sam, ana: devices[0].ana };
}

test.each([29, 30, 31])('day %i runs on each month’s last day, and says so', (day) => {
  const budget = tabBudget({ today: '2028-01-08' });
  budget.shareMonthly(day);
  openOn(budget, '2028-04-30');
  expect(itemsOf(budget.ledger, budget.sam)).toEqual(
    ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30'].map((date) => `${date} 2000`),
  );
  expect(runDayLabel(day)).toBe('the last day');
});

test('a day of the month is read as people type it', () => {
  expect(['3', ' 03 ', 'the 3rd', '31st', '', '-3', '1.5', '3/4'].map(parseMonthDay)).toEqual([
    3, 3, 3, 31, 0, 0, 0, 0,
  ]);
  expect([1, 2, 11, 22].map(runDayLabel)).toEqual(['the 1st', 'the 2nd', 'the 11th', 'the 22nd']);
});

test('one command catches up a bounded number of months', () => {
  const budget = tabBudget();
  const id = budget.shareMonthly(10);
  budget.today = '2036-12-31';
  budget.run('roommateBill.catchUp', { id });
  expect(itemsOf(budget.ledger, budget.sam)).toHaveLength(MONTHS_PER_CATCH_UP);
  openOn(budget, budget.today);
  expect(itemsOf(budget.ledger, budget.sam)).toHaveLength(120);
});

test('moving the day neither repeats a month nor loses one', () => {
  const budget = tabBudget();
  const id = budget.shareMonthly(10);
  const moveTo = (today, day) => {
    openOn(budget, today);
    budget.run('roommateBill.edit', { id, dayOfMonth: day, ...divideEqually(6_000, [budget.sam]) });
  };
  moveTo('2027-01-12', 20);
  moveTo('2027-02-12', 5);
  expect(itemsOf(budget.ledger, budget.sam)).toEqual(['2027-01-10 2000', '2027-02-05 3000']);
});

test('a deleted person gets no more items, and the others do', () => {
  const budget = tabBudget();
  budget.shareMonthly(10);
  budget.run('person.delete', { id: budget.ana });
  openOn(budget, '2027-01-10');
  expect(budget.ledger.all('tabItems')).toMatchObject([{ personId: budget.sam }]);
});

describe('with two devices', () => {
  const visit = fc.record({ device: fc.nat(1), daysLater: fc.nat(200), online: fc.boolean() });

  test('monthly items appear exactly once, however long each is offline and whichever sends first', () => {
    const day = fc.integer({ min: 1, max: 31 });
    const visits = fc.array(visit, { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(fc.nat(730), day, visits, fc.option(fc.nat(7)), (offset, day, visits, endsAt) => {
        const start = addDays('2027-01-01', offset);
        const { devices, id, ledger, send, sam, ana } = twoDevices(start, day);
        let [today, endedOn] = [start, undefined];
        visits.forEach(({ device, daysLater, online }, index) => {
          today = addDays(today, daysLater);
          openOn(devices[device], today);
          if (index === endsAt) {
            devices[device].run('roommateBill.end', { id });
            endedOn = today;
          }
          if (online) send(devices[device]);
        });
        devices.forEach(send);

        const expected = [];
        for (let date = start; date <= (endedOn ?? today); date = addDays(date, 1)) {
          const runs = day >= 29 ? dayOfMonth(addDays(date, 1)) === 1 : dayOfMonth(date) === day;
          if (runs) expected.push(`${date} 2000`);
        }
        expect([itemsOf(ledger, sam), itemsOf(ledger, ana)]).toEqual([expected, expected]);
      }),
    );
  });

  describe.each([
    ['first', [0, 1]],
    ['last', [1, 0]],
  ])('when the change reaches the server %s', (_, order) => {
    /** One device changes something on Feb 15; the other, unaware, opens in April. */
    function after(change) {
      const world = twoDevices('2027-01-08', 10);
      openOn(world.devices[0], '2027-02-15');
      change(world.devices[0], world.id);
      openOn(world.devices[1], '2027-04-30');
      order.forEach((index) => world.send(world.devices[index]));
      return [itemsOf(world.ledger, world.sam), itemsOf(world.ledger, world.ana)];
    }
    const BEFORE = ['2027-01-10 2000', '2027-02-10 2000'];

    test.each(['roommateBill.end', 'roommateBill.delete'])('%s is final', (name) => {
      expect(after((device, id) => device.run(name, { id }))).toEqual([BEFORE, BEFORE]);
    });

    test('later months have the edited terms', () => {
      const edit = (device, id) =>
        device.run('roommateBill.edit', { id, dayOfMonth: 20, ...divideEqually(9_000, [device.sam]) });
      expect(after(edit)).toEqual([[...BEFORE, '2027-03-20 4500', '2027-04-20 4500'], BEFORE]);
    });

    test('a deleted item stays deleted', () => {
      const [sam] = after((device) => {
        const [{ id }] = device.ledger.where('tabItems', 'personId', device.sam);
        device.run('tabItem.delete', { id });
      });
      expect(sam).toEqual(['2027-02-10 2000', '2027-03-10 2000', '2027-04-10 2000']);
    });
  });
});
