import { type ReactElement, useState } from 'react';
import { ConfirmIdentity } from '@/components/account/ConfirmIdentity';
import { CodeForm } from '@/components/signIn/CodeForm';
import { EmailForm } from '@/components/signIn/EmailForm';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAccount } from '@/src/account/useAccount';
import { api } from '@/src/api/client';

export default function ChangeEmail(): ReactElement {
  const { data: account, error, refetch } = useAccount();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });

  async function change(code: string): Promise<void> {
    // After a refusal too, which may mean that the check has run out.
    await api.put('/api/account/email', { email, code }).finally(refetch);
    goBack();
    showToast(`You now sign in with ${email}.`);
  }

  if (!account) {
    return (
      <Screen title="Change email">
        {error ? <Unavailable message={error.message} onRetry={refetch} /> : <Loading />}
      </Screen>
    );
  }
  if (!account.isConfirmed)
    return <ConfirmIdentity account={account} submitLabel="Continue" onConfirmed={refetch} />;
  if (sent)
    return (
      <CodeForm
        email={email}
        submitLabel="Use this email"
        onCode={change}
        onBack={() => setStep({ email, sent: false })}
      />
    );
  return (
    <Screen title="Change email">
      {account.user.email && (
        <Text tone="muted">
          You sign in with <Text variant="label">{account.user.email}</Text>. Your budget comes with you.
        </Text>
      )}
      <EmailForm
        email={email}
        label="New email"
        hint="We’ll send a code there, to check that it’s yours."
        onSent={(to) => setStep({ email: to, sent: true })}
      />
      <Footnote>Pick one that you’ll keep. A school address stops working when you leave.</Footnote>
    </Screen>
  );
}
