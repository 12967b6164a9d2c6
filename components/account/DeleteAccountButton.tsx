import type { ReactElement } from 'react';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Problem } from '@/components/ui/Field';
import { showToast } from '@/components/ui/Toast';
import { deleteAccount } from '@/src/account/deleteAccount';
import { useSession } from '@/src/store/session';
import { BILLING_CONTINUES } from './BillingWarning';

const QUESTION = {
  title: 'Delete your account?',
  body: `This can’t be undone. ${BILLING_CONTINUES}`,
  yes: 'Delete for good',
  no: 'Keep my account',
  danger: true,
};

export function DeleteAccountButton(): ReactElement {
  const userId = useSession(({ session }) => session?.user.id);
  const form = useForm({});

  const remove = form.submit(async () => {
    if (!userId) return;
    await deleteAccount(userId);
    showToast('Your account is deleted.');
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
