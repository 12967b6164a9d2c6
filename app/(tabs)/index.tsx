import type { ReactElement } from 'react';
import { BankNotices } from '@/components/bank/BankNotices';
import { refreshBank } from '@/components/bank/refreshBank';
import { BillNotices } from '@/components/bills/BillNotices';
import { FamilyNotices } from '@/components/family/FamilyNotices';
import { OpenMoves } from '@/components/game/OpenMoves';
import { BucketCards } from '@/components/home/BucketCards';
import { CarryNotice } from '@/components/home/CarryNotice';
import { Greeting } from '@/components/home/Greeting';
import { NoticeStack } from '@/components/home/NoticeStack';
import { PaydayNotice } from '@/components/home/PaydayNotice';
import { QuickActions } from '@/components/home/QuickActions';
import { SafeFigure } from '@/components/home/SafeFigure';
import { useParentLanding } from '@/components/home/useParentLanding';
import { PlanNotices } from '@/components/plans/PlanNotices';
import { RefusedNotice } from '@/components/sync/RefusedNotice';
import { later } from '@/components/ui/later';
import { Screen } from '@/components/ui/Screen';
import { syncNow } from '@/src/store/budget';

const BelowBuckets = later(() => import('@/components/home/BelowBuckets'));

export default function Home(): ReactElement {
  useParentLanding();
  return (
    <Screen tab onRefresh={() => Promise.all([syncNow(), refreshBank()])}>
      <Greeting />
      <SafeFigure />
      <NoticeStack above={<QuickActions />}>
        <RefusedNotice />
        <BankNotices onHome />
        <PaydayNotice />
        <CarryNotice />
        <FamilyNotices />
        <BillNotices />
        <OpenMoves />
        <PlanNotices onHome />
      </NoticeStack>
      <BucketCards />
      <BelowBuckets />
    </Screen>
  );
}
