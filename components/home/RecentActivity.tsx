import type { ReactElement } from 'react';
import { EntryRow } from '@/components/activity/EntryRow';
import { ListCard } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { activity } from '@/core/features/activity/activity';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';

export default function RecentActivity(): ReactElement | null {
  const { entries } = activity(useLedger(), { limit: 4 });
  if (entries.length === 0) return null;
  return (
    <Section title="Recent activity" link={{ label: 'See all', onPress: () => router.navigate('/activity') }}>
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} dated />
        ))}
      </ListCard>
    </Section>
  );
}
