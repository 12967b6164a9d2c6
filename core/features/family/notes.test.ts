import { expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { nameId } from '@/core/basics/ids';
import { testBudget } from '@/core/testing/testBudget';
import { unreadNews } from './notes';
import { changeTeenSplit, tellTeen } from './parentChanges';

const [DANA, LEE] = ['Dana', 'Lee'].map((name) => ({ id: nameId(name), name }));

test('only the latest of a parent’s comings and goings is news', () => {
  const budget = testBudget();
  const tell = (parent, kind) => budget.change((rows) => tellTeen(rows, parent, kind));
  const news = () => unreadNews(budget.ledger).map(({ fromName, kind }) => `${fromName} ${kind}`);
  tell(LEE, 'joined');
  tell(DANA, 'joined');
  budget.change((rows) => changeTeenSplit(rows, DANA, PRESET_SPLITS.saver));
  expect(news()).toEqual(['Dana split', 'Dana joined', 'Lee joined']);

  tell(DANA, 'left');
  expect(news()).toEqual(['Dana left', 'Dana split', 'Lee joined']);
  budget.run('family.markRead', { id: unreadNews(budget.ledger)[0].id });
  expect(news()).toEqual(['Dana split', 'Lee joined']);
  tell(DANA, 'joined');
  expect(news()).toEqual(['Dana joined', 'Dana split', 'Lee joined']);
});
