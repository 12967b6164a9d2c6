import type { ReactElement } from 'react';
import { ReminderOffer } from '@/components/game/ReminderOffer';
import { UnassignedRow } from '@/components/goals/UnassignedRow';
import { WidgetOffer } from '@/components/widgets/WidgetOffer';
import { RecentActivity } from './RecentActivity';

/** The end of Home. It is mostly out of view and moves nothing above it, so the figure does not wait for it. */
export default function BelowBuckets(): ReactElement {
  return (
    <>
      <UnassignedRow />
      <ReminderOffer />
      <WidgetOffer />
      <RecentActivity />
    </>
  );
}
