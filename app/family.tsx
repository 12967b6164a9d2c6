import type { ReactElement } from 'react';
import { refreshFamily } from '@/components/family/endLink';
import { Invites } from '@/components/family/Invites';
import { JoinForm } from '@/components/family/JoinForm';
import { Notes } from '@/components/family/Notes';
import { Parents } from '@/components/family/Parents';
import { Teens } from '@/components/family/Teens';
import { PlanNotices } from '@/components/plans/PlanNotices';
import { PlanRow } from '@/components/plans/PlanRow';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Family } from '@/core/features/family/api';
import { encouragementsOf } from '@/core/features/family/notes';
import { useServerQuery } from '@/src/api/useServerQuery';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useProfile } from '@/src/store/profile';

export default function FamilyScreen(): ReactElement {
  const { data: family, error, refetch } = useServerQuery<Family>('/api/family', { live: true });
  const isParent = useProfile()?.role === 'parent';
  const notes = encouragementsOf(useLedger());
  return (
    <Screen title="Family" onRefresh={refreshFamily}>
      {isParent && <PlanNotices />}
      {notes.length > 0 && (
        <Section title="Notes for you">
          <Notes notes={notes} />
        </Section>
      )}
      {error ? <Unavailable message={error.message} onRetry={refetch} /> : !family && <Loading />}
      {family && (
        <>
          {(isParent || family.teens.length > 0) && <Teens {...family} />}
          <Parents {...family} />
          {family.teens.length > 0 && <PlanRow />}
          {isParent ? <JoinForm /> : <Invites {...family} />}
          {!isParent && family.parents.length === 0 && (
            <MenuRow
              icon="key-outline"
              title="Are you the parent?"
              caption="Pick “A parent”, then enter your teen’s code here"
              onPress={() => router.navigate('/profile')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
