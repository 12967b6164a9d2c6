import type { Ledger } from '@/core/basics/ledger/ledger';

const DAYS_AT_ONCE = 150;
const PAUSE_MS = 20;

/**
 * Reads every expense, newest first and a few months at a time. A stored row is built when it is first read, and this
 * spares a search or an export from building them all at once. Answers how to stop it.
 */
export function buildExpenses(ledger: Ledger): () => void {
  const days = [...ledger.valuesOf('transactions', 'date')];
  const timer = setInterval(() => {
    for (const day of days.splice(-DAYS_AT_ONCE)) ledger.where('transactions', 'date', day);
    if (days.length === 0) clearInterval(timer);
  }, PAUSE_MS);
  return () => clearInterval(timer);
}
