import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { BankPerks } from './BankPerks';

/** What linking is for, until a bank is linked. */
export function BankPitch(): ReactElement {
  return (
    <Column>
      <EmptyState
        icon="business-outline"
        title="Let your bank do the typing"
        body="It’s optional. Everything works by hand too."
      />
      <BankPerks />
    </Column>
  );
}
