import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Standing } from '@/core/features/plans/standing';
import { router } from '@/src/navigation/router';

export function WhoIsCovered({ standing: { plan, teens, coveredBy } }: { standing: Standing }): ReactElement {
  const otherwise = (coveredElsewhere: boolean): string =>
    coveredElsewhere ? 'Covered by another parent' : 'Not covered';
  return (
    <Section title="Who’s covered">
      <ListCard>
        <ListRow
          icon="person-outline"
          title="You"
          caption="Link or manage your bank"
          onPress={() => router.navigate('/bank')}
        />
        {teens.map(({ id, name, coveredElsewhere }) => (
          <ListRow
            key={id}
            icon="happy-outline"
            title={name}
            caption={plan === 'family' ? 'Covered by your plan' : otherwise(coveredElsewhere)}
          />
        ))}
        {plan === 'family' && coveredBy.length === 0 && (
          <ListRow
            icon="person-add-outline"
            title="Link a teen"
            caption="Every linked teen is covered"
            onPress={() => router.navigate('/family')}
          />
        )}
      </ListCard>
    </Section>
  );
}
