import type { Id } from '@/core/basics/ids';
import { derive, type Ledger, tally } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import type { Cents } from '@/core/basics/money/formatMoney';
import { foldText } from '@/core/basics/text/cleanText';
import { compareText } from '@/core/basics/text/compareText';
import type { Person, Repayment, TabItem } from './records';
import { nextSharedWith } from './roommateBills';

const STATES = ['owes', 'youOwe', 'ahead', 'empty', 'settled'] as const;
export type TabState = (typeof STATES)[number];

export const TAB_STATE_NAMES: Record<TabState, string> = {
  owes: 'Owes you',
  youOwe: 'You owe',
  ahead: 'Paid ahead',
  empty: 'Nothing on the tab yet',
  settled: 'Settled',
};

export interface Tab {
  person: Person;
  itemsCents: Cents;
  repaidCents: Cents;
  /** Items less repayments: negative when the user owes. */
  netCents: Cents;
  /** What is owed, whichever way. */
  openCents: Cents;
  state: TabState;
}

const totalsByPerson = (table: 'tabItems' | 'repayments') =>
  tally(
    table,
    () => new Map<Id, Cents>(),
    (totals, { personId, amountCents }, sign) =>
      totals.set(personId, (totals.get(personId) ?? 0) + sign * amountCents),
  );
const [itemTotals, repaidTotals] = [totalsByPerson('tabItems'), totalsByPerson('repayments')];
const itemCounts = tally(
  'tabItems',
  () => new Map<Id, number>(),
  (counts, { personId }, sign) => counts.set(personId, (counts.get(personId) ?? 0) + sign),
);

function stateOf(ledger: Ledger, { id }: Person, netCents: Cents): TabState {
  if (netCents > 0) return 'owes';
  if (netCents === 0) return itemCounts(ledger).get(id) ? 'settled' : 'empty';
  return nextSharedWith(ledger, id) && isRepayment(tabHistory(ledger, id)[0]!) ? 'ahead' : 'youOwe';
}

/** Items less repayments. */
export const netOwedBy = (ledger: Ledger, personId: Id): Cents =>
  (itemTotals(ledger).get(personId) ?? 0) - (repaidTotals(ledger).get(personId) ?? 0);

export function tabOf(ledger: Ledger, person: Person): Tab {
  const itemsCents = itemTotals(ledger).get(person.id) ?? 0;
  const repaidCents = repaidTotals(ledger).get(person.id) ?? 0;
  const netCents = netOwedBy(ledger, person.id);
  const state = stateOf(ledger, person, netCents);
  return { person, itemsCents, repaidCents, netCents, openCents: Math.abs(netCents), state };
}

export const peopleByName = derive((ledger): Person[] =>
  [...ledger.all('people')].sort(
    (a, b) => compareText(foldText(a.name), foldText(b.name)) || compareText(a.id, b.id),
  ),
);

export function personNamed(ledger: Ledger, name: string): Person | undefined {
  return peopleByName(ledger).find((person) => foldText(person.name) === foldText(name));
}

/** Open tabs first, the largest on top. */
export const allTabs = derive((ledger): Tab[] =>
  peopleByName(ledger)
    .map((person) => tabOf(ledger, person))
    .sort((a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state) || b.openCents - a.openCents),
);

export interface TabTotals {
  owedCents: Cents;
  debtorCount: number;
  youOweCents: Cents;
}

/** What the user owes one friend does not lower what another owes them. */
export function tabTotals(ledger: Ledger): TabTotals {
  const totals = { owedCents: 0, debtorCount: 0, youOweCents: 0 };
  for (const { netCents, state } of allTabs(ledger)) {
    totals.owedCents += Math.max(netCents, 0);
    totals.debtorCount += Number(netCents > 0);
    if (state === 'youOwe') totals.youOweCents -= netCents;
  }
  return totals;
}

export type TabEntry = TabItem | Repayment;

export const isRepayment = (entry: TabEntry): entry is Repayment => 'routedToBuckets' in entry;

function entriesOf(ledger: Ledger, personId: Id): TabEntry[] {
  return [
    ...ledger.where('tabItems', 'personId', personId),
    ...ledger.where('repayments', 'personId', personId),
  ];
}

/** One person's items and repayments, newest first. */
export const tabHistory = derive((ledger, personId: Id): TabEntry[] =>
  entriesOf(ledger, personId).sort(newestFirst),
);
