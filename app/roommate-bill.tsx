import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { EndedRoommateBill } from '@/components/tabs/EndedRoommateBill';
import { RoommateBillForm } from '@/components/tabs/RoommateBillForm';

export default function RoommateBillScreen({ id }: { id?: string }): ReactElement {
  const bill = useOpenedRow('recurringSplits', id);
  if (id && !bill) return <Gone title="Roommate bill" />;
  return bill?.endedOn ? <EndedRoommateBill bill={bill} /> : <RoommateBillForm bill={bill} />;
}
