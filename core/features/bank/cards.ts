import { derive, tally } from '@/core/basics/ledger/ledger';
import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { stands } from './records';

interface Flows {
  /** What went out of each account less what came in, since its lines began to count. */
  netOut: Map<Id, Cents>;
  /** Card payments that left a bank, and that no card's statement shows yet. */
  onTheWayCents: Cents;
}

const flows = tally(
  'bankRows',
  (): Flows => ({ netOut: new Map(), onTheWayCents: 0 }),
  (state, row, sign) => {
    if (!stands(row) || row.outcome === 'history') return;
    const cents = sign * row.amountCents;
    const net = state.netOut.get(row.accountId) ?? 0;
    state.netOut.set(row.accountId, net + (row.direction === 'debit' ? cents : -cents));
    if (row.purpose === 'card' && row.outcome === 'transfer' && !row.partnerId) state.onTheWayCents += cents;
  },
);

/** Purchases on imported cards that have counted as spending, and whose money is still in the bank. */
export const owedOnCards = derive((ledger): Cents => {
  const cards = ledger.where('bankAccounts', 'type', 'card');
  if (cards.length === 0) return 0;
  const { netOut, onTheWayCents } = flows(ledger);
  const owed = cards.reduce((sum, { id }) => sum + Math.max(0, netOut.get(id) ?? 0), 0);
  return Math.max(0, owed - onTheWayCents);
});
