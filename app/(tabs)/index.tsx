import type { ReactElement } from 'react';
import { useOnlyGuides } from '@/components/family/useOnlyGuides';
import { BucketCards } from '@/components/home/BucketCards';
import { Greeting } from '@/components/home/Greeting';
import { QuickActions } from '@/components/home/QuickActions';
import { SafeFigure } from '@/components/home/SafeFigure';
import { later } from '@/components/ui/later';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { loadLater } from '@/src/platform/loadLater';
import { syncNow } from '@/src/store/budget';

// These move nothing above them, so the figure does not wait for them.
const TodoDeck = later('TodoDeck');
const RecentActivity = later('RecentActivity');
const ParentHome = later('ParentHome');

const refresh = (): Promise<unknown> =>
  Promise.all([syncNow(), loadLater().then(({ refreshBank }) => refreshBank())]);

export default function Home(): ReactElement {
  if (useOnlyGuides()) return <ParentHome />;
  return (
    <Screen tab onRefresh={refresh}>
      <Column gap="card">
        <Greeting />
        <SafeFigure />
        <QuickActions />
        <Column>
          <BucketCards />
          <TodoDeck />
        </Column>
      </Column>
      <RecentActivity />
    </Screen>
  );
}
