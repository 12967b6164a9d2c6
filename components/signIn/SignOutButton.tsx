import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ownEntries } from '@/components/sync/ownEntries';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { countOf } from '@/core/text/countOf';
import { useBudget } from '@/src/store/budget';
import { signOut } from '@/src/store/session';

export function SignOutButton(): ReactElement {
  const waiting = useBudget(({ unsent, refused }) => ownEntries(unsent).length + refused.length);

  const leave = async (): Promise<void> => {
    const warning = {
      title: `${countOf(waiting, 'change')} not sent yet`,
      body: 'They stay on this device and send the next time you sign in here. Your other devices won’t have them until then.',
      yes: 'Sign out anyway',
      no: 'Stay signed in',
      danger: true,
    };
    if (waiting > 0 && !(await confirm(warning))) return;
    router.dismissTo('/');
    await signOut();
  };

  return <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={() => void leave()} />;
}
