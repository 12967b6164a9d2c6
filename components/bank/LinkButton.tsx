import type { ReactElement } from 'react';
import { showToast } from '@/components/ui/Toast';
import { refreshServerQueries } from '@/src/api/useServerQuery';
import { linkBank } from '@/src/bank/linkBank';
import { router } from '@/src/navigation/router';
import { usePremium } from '@/src/plans/usePremium';
import { BusyButton } from './BusyButton';

/** Leads to the paywall for a user with no plan. `linked` is how many accounts there are already. */
export function LinkButton({ linked }: { linked: number }): ReactElement {
  const { active } = usePremium();

  const link = async (): Promise<void> => {
    if (!active) return router.navigate('/paywall', { next: '/bank' });
    const { ok, accounts } = await linkBank();
    if (accounts > linked) showToast('Linked. Purchases will show up by themselves.');
    else
      showToast(
        ok ? 'No new account was linked.' : 'Your bank isn’t answering. Try again in a little while.',
      );
    await refreshServerQueries();
  };

  return (
    <BusyButton
      testID="link-bank"
      kind={linked > 0 ? 'quiet' : 'primary'}
      label={linked > 0 ? 'Link another account' : 'Link bank'}
      work={link}
    />
  );
}
