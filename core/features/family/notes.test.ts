import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatSplit, PRESET_SPLITS, splitOf } from '@/core/features/buckets/split';
import { nameId } from '@/core/basics/ids';
import { settingOf } from '@/core/features/profile/profile';
import { testBudget } from '@/core/testing/testBudget';
import { keptOldSplit, unreadNews } from './notes';
import { changeTeenSplit } from './parentChanges';
import { summaryFor } from './summary';
import { tell } from './tell';

const [DANA, LEE] = ['Dana', 'Lee'].map((name) => ({ id: nameId(name), name }));
const { saver, spender, goal_getter } = PRESET_SPLITS;
const OWN = { spend: 70, save: 10, invest: 10, goals: 10 };

const banners = ({ ledger }) =>
  unreadNews(ledger).map(({ fromName, kind, change }) =>
    change
      ? `${fromName} ${formatSplit(change.before)} to ${formatSplit(change.after)}`
      : `${fromName} ${kind}`,
  );
const splitIn = ({ ledger }) => splitOf(settingOf(ledger));
const parentSets = (budget, parent, split) => budget.change((rows) => changeTeenSplit(rows, parent, split));

test('only the latest of a parent’s comings and goings is news', () => {
  const budget = testBudget();
  const say = (parent, kind) => budget.change((rows) => tell(rows, parent, kind));
  say(LEE, 'joined');
  say(DANA, 'joined');
  say(DANA, 'left');
  expect(banners(budget)).toEqual(['Dana left', 'Lee joined']);
  budget.run('family.markRead', { id: unreadNews(budget.ledger)[0].id });
  say(DANA, 'joined');
  expect(banners(budget)).toEqual(['Dana joined', 'Lee joined']);
});

test('only the split that applies has a banner, and a parent learns that theirs was replaced', () => {
  const budget = testBudget();
  const danaSees = () => summaryFor(budget.ledger, DANA.id, budget.today).splitSet;
  parentSets(budget, DANA, saver);
  expect(danaSees()).toMatchObject({ by: 'you', replacedYours: false });
  parentSets(budget, LEE, spender);
  expect(banners(budget)).toEqual(['Lee 30/40/15/15 to 60/15/10/15']);
  expect(danaSees()).toMatchObject({ by: 'anotherParent', replacedYours: true });
  budget.run('split.set', { split: OWN });
  expect(banners(budget)).toEqual([]);
  expect(danaSees()).toMatchObject({ by: 'teen', replacedYours: true });
});

test('a dismissal that syncs late leaves the next banner up', () => {
  const budget = testBudget();
  parentSets(budget, DANA, saver);
  const [{ id }] = unreadNews(budget.ledger);
  parentSets(budget, DANA, spender);
  budget.run('family.markRead', { id });
  expect(banners(budget)).toEqual(['Dana 30/40/15/15 to 60/15/10/15']);
});

test('a teen’s earlier change yields to a parent’s, unless it was made in answer to it', () => {
  const budget = testBudget();
  budget.today = '2027-01-10';
  parentSets(budget, DANA, saver);
  budget.today = '2027-01-09';
  budget.run('split.set', { split: OWN });
  expect(splitIn(budget)).toEqual(saver);
  expect(banners(budget)).toEqual(['Dana 70/10/10/10 to 30/40/15/15']);

  budget.run('split.set', { split: OWN, seen: settingOf(budget.ledger).updatedAt });
  expect(splitIn(budget)).toEqual(OWN);
  expect(banners(budget)).toEqual([]);
});

test('the latest change wins, however late the teen’s changes sync', () => {
  const splits = [OWN, saver, spender, goal_getter];
  fc.assert(
    fc.property(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), (arrivals) => {
      const budget = testBudget();
      const arrived = [];
      for (const index of arrivals) {
        budget.today = `2027-01-1${index}`;
        // A parent is online, so their change is the latest so far.
        const byParent = index % 2 === 1 && arrived.every((other) => other < index);
        if (byParent) parentSets(budget, DANA, splits[index]);
        else budget.run('split.set', { split: splits[index] });
        arrived.push(index);
      }
      expect(splitIn(budget)).toEqual(goal_getter);
    }),
  );
});

test('pay logged before the change was heard of is known to have kept the old split', () => {
  const budget = testBudget();
  budget.earn(10000);
  parentSets(budget, DANA, saver);
  const kept = () => keptOldSplit(budget.ledger, unreadNews(budget.ledger)[0]);
  budget.earn(10000, { split: saver });
  expect(kept()).toBe(false);
  budget.earn(10000);
  expect(kept()).toBe(true);
});
