import type { ReactElement } from 'react';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Problem } from '@/components/ui/Field';
import type { Account } from '@/core/features/auth/account';
import { deleteAccount } from '@/src/account/deleteAccount';
import { api } from '@/src/api/client';
import { BILLING_CONTINUES } from './BillingWarning';

const QUESTION = {
  title: 'Delete your account?',
  body: `This can’t be undone. ${BILLING_CONTINUES}`,
  yes: 'Delete for good',
  no: 'Keep my account',
  danger: true,
};

export function DeleteAccountButton({
  onUnconfirmed,
}: {
  onUnconfirmed: (account: Account) => void;
}): ReactElement {
  const form = useForm({});

  const remove = form.submit(async () => {
    const { data: account } = await api.get<Account>('/api/account');
    if (account.isConfirmed) await deleteAccount();
    else onUnconfirmed(account);
  });

  return (
    <>
      <Problem>{form.problem}</Problem>
      <Button
        kind="danger"
        icon="trash-outline"
        label="Delete my account"
        busy={form.busy}
        onPress={() => void confirm(QUESTION).then((yes) => (yes ? remove() : undefined))}
      />
    </>
  );
}
