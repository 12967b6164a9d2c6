import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { RolePicker } from '@/components/onboarding/RolePicker';
import { goBack } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { run } from '@/src/store/budget';
import { useProfile } from '@/src/store/profile';

export default function ProfileScreen(): ReactElement {
  const { displayName = '', role = 'solo' } = useProfile() ?? {};
  const form = useForm({ displayName, role });

  const save = form.submit(async () => {
    if (form.dirty) await run('profile.edit', form.changed);
    goBack();
  });

  return (
    <FormScreen title="About you" form={form} submitLabel="Save" onSubmit={save}>
      <TextField
        label="First name"
        icon="person-outline"
        autoComplete="given-name"
        onSubmitEditing={save}
        {...form.field('displayName')}
      />
      <RolePicker {...form.field('role')} />
    </FormScreen>
  );
}
