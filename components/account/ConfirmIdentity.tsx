import { type ReactElement, useState } from 'react';
import { Submit } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { CodeForm } from '@/components/signIn/CodeForm';
import { StoreSignIn } from '@/components/signIn/StoreSignIn';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import type { Account } from '@/core/features/auth/account';
import { PROVIDER_NAMES } from '@/core/features/auth/storeSignIn';
import { askStore, type signInWithStore } from '@/src/account/signInWithStore';
import { api } from '@/src/api/client';

interface ConfirmIdentityProps {
  account: Account;
  /** Says what happens once the code is right. */
  submitLabel: string;
  onConfirmed: () => Promise<unknown>;
  onBack?: () => void;
}

/** Asks for a code or a store sign-in, in place of a screen that changes something for good. */
export function ConfirmIdentity({
  account,
  submitLabel,
  onConfirmed,
  onBack,
}: ConfirmIdentityProps): ReactElement {
  const { email } = account.user;
  const [isSent, setIsSent] = useState(false);
  const form = useForm({});
  const sendCode = form.submit(async () => {
    await api.post('/auth/code', { email });
    setIsSent(true);
  });
  const confirmByCode = (code: string): Promise<unknown> =>
    api.post('/api/account/confirm', { code }).then(onConfirmed);
  const confirmByStore: typeof signInWithStore = async (provider, ask) => {
    const body = await askStore(provider, ask);
    if (body) await api.post('/api/account/confirm-store', body).then(onConfirmed);
  };

  if (email && isSent)
    return (
      <CodeForm
        email={email}
        submitLabel={submitLabel}
        onCode={confirmByCode}
        onBack={() => setIsSent(false)}
      />
    );
  const stores = account.providers.map((provider) => PROVIDER_NAMES[provider]).join(' or ');
  return (
    <Screen title="Is it you?" onBack={onBack}>
      <EmptyState
        icon="shield-checkmark-outline"
        title="One quick check"
        body={`So that nobody else with your phone can do this, ${email ? `we’ll send a code to ${email}` : `sign in with ${stores} again`}.`}
      />
      <Column>
        {email && <Submit form={form} submitLabel="Email me a code" onSubmit={sendCode} />}
        <StoreSignIn providers={account.providers} onAsk={confirmByStore} />
      </Column>
    </Screen>
  );
}
