import { type ReactElement, useState } from 'react';
import { DeleteButton, type DeleteButtonProps } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { goBack } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { refuse } from '@/core/basics/commands/command';
import { formatMoney } from '@/core/basics/money/formatMoney';
import { HANDLE_NAMES } from '@/core/features/tabs/handles';
import { PAYMENT_APP_NAMES, PAYMENT_APPS, type Person } from '@/core/features/tabs/records';
import { personNamed, type Tab, tabOf } from '@/core/features/tabs/tabs';
import { router } from '@/src/navigation/router';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { HandleField } from './HandleField';

const APPS = optionsOf(PAYMENT_APPS, PAYMENT_APP_NAMES);

function deleteQuestion({ person: { name }, state, openCents }: Tab): DeleteButtonProps['askFirst'] {
  if (openCents === 0) return undefined;
  return {
    title: `${state === 'owes' ? `${name} still owes you` : `You still owe ${name}`} ${formatMoney(openCents)}`,
    body: 'Deleting them deletes their tab too.',
    yes: 'Delete anyway',
    no: 'Keep the tab',
    danger: true,
  };
}

export function PersonForm({ person }: { person?: Person }): ReactElement {
  const ledger = useLedger();
  const [id] = useState(() => person?.id ?? newId());
  const form = useForm({
    name: person?.name ?? '',
    paymentApp: person?.paymentApp ?? 'none',
    paymentHandle: person?.paymentHandle ?? '',
  });
  const { paymentApp } = form.values;

  const save = form.submit(async (values) => {
    const namesake = 'name' in form.changed && personNamed(ledger, values.name);
    if (namesake && namesake.id !== id)
      refuse('name', `${namesake.name} already has a tab. For someone else, add a last name or initial.`);
    if (person) {
      const newApp = form.changed.paymentApp && { paymentHandle: values.paymentHandle };
      await run('person.edit', { id, ...form.changed, ...newApp });
      return goBack();
    }
    await run('person.add', { id, ...values });
    router.replace('/person', { id });
  });

  return (
    <FormScreen
      title={person ? 'Edit person' : 'Add person'}
      form={form}
      submitLabel="Save person"
      onSubmit={save}
    >
      <TextField
        label="Name"
        autoCapitalize="words"
        placeholder="Jordan"
        autoFocus={!person}
        onSubmitEditing={save}
        {...form.field('name')}
      />
      <SegmentField
        label="They pay with"
        options={APPS}
        hint="Nudges can carry a payment link for that app."
        {...form.field('paymentApp')}
        onChange={(app) =>
          form.set({
            paymentApp: app,
            paymentHandle: (app === person?.paymentApp && person.paymentHandle) || '',
          })
        }
      />
      {paymentApp !== 'none' && (
        <HandleField
          app={paymentApp}
          label={`Their ${HANDLE_NAMES[paymentApp]} (optional)`}
          hint={`Lets you request money from them in ${PAYMENT_APP_NAMES[paymentApp]}.`}
          {...form.field('paymentHandle')}
        />
      )}
      {person && (
        <DeleteButton
          kind="person"
          id={id}
          form={form}
          what={`${person.name} and their tab`}
          askFirst={deleteQuestion(tabOf(ledger, person))}
          leave={() => router.popTo('/tabs')}
        />
      )}
    </FormScreen>
  );
}
