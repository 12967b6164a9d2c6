import type { ReactElement } from 'react';
import { Submit } from '@/components/forms/FormScreen';
import { readWith, useForm } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { joinSchema } from '@/core/features/family/api';
import { api } from '@/src/api/client';
import { refreshFamily } from './endLink';
import { OwnName, sendOwnName } from './OwnName';

export function JoinForm(): ReactElement {
  const form = useForm({ code: '', displayName: '' });
  const join = form.submit(async (values) => {
    const body = readWith(joinSchema, values);
    await sendOwnName(values.displayName);
    await api.post('/api/family/join', body);
    form.set({ code: '' });
    await refreshFamily();
  });
  return (
    <Section title="Link a teen">
      <Card>
        <OwnName reader="teen" {...form.field('displayName')} />
        <TextField
          label="Invite code"
          hint="Your teen makes one in their app, under More, then Family."
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={join}
          {...form.field('code')}
        />
        <Submit form={form} submitLabel="Link" onSubmit={join} />
      </Card>
      <Footnote>Linking is free. Your teen will see your name and email.</Footnote>
    </Section>
  );
}
