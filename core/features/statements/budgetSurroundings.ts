import { derive } from '@/core/basics/ledger/ledger';
import { addDays, type Day } from '@/core/basics/time/day';
import { type Surroundings, surroundingsIn } from '@/core/features/bank/surroundings';
import { historyKeptFrom } from '@/core/features/bank/takeIn';
import { budgetStart } from './budgetStart';

/**
 * What a line of any day would be compared with. It needs no file, so the import screen asks for it while the picker is
 * open. Every day that a preview can ask about is read here, which is how `derive` learns what it rests on.
 */
export const budgetSurroundings = derive((ledger, today: Day): Surroundings => {
  const around = surroundingsIn(ledger);
  const first = historyKeptFrom({ countsFrom: budgetStart(ledger, today) });
  for (let day = first; day <= today; day = addDays(day, 1)) {
    around.expensesNear(day);
    around.incomesNear(day);
    around.rowsNear(day);
  }
  return around;
});
