import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Screen';
import { MoneyField, TextField } from '@/components/ui/TextField';
import type { Bill } from '@/core/features/bills/records';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { parseMonthDay } from '@/core/basics/time/monthDayLabel';
import { newId } from '@/src/platform/newId';
import { run } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const REPEATS = [
  { value: true, label: 'Every month' },
  { value: false, label: 'Just once' },
];

export function BillForm({ bill }: { bill?: Bill }): ReactElement {
  const today = useToday();
  const [id] = useState(() => bill?.id ?? newId());
  const form = useForm({
    name: bill?.name ?? '',
    amountCents: bill ? formatForInput(bill.amountCents) : '',
    recurring: bill?.recurring ?? true,
    dueDay: bill ? String(bill.dueDay) : '',
    dueOn: bill && !bill.recurring ? bill.firstDueOn : today,
    matchMerchant: bill?.matchMerchant ?? '',
  });

  const save = form.submit(async ({ amountCents, dueDay, dueOn, ...values }) => {
    const when = values.recurring ? { dueDay: parseMonthDay(dueDay) } : { dueOn };
    const fields = { ...values, ...when, amountCents: readAmount(amountCents) };
    if (!bill) await run('bill.add', { id, ...fields });
    else
      await run('bill.edit', { id, ...onlyChanged(form, fields), ...('recurring' in form.changed && when) });
    goBack();
  });

  return (
    <FormScreen title={bill ? 'Edit bill' : 'Add a bill'} form={form} submitLabel="Save bill" onSubmit={save}>
      <MoneyField large label="How much?" testID="amount" autoFocus={!bill} {...form.field('amountCents')} />
      <TextField label="Name" placeholder="Phone plan" {...form.field('name')} />
      <SegmentField label="How often" options={REPEATS} {...form.field('recurring')} />
      {form.values.recurring ? (
        <TextField
          label="Day of the month it’s due"
          placeholder="15"
          inputMode="numeric"
          hint="From 1 to 28. If it’s due later, use 28."
          {...form.field('dueDay')}
        />
      ) : (
        <DateField label="Due date" range="any" today={today} {...form.field('dueOn')} />
      )}
      <TextField
        label="Name on your bank statement (optional)"
        autoCorrect={false}
        hint="With a linked bank, a matching charge checks this bill off for you."
        {...form.field('matchMerchant')}
      />
    </FormScreen>
  );
}
