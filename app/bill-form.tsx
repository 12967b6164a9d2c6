import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BillForm } from '@/components/bills/BillForm';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';

export default function BillFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const bill = useOpenedRow('bills');
  return id && !bill ? <Gone title="Edit bill" /> : <BillForm bill={bill} />;
}
