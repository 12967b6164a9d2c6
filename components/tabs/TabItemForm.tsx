import { type ReactElement, useState } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { SegmentField } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Screen';
import { MoneyField, TextField } from '@/components/ui/TextField';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { canTurnRound } from '@/core/features/tabs/items';
import type { Person, TabItem } from '@/core/features/tabs/records';
import { newId } from '@/src/platform/newId';
import { run } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

interface TabItemFormProps {
  person: Person;
  item?: TabItem;
  iOwe: boolean;
}

export function TabItemForm({ person, item, iOwe }: TabItemFormProps): ReactElement {
  const today = useToday();
  const [id] = useState(() => item?.id ?? newId());
  const form = useForm({
    amountCents: item ? formatForInput(Math.abs(item.amountCents)) : '',
    description: item?.description ?? '',
    date: item?.date ?? today,
    iOwe: item ? item.amountCents < 0 : iOwe,
  });

  const save = form.submit(async (values) => {
    const fields = { ...values, amountCents: readAmount(values.amountCents) };
    if (item) await run('tabItem.edit', { id, ...onlyChanged(form, fields) });
    else await run('tabItem.add', { id, personId: person.id, ...fields });
    goBack();
  });

  const question = item?.isPayback
    ? 'How much did you pay?'
    : form.values.iOwe
      ? `How much do you owe ${person.name}?`
      : `How much does ${person.name} owe?`;
  return (
    <FormScreen title={item ? 'Edit item' : 'Add item'} form={form} submitLabel="Save item" onSubmit={save}>
      {(!item || canTurnRound(item)) && (
        <SegmentField
          hideLabel
          label="Who owes"
          options={[
            { value: false, label: 'They owe me' },
            { value: true, label: 'I owe them' },
          ]}
          {...form.field('iOwe')}
        />
      )}
      <MoneyField
        large
        label={question}
        hint={form.values.iOwe ? 'It leaves your budget when you pay it back.' : undefined}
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
