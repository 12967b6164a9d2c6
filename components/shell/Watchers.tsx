import type { ReactElement } from 'react';
import { BankWatcher } from '@/components/bank/BankWatcher';
import { GameReminders } from '@/components/game/GameReminders';
import { PlanWatcher } from '@/components/plans/PlanWatcher';
import { RoommateBillWatcher } from '@/components/tabs/RoommateBillWatcher';

/** Background work for a signed-in user. It draws nothing, so Home does not wait for it. */
export default function Watchers(): ReactElement {
  return (
    <>
      <GameReminders />
      <PlanWatcher />
      <BankWatcher />
      <RoommateBillWatcher />
    </>
  );
}
