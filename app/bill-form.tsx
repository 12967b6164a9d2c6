import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BillForm } from '@/components/bills/BillForm';
import { Gone } from '@/components/forms/Gone';
import { useLedger } from '@/src/store/budget';

export default function BillFormScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const bill = useLedger().get('bills', id);
  return id && !bill ? <Gone title="Edit bill" /> : <BillForm bill={bill} />;
}
