import { useEffect } from 'react';
import { act } from '@/components/forms/act';
import { firstBillBehind } from '@/core/features/tabs/roommateBills';
import { useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

/** Makes the monthly items that have come due, one bill at a time, until none is behind. */
export function RoommateBillWatcher(): null {
  const today = useToday();
  const behind = useBudget(({ ledger }) => firstBillBehind(ledger, today));
  const [id, lastRunOn] = [behind?.id, behind?.lastRunOn];

  useEffect(() => {
    if (id) void act('roommateBill.catchUp', { id });
  }, [id, lastRunOn, today]);

  return null;
}
