import type { ReactElement } from 'react';
import { BankWatcher } from '@/components/bank/BankWatcher';
import { ReminderTaps } from '@/components/reminders/ReminderTaps';
import { PlanWatcher } from '@/components/plans/PlanWatcher';
import { RoommateBillWatcher } from '@/components/tabs/RoommateBillWatcher';

/** Background work for a signed-in user. It draws nothing, so Home does not wait for it. */
export default function Watchers(): ReactElement {
  return (
    <>
      <ReminderTaps />
      <PlanWatcher />
      <BankWatcher />
      <RoommateBillWatcher />
    </>
  );
}
