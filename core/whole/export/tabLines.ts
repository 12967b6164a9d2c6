import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { formatMoney } from '@/core/basics/money/formatMoney';
import { PAYMENT_APP_NAMES, type TabTables } from '@/core/features/tabs/records';
import { type Exports, type Line, yesOrNo } from './line';

/** Deleting a person hides their whole tab. */
function onTabOf(ledger: Ledger, personId: Id, line: Line): Line | null {
  const person = ledger.get('people', personId);
  return person ? { ...line, person: person.name } : null;
}

export const tabLines: Exports<keyof TabTables> = {
  people: ({ name, paymentApp, paymentHandle }) => ({
    record: 'Person',
    name,
    person: name,
    details: {
      'Pays with': paymentApp === 'none' ? null : PAYMENT_APP_NAMES[paymentApp],
      Handle: paymentHandle,
    },
  }),

  tabItems: (item, ledger) =>
    onTabOf(ledger, item.personId, {
      record: 'Tab item',
      date: item.date,
      name: item.description,
      cents: item.amountCents,
      status: item.isPayback ? 'You paid back' : item.amountCents < 0 ? 'You owe' : 'They owe',
      details: {
        'Split from': ledger.get('transactions', item.sourceTxnId ?? '')?.merchant,
        'Roommate bill': ledger.get('recurringSplits', item.recurringBillId ?? '')?.name,
      },
    }),

  repayments: (repayment, ledger) =>
    onTabOf(ledger, repayment.personId, {
      record: 'Repayment',
      date: repayment.date,
      cents: repayment.amountCents,
      details: { 'Added to your buckets': yesOrNo(repayment.routedToBuckets) },
    }),

  recurringSplits: (bill, ledger) => ({
    record: 'Roommate bill',
    date: bill.startedOn,
    name: bill.name,
    cents: bill.totalCents,
    status: bill.endedOn ? 'Ended' : 'Active',
    details: {
      'Day of the month': bill.dayOfMonth,
      Shares: bill.shares
        .flatMap(({ personId, cents }) => {
          const person = ledger.get('people', personId);
          return person ? `${person.name} ${formatMoney(cents)}` : [];
        })
        .join(', '),
      'Ended on': bill.endedOn,
    },
  }),

  ownHandles: ({ venmo, cashapp }) => ({
    record: 'Settings',
    name: 'Your payment handles',
    details: { [PAYMENT_APP_NAMES.venmo]: venmo, [PAYMENT_APP_NAMES.cashapp]: cashapp },
  }),
};
