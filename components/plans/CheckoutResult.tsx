import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { Checkout } from './useCheckout';

export function CheckoutResult({ result }: Pick<Checkout, 'result'>): ReactElement | null {
  if (!result) return null;
  return (
    <Text role="alert" variant="label" center tone={result.failed ? 'danger' : 'text'}>
      {result.message}
    </Text>
  );
}
