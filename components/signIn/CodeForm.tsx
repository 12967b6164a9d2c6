import type { ReactElement } from 'react';
import { z } from 'zod';
import { Submit } from '@/components/forms/FormScreen';
import { readWith, useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { signInCodeSchema } from '@/core/features/auth/schemas';
import { api } from '@/src/api/client';
import { useIsLocal } from '@/src/api/useIsLocal';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  onCode: (code: string) => Promise<unknown>;
  onBack: () => void;
}

export function CodeForm({ email, submitLabel, onCode, onBack }: CodeFormProps): ReactElement {
  const isLocal = useIsLocal();
  const form = useForm({ code: '' });
  const verify = form.submit((values) => onCode(readWith(z.object({ code: signInCodeSchema }), values).code));
  const resend = form.submit(async () => {
    await api.post('/auth/code', { email });
    showToast('A new code is on its way.');
  });

  return (
    <Screen
      title="Enter your code"
      onBack={onBack}
      footer={<Submit form={form} submitLabel={submitLabel} onSubmit={verify} />}
    >
      <Text tone="muted">
        A 6-digit code is on its way to <Text variant="label">{email}</Text>. It works for 10 minutes.
      </Text>
      <TextField
        testID="code"
        label="Code"
        large
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={verify}
        {...form.field('code')}
      />
      {isLocal && (
        <Notice
          icon="terminal-outline"
          title="Look in your terminal"
          body="This server runs in local mode, so it prints the code where you started it."
        />
      )}
      <Button kind="quiet" label="Send a new code" onPress={resend} />
    </Screen>
  );
}
