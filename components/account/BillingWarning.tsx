import type { ReactElement } from 'react';
import { openStorePage } from '@/components/plans/openStorePage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PLAN_NAMES } from '@/core/features/plans/products';
import { usePremium } from '@/src/plans/usePremium';
import { STORE_NAMES } from '@/src/plans/words';

export const BILLING_CONTINUES =
  'If you pay for a plan, the store keeps billing you until you cancel it there.';

export function BillingWarning(): ReactElement | null {
  const { subscription, plan, state } = usePremium();
  if (!subscription) return null;
  // A store that is still retrying a payment can charge, although the plan gives no access.
  if (!subscription.renewsAs || !(plan || state === 'retry'))
    return <Notice icon="card-outline" title="This doesn’t cancel a plan" body={BILLING_CONTINUES} />;
  return (
    <Notice
      urgent
      icon="card-outline"
      title={`Your ${PLAN_NAMES[subscription.renewsAs]} plan will keep billing`}
      body={`Deleting your account doesn’t stop it. Cancel it in ${STORE_NAMES[subscription.store]} first.`}
    >
      <Button small label="Cancel plan" onPress={() => openStorePage(subscription.store)} />
    </Notice>
  );
}
