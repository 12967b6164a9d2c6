import type { Ledger } from '@/core/basics/ledger/ledger';
import { foldText } from '@/core/basics/text/cleanText';
import { incomesInOrder } from './incomes';
import type { IncomeKind } from './records';

const INCOMES_REMEMBERED = 60;
const WORK = /\b(tips?|babysit|pet ?sit|dog ?walk|mow|tutor|shovel|doordash|instacart)(s|t?ing)?\b/;

/** What Extra Money from this source most likely is. Tips taken for a gift would not count as earned. */
export function likelyKind(ledger: Ledger, source: string): IncomeKind {
  const name = foldText(source);
  if (name === '') return 'gift';
  const earlier = incomesInOrder(ledger)
    .slice(-INCOMES_REMEMBERED)
    .findLast((income) => ['gift', 'side_gig'].includes(income.kind) && foldText(income.source) === name);
  return earlier?.kind ?? (WORK.test(name) ? 'side_gig' : 'gift');
}
