import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { act } from '@/components/forms/act';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { goBack } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { HANDLE_NAMES } from '@/core/tabs/handles';
import { PAYMENT_APP_NAMES, PAYMENT_APPS, type Person } from '@/core/tabs/records';
import { newId } from '@/src/platform/newId';
import { run } from '@/src/store/budget';
import { HandleField } from './HandleField';

const APPS = optionsOf(PAYMENT_APPS, PAYMENT_APP_NAMES);

async function remove({ id, name }: Person): Promise<void> {
  if (!(await act('person.delete', { id }))) return;
  router.dismissTo('/tabs');
  showToast(`${name} and their tab deleted`, () => act('person.restore', { id }));
}

export function PersonForm({ person }: { person?: Person }): ReactElement {
  const [id] = useState(() => person?.id ?? newId());
  const form = useForm({
    name: person?.name ?? '',
    paymentApp: person?.paymentApp ?? 'none',
    paymentHandle: person?.paymentHandle ?? '',
  });
  const { paymentApp } = form.values;

  const save = form.submit(async (values) => {
    if (person) {
      const newApp = form.changed.paymentApp && { paymentHandle: values.paymentHandle };
      await run('person.edit', { id, ...form.changed, ...newApp });
      return goBack();
    }
    await run('person.add', { id, ...values });
    router.replace({ pathname: '/person', params: { id } });
  });

  return (
    <FormScreen
      title={person ? 'Edit person' : 'Add a person'}
      form={form}
      submitLabel="Save person"
      onSubmit={save}
    >
      <TextField label="Name" autoCapitalize="words" autoFocus={!person} {...form.field('name')} />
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
      {person && <Button kind="danger" label="Delete person" onPress={() => void remove(person)} />}
    </FormScreen>
  );
}
