import type { ReactElement } from 'react';
import { readWith, useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { teenNameSchema } from '@/core/features/family/api';
import { api } from '@/src/api/client';
import { refreshFamily } from './endLink';

/** For a teen who gave no name, so that two of them can be told apart. */
export function TeenName({ path }: { path: string }): ReactElement {
  const form = useForm({ name: '' });
  const save = form.submit((values) =>
    api.put(`${path}/name`, readWith(teenNameSchema, values)).then(refreshFamily),
  );
  return (
    <>
      <TextField
        label="What’s their name?"
        autoCapitalize="words"
        onSubmitEditing={save}
        {...form.field('name')}
      />
      {form.problem && <Problem>{form.problem}</Problem>}
      <Button small kind="secondary" label="Save name" busy={form.busy} onPress={save} />
    </>
  );
}
