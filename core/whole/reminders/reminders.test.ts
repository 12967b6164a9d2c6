import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { linkedBudget } from '@/core/features/bank/testing/linkedBudget';
import { checkInId } from '@/core/features/game/checkIns';
import { checkMoves } from '@/core/features/game/testing/playing';
import { anyAction, play } from '@/core/testing/arbitraries';
import { testBudget } from '@/core/testing/testBudget';
import { addBill } from '../widgets/testing/situations';
import { remindersOf } from './reminders';

const remind = (budget, now = {}) => remindersOf(budget.ledger, budget.today, { hour: 9, taken: [], ...now });
const times = (budget, now?) =>
  remind(budget, now).map(({ day, hour, route }) => `${day.slice(5)} ${hour}h ${route}`);

function paid({ checked = true, ...options } = {}) {
  const budget = testBudget(options);
  const incomeId = budget.earn(50_000, { source: 'Sunny Scoops' });
  if (checked) checkMoves(budget, incomeId);
  return budget;
}

test('a reminder goes when it is no longer true, or is switched off', () => {
  const budget = paid();
  expect(times(budget)).toEqual(['01-22 16h /log-income']);
  budget.today = '2027-01-22';
  budget.earn(50_000);
  expect(times(budget)).toEqual(['01-28 17h /moves', '02-05 16h /log-income']);
  budget.run('game.setChoices', { paydayReminder: false });
  expect(times(budget)).toEqual(['01-28 17h /moves']);
  budget.run('game.setChoices', { deadlineReminder: false });
  expect(times(budget)).toEqual([]);
});

test('nothing nags: not Extra Money, a second paycheck on the same day, or a late payday', () => {
  const budget = paid({ checked: false });
  budget.earn(9_000, { source: 'Sunny Scoops' });
  budget.earn(2_000, { kind: 'gift', date: '2027-01-07' });
  expect(times(budget)).toEqual(['01-14 17h /moves', '01-22 16h /log-income']);
  budget.today = '2027-01-23';
  expect(times(budget)).toEqual([]);
});

test('moves are reminded of on day 7 only if day 6 had no reminder', () => {
  const budget = paid({ checked: false });
  const [onDay6] = remind(budget);
  budget.today = '2027-01-14';
  expect(times(budget, { hour: 18 })).toContain('01-15 17h /moves');
  expect(times(budget, { hour: 18, taken: [onDay6] })).toEqual(['01-22 16h /log-income']);

  const late = testBudget({ today: '2027-01-14' });
  late.earn(50_000, { date: '2027-01-08' });
  expect(times(late)[0]).toBe('01-15 17h /moves');
});

test('a paycheck that the bank found at 9 leads to its split at 4, and not to the form', () => {
  const bank = linkedBudget();
  checkMoves(bank, bank.earn(50_000));
  bank.receive([bank.credit(50_000)]);
  bank.wait(14);
  bank.receive([bank.credit(48_000)]);
  expect(remind(bank)).toMatchObject([
    { day: '2027-01-22', hour: 16, title: 'Your paycheck is in', route: '/' },
  ]);
});

test('a bill is reminded of the day before, also behind an overdue one, and not once it is paid', () => {
  const budget = paid();
  addBill(budget, 'Gym', 1_000, 9);
  const billId = addBill(budget, 'Phone', 4_000, 12);
  addBill(budget, 'Music', 500, 12);
  budget.today = '2027-01-10';
  expect(remind(budget)[0]).toMatchObject({
    day: '2027-01-11',
    title: '2 bills are due tomorrow',
    route: '/bills',
  });
  budget.run('bill.pay', { billId, dueOn: '2027-01-12' });
  expect(remind(budget)[0].title).toBe('A bill is due tomorrow');
  budget.run('game.setChoices', { billReminder: false });
  expect(times(budget)).toEqual(['01-22 16h /log-income']);
});

test('what loses its day takes the next, or a line in the reminder that won', () => {
  const budget = paid({ checked: false, payFrequency: 'weekly' });
  addBill(budget, 'Phone', 4_000, 15);
  expect(remind(budget)).toMatchObject([
    { day: '2027-01-14', route: '/moves' },
    { day: '2027-01-15', title: 'It’s payday', body: expect.stringMatching(/ A bill is due today, too\.$/) },
  ]);
});

test('the evening check-in is off until asked for, backs off when ignored, and starts again when answered', () => {
  const budget = paid({ payFrequency: 'monthly' });
  const evenings = (now?) => remind(budget, now).filter(({ hour }) => hour === 20);
  const dates = (now?) => evenings(now).map(({ day }) => Number(day.slice(8)));
  expect(dates()).toEqual([]);
  budget.run('game.setChoices', { checkInReminder: true });
  expect(dates()).toEqual([8, 9, 11, 15, 22]);

  const taken = evenings();
  budget.today = '2027-01-23';
  expect(dates({ taken })).toEqual([]);
  budget.change((rows) => rows.put('checkIns', { id: checkInId(budget.today), date: budget.today }));
  expect(dates({ taken }).slice(0, 3)).toEqual([24, 25, 27]);
});

test('however often it is rescheduled, a day has one reminder at most, none repeats, and none names money', () => {
  const looks = fc.array(fc.tuple(fc.nat(2), fc.nat(23)), { maxLength: 12 });
  fc.assert(
    fc.property(
      fc.array(anyAction, { maxLength: 8 }),
      fc.integer({ min: 1, max: 28 }),
      looks,
      (actions, dueDay, visits) => {
        const budget = paid({ checked: false });
        budget.run('game.setChoices', { checkInReminder: true });
        addBill(budget, 'Phone', 4_000, dueDay);
        actions.forEach((action) => play(budget, action));

        let [shown, scheduled, hour] = [[], [], 0];
        for (const [wait, later] of visits) {
          [budget.today, hour] = [addDays(budget.today, wait), wait ? later : Math.max(hour, later)];
          const isPast = (each) =>
            each.day < budget.today || (each.day === budget.today && each.hour <= hour);
          shown = [...shown, ...scheduled.filter(isPast)];
          scheduled = remind(budget, { hour, taken: shown });
          expect(scheduled.filter(isPast)).toEqual([]);
        }
        const all = [...shown, ...scheduled];
        for (const field of ['day', 'key'])
          expect(new Set(all.map((each) => each[field])).size).toBe(all.length);
        for (const { title, body } of all) expect(title + body).not.toMatch(/\$|Sunny|Phone/);
      },
    ),
    { numRuns: 40 },
  );
});
