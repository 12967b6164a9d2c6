import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { owedOnCards } from '@/core/features/bank/cards';
import { datedNear } from '@/core/features/bank/nearby';
import type { BankAccount } from '@/core/features/bank/records';
import { latestCheck } from './checks';

// A purchase on a card is spent while its money is still in the bank, so a check has to know what is owed.

const DAYS_CURRENT = 3;

const cardsOf = (ledger: Ledger): readonly BankAccount[] => ledger.where('bankAccounts', 'type', 'card');

/** Whether the next check should ask what is owed: the last one did, or a card has been imported since. */
export function usesCard(ledger: Ledger): boolean {
  const check = latestCheck(ledger);
  if (!check) return cardsOf(ledger).length > 0;
  return (
    check.alsoHolds.includes('card') ||
    cardsOf(ledger).some(({ addedAt }) => (addedAt ?? '') > check.createdAt)
  );
}

/** What the imported statements say is owed, as long as each card's reaches the last few days. */
export function knownCardDebt(ledger: Ledger, today: Day): Cents | null {
  const cards = cardsOf(ledger);
  const recent = datedNear(ledger, 'bankRows', today, DAYS_CURRENT, 0).map(({ accountId }) => accountId);
  return cards.length > 0 && cards.every(({ id }) => recent.includes(id)) ? owedOnCards(ledger) : null;
}
