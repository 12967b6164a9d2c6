import type { ReactElement } from 'react';
import { Problem } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Checkout } from './useCheckout';

export function CheckoutResult({ result }: Pick<Checkout, 'result'>): ReactElement | null {
  if (!result) return null;
  if (result.failed) return <Problem>{result.message}</Problem>;
  return (
    <Text role="alert" variant="label" center>
      {result.message}
    </Text>
  );
}
