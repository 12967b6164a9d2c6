import type { ReactElement } from 'react';
import { BillForm } from '@/components/bills/BillForm';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';

export default function BillFormScreen({ id }: { id?: string }): ReactElement {
  const bill = useOpenedRow('bills', id);
  return id && !bill ? <Gone title="Edit bill" /> : <BillForm bill={bill} />;
}
