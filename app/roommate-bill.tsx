import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { EndedRoommateBill } from '@/components/tabs/EndedRoommateBill';
import { RoommateBillForm } from '@/components/tabs/RoommateBillForm';
import { useLedger } from '@/src/store/budget';

export default function RoommateBillScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const bill = useLedger().get('recurringSplits', id);
  if (id && !bill) return <Gone title="Roommate bill" />;
  return bill?.endedOn ? <EndedRoommateBill bill={bill} /> : <RoommateBillForm bill={bill} />;
}
