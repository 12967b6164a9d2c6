import type { ReactElement } from 'react';
import { Paywall } from '@/components/plans/Paywall';
import { linkedAccounts } from '@/core/features/bank/figures';
import { PLAN_IDS } from '@/core/features/plans/records';
import { router, targetOf } from '@/src/navigation/router';
import { inAppPath } from '@/src/plans/inAppPath';
import { useLedger } from '@/src/store/budget';
import { useProfile } from '@/src/store/profile';

export default function PaywallScreen({ next, plan }: { next?: string; plan?: string }): ReactElement {
  const isParent = useProfile()?.role === 'parent';
  const hasBank = linkedAccounts(useLedger()).length > 0;
  // A trial that no one links a bank in shows nothing. A parent is more often buying for their teens.
  const landing = (isTrial: boolean): string => (isTrial && !isParent && !hasBank ? '/bank' : '/plan');
  return (
    <Paywall
      plan={PLAN_IDS.find((id) => id === plan)}
      onDone={(effect) => router.popTo(...targetOf(inAppPath(next) ?? landing(effect === 'trial')))}
    />
  );
}
