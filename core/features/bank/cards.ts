import { derive, type Ledger, tally } from '@/core/basics/ledger/ledger';
import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { type Day, FIRST_DAY } from '@/core/basics/time/day';
import { type BankRow, stands } from './records';

export interface CardFlows {
  /** What went out of each account less what came in, by day, since its lines began to count. */
  netOut: Record<Id, Record<Day, Cents>>;
  /** Card payments that left a bank, and that no card's statement shows yet. */
  onTheWayCents: Cents;
}

export const noCardFlows = (): CardFlows => ({ netOut: {}, onTheWayCents: 0 });

export const netOutOf = (row: BankRow): Cents =>
  !stands(row) || row.outcome === 'history' ? 0 : row.amountCents * (row.direction === 'debit' ? 1 : -1);

export const onTheWayOf = (row: BankRow): Cents =>
  row.purpose === 'card' && row.outcome === 'transfer' && !row.partnerId ? row.amountCents : 0;

const flows = tally('bankRows', noCardFlows, (state, row, sign) => {
  const byDay = (state.netOut[row.accountId] ??= {});
  byDay[row.date] = (byDay[row.date] ?? 0) + sign * netOutOf(row);
  state.onTheWayCents += sign * onTheWayOf(row);
});

/** A payment of more than has been charged was for purchases from before the budget, and leaves later ones owed. */
const owedAfter = (byDay: Record<Day, Cents> = {}): Cents =>
  Object.keys(byDay)
    .sort()
    .reduce((owed, day) => Math.max(0, owed + byDay[day]!), 0);

export function owedOn({ netOut, onTheWayCents }: CardFlows): Cents {
  const owed = Object.values(netOut).reduce((sum, byDay) => sum + owedAfter(byDay), 0);
  return Math.max(0, owed - onTheWayCents);
}

export interface CardDebts {
  cards: { id: Id; cents: Cents }[];
  onTheWayCents: Cents;
}

/** What each imported card's lines leave owed. */
export const cardDebts = derive((ledger): CardDebts => {
  const { netOut, onTheWayCents } = flows(ledger);
  const cards = ledger.where('bankAccounts', 'type', 'card');
  return { cards: cards.map(({ id }) => ({ id, cents: owedAfter(netOut[id]) })), onTheWayCents };
});

export const flowsFrom = ({ cards, onTheWayCents }: CardDebts): CardFlows => ({
  netOut: Object.fromEntries(cards.map(({ id, cents }) => [id, { [FIRST_DAY]: cents }])),
  onTheWayCents,
});

/** Purchases on imported cards that have counted as spending, and whose money is still in the bank. */
export const owedOnCards = (ledger: Ledger): Cents =>
  ledger.where('bankAccounts', 'type', 'card').length > 0 ? owedOn(flowsFrom(cardDebts(ledger))) : 0;
