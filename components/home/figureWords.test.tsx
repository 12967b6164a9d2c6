import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { testBudget } from '@/core/testing/testBudget';
import { asideWords } from './figureWords';

const money = (cents) => formatMoneyShort(cents);

test('the figure is not said to include more than it is', () => {
  const budget = testBudget();
  budget.earn(10_000);
  budget.today = '2027-01-22';
  budget.earn(2_000, { leftoverChoice: 'spend' });
  expect(asideWords(budget.safe(), money)).toBe('Includes $50 from before');
  budget.spend(4_000);
  expect(asideWords(budget.safe(), money)).toBeNull();
});
