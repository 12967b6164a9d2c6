import type { ReactElement } from 'react';
import { BillDetails } from '@/components/bills/BillDetails';
import { Gone } from '@/components/forms/Gone';
import { useLedger } from '@/src/store/budget';

export default function BillScreen({ id }: { id: string }): ReactElement {
  const bill = useLedger().get('bills', id);
  return bill ? <BillDetails bill={bill} /> : <Gone title="Bill" />;
}
