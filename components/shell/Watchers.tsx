import { type ReactElement, useEffect } from 'react';
import { BankWatcher } from '@/components/bank/BankWatcher';
import { ReminderTaps } from '@/components/reminders/ReminderTaps';
import { PlanWatcher } from '@/components/plans/PlanWatcher';
import { RoommateBillWatcher } from '@/components/tabs/RoommateBillWatcher';
import { useBudget } from '@/src/store/budget';
import { buildExpenses } from '@/src/store/buildExpenses';

/** Background work for a signed-in user. It draws nothing, so Home does not wait for it. */
export default function Watchers(): ReactElement {
  useEffect(() => buildExpenses(useBudget.getState().ledger), []);
  return (
    <>
      <ReminderTaps />
      <PlanWatcher />
      <BankWatcher />
      <RoommateBillWatcher />
    </>
  );
}
