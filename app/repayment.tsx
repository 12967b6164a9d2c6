import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { RepaymentForm } from '@/components/tabs/RepaymentForm';
import { useLedger } from '@/src/store/budget';

/** Takes `id` to edit a repayment, or `personId` to log one. */
export default function RepaymentScreen({
  id,
  personId = '',
}: {
  id?: string;
  personId?: string;
}): ReactElement {
  const repayment = useOpenedRow('repayments', id);
  const person = useLedger().get('people', repayment?.personId ?? personId);
  return person ? <RepaymentForm person={person} repayment={repayment} /> : <Gone title="Repayment" />;
}
