import { type ReactElement, useState } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Screen';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { formatForInput } from '@/core/basics/money/formatMoney';
import type { Person, TabItem } from '@/core/features/tabs/records';
import { newId } from '@/src/platform/newId';
import { run } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export function TabItemForm({ person, item }: { person: Person; item?: TabItem }): ReactElement {
  const today = useToday();
  const [id] = useState(() => item?.id ?? newId());
  const form = useForm({
    amountCents: item ? formatForInput(item.amountCents) : '',
    description: item?.description ?? '',
    date: item?.date ?? today,
  });

  const save = form.submit(async (values) => {
    const fields = { ...values, amountCents: readAmount(values.amountCents) };
    if (item) await run('tabItem.edit', { id, ...onlyChanged(form, fields) });
    else await run('tabItem.add', { id, personId: person.id, ...fields });
    goBack();
  });

  return (
    <FormScreen title={item ? 'Edit item' : 'Add item'} form={form} submitLabel="Save item" onSubmit={save}>
      <MoneyField
        large
        label={`How much does ${person.name} owe?`}
        testID="amount"
        autoFocus={!item}
        {...form.field('amountCents')}
      />
      <TextField
        label="What for"
        placeholder="Pizza night"
        onSubmitEditing={save}
        {...form.field('description')}
      />
      <DateField label="Date" today={today} {...form.field('date')} />
      {item && <DeleteButton kind="tabItem" id={id} form={form} />}
    </FormScreen>
  );
}
