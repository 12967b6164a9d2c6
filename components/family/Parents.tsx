import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { ListCard, ListRow, MenuRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Family } from '@/core/features/family/api';
import { router } from '@/src/navigation/router';
import { usePremium } from '@/src/plans/usePremium';
import { endLink, refreshFamily } from './endLink';

export function Parents({ parents }: Family): ReactElement | null {
  const { plan, coveredBy } = usePremium();
  if (parents.length === 0) return null;

  const unlink = async ({ linkId, userId, name }: Family['parents'][number]): Promise<void> => {
    const endsCover = !plan && coveredBy.length === 1 && coveredBy[0]?.id === userId;
    const cover = endsCover
      ? ' Their Family plan will stop covering you, so your bank will stop syncing.'
      : '';
    const body = `They won’t see your progress any more. Your budget stays as it is.${cover}`;
    if (await confirm({ title: `Unlink ${name}?`, body, yes: 'Unlink', danger: true }))
      await endLink(linkId).then(refreshFamily);
  };

  return (
    <Section title="Your parents">
      <ListCard>
        {parents.map((parent) => (
          <ListRow
            key={parent.linkId}
            icon="person-outline"
            title={parent.name}
            caption={parent.email ?? undefined}
            action={
              <Button
                small
                kind="quiet"
                text="Unlink"
                label={`Unlink ${parent.name}`}
                onPress={() => void unlink(parent)}
              />
            }
          />
        ))}
      </ListCard>
      {parents.map(({ linkId, name }) => (
        <MenuRow
          key={linkId}
          icon="eye-outline"
          title={`See what ${name} sees`}
          onPress={() => router.navigate('/what-they-see', { link: linkId })}
        />
      ))}
    </Section>
  );
}
