import type { ReactElement } from 'react';
import { z } from 'zod';
import { Submit } from '@/components/forms/FormScreen';
import { readWith, useForm } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { emailSchema } from '@/core/features/auth/schemas';
import { checkAge } from '@/src/account/checkAge';
import { api } from '@/src/api/client';

interface EmailFormProps {
  email: string;
  label?: string;
  hint?: string;
  onSent: (email: string) => void;
}

export function EmailForm({
  email,
  label = 'Email',
  hint = 'New or returning, we’ll send you a code. No password.',
  onSent,
}: EmailFormProps): ReactElement {
  const form = useForm({ email });

  const send = form.submit(async (values) => {
    const body = readWith(z.object({ email: emailSchema }), values);
    await checkAge();
    await api.post('/auth/code', body);
    onSent(body.email);
  });

  return (
    <Card>
      <TextField
        testID="email"
        label={label}
        hint={hint}
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
        {...form.field('email')}
      />
      <Submit form={form} submitLabel="Email me a code" onSubmit={send} />
    </Card>
  );
}
