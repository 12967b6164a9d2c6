import type { ReactElement } from 'react';
import { useForm } from '@/components/forms/useForm';
import { ownEntries } from '@/components/sync/ownEntries';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { countOf } from '@/core/basics/text/countOf';
import { syncNow, useBudget } from '@/src/store/budget';
import { signOut } from '@/src/store/session';

function countWaiting(): number {
  const { unsent, refused } = useBudget.getState();
  return ownEntries(unsent).length + refused.length;
}

/** Sends what is waiting first, so that the warning is only about what cannot be sent. */
async function mayLeave(): Promise<boolean> {
  if (countWaiting() > 0) await syncNow();
  if (countWaiting() === 0) return true;
  return confirm({
    title: `${countOf(countWaiting(), 'change')} not sent yet`,
    body: 'What you entered stays on this device, and sends the next time you sign in here. Your other devices won’t have it until then.',
    yes: 'Sign out anyway',
    no: 'Stay signed in',
    danger: true,
  });
}

export function SignOutButton(): ReactElement {
  const form = useForm({});
  const leave = form.submit(async () => {
    if (!(await mayLeave())) return;
    await signOut();
  });
  return <Button kind="secondary" icon="log-out-outline" label="Sign out" busy={form.busy} onPress={leave} />;
}
