import { type Href, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Paywall } from '@/components/plans/Paywall';
import { inAppPath } from '@/src/plans/inAppPath';

export default function PaywallScreen(): ReactElement {
  const { next } = useLocalSearchParams();
  return <Paywall onDone={() => router.dismissTo((inAppPath(next) ?? '/plan') as Href)} />;
}
