import type { ReactElement } from 'react';
import { Paywall } from '@/components/plans/Paywall';
import { router, targetOf } from '@/src/navigation/router';
import { inAppPath } from '@/src/plans/inAppPath';

export default function PaywallScreen({ next }: { next?: string }): ReactElement {
  return <Paywall onDone={() => router.popTo(...targetOf(inAppPath(next) ?? '/plan'))} />;
}
