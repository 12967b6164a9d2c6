import type { ReactElement } from 'react';
import { BusyButton } from '@/components/bank/BusyButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { api } from '@/src/api/client';
import { router } from '@/src/navigation/router';
import { syncNow } from '@/src/store/budget';

/** A teen's request, on their parent's Home. */
export function AskNotice({ name, linkId }: { name: string; linkId: string }): ReactElement {
  return (
    <Notice
      testID="ask-notice"
      icon="hand-left-outline"
      title={`${name} is asking for the Family plan`}
      body="It lets them link their bank, so pay and purchases log themselves."
    >
      <Button
        small
        text="See the price"
        label={`See the price of Family for ${name}`}
        onPress={() => router.navigate('/paywall', { plan: 'family' })}
      />
      <BusyButton
        small
        kind="quiet"
        text="Not now"
        label={`Tell ${name} not now`}
        work={() => api.delete(`/api/family/links/${linkId}/ask-to-pay`).then(syncNow)}
      />
    </Notice>
  );
}
