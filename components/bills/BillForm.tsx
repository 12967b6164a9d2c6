import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { ChipField, optionsOf, SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Screen';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { refuse } from '@/core/basics/commands/command';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { type Interval, INTERVALS } from '@/core/basics/time/repeat';
import { INTERVAL_NAMES } from '@/core/features/bills/labels';
import { type Bill, SPREAD_CHOICES } from '@/core/features/bills/records';
import { nextUnpaidOn } from '@/core/features/bills/unpaid';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const REPEATS = optionsOf<Interval | 'once'>([...INTERVALS, 'once'], {
  ...INTERVAL_NAMES,
  once: 'Just once',
});
const SPREADS = optionsOf(SPREAD_CHOICES, { when_needed: 'When needed', always: 'Always', never: 'Never' });
const SPREAD_HINTS: Record<Bill['spread'], string> = {
  when_needed: 'Only if your bills would take more than half of one paycheck’s Spend.',
  always: 'Every paycheck sets a share aside.',
  never: 'It counts all at once, in the pay period that it’s due.',
};

export function BillForm({ bill }: { bill?: Bill }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const [id] = useState(() => bill?.id ?? newId());
  const form = useForm({
    name: bill?.name ?? '',
    amountCents: bill ? formatForInput(bill.amountCents) : '',
    every: (bill ? (bill.recurring ? bill.every : 'once') : 'month') as Interval | 'once',
    dueOn: bill ? (nextUnpaidOn(ledger, bill) ?? bill.firstDueOn) : null,
    spread: bill?.spread ?? 'when_needed',
    matchMerchant: bill?.matchMerchant ?? '',
  });

  const save = form.submit(async ({ every, dueOn, ...values }) => {
    const fields = { ...values, amountCents: readAmount(values.amountCents) };
    const timing = {
      dueOn: dueOn ?? refuse('dueOn', 'Pick the day that it is next due.'),
      recurring: every !== 'once',
      every: every === 'once' ? undefined : every,
    };
    const isRetimed = 'every' in form.changed || 'dueOn' in form.changed;
    if (!bill) await run('bill.add', { id, ...fields, ...timing });
    else await run('bill.edit', { id, ...onlyChanged(form, fields), ...(isRetimed && timing) });
    goBack();
  });

  return (
    <FormScreen title={bill ? 'Edit bill' : 'Add a bill'} form={form} submitLabel="Save bill" onSubmit={save}>
      <MoneyField large label="How much?" testID="amount" autoFocus={!bill} {...form.field('amountCents')} />
      <TextField label="Name" placeholder="Phone plan" {...form.field('name')} />
      <DateField label="Next due" range="any" today={today} {...form.field('dueOn')} />
      <ChipField label="How often" options={REPEATS} {...form.field('every')} />
      <SegmentField
        label="Set aside a share each payday"
        hint={SPREAD_HINTS[form.values.spread]}
        options={SPREADS}
        {...form.field('spread')}
      />
      <TextField
        label="Name on your bank statement (optional)"
        autoCorrect={false}
        hint="A matching charge from your bank checks this bill off for you."
        {...form.field('matchMerchant')}
      />
    </FormScreen>
  );
}
