import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { RepaymentForm } from '@/components/tabs/RepaymentForm';
import { useLedger } from '@/src/store/budget';

/** Takes `id` to edit a repayment, or `personId` to log one. */
export default function RepaymentScreen(): ReactElement {
  const { id = '', personId = '' } = useLocalSearchParams<{ id?: string; personId?: string }>();
  const ledger = useLedger();
  const repayment = ledger.get('repayments', id);
  const person = ledger.get('people', repayment?.personId ?? personId);
  return person ? <RepaymentForm person={person} repayment={repayment} /> : <Gone title="Repayment" />;
}
