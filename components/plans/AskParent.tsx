import type { ReactElement } from 'react';
import { BusyButton } from '@/components/bank/BusyButton';
import { ListCard, ListRow, MenuRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Family } from '@/core/features/family/api';
import { api } from '@/src/api/client';
import { useServerQuery } from '@/src/api/useServerQuery';
import { router } from '@/src/navigation/router';

const TITLE = 'Ask a parent to pay';

export function AskParent({ isTeen }: { isTeen: boolean }): ReactElement | null {
  const { data: family, refetch } = useServerQuery<Family>('/api/family', { live: true });
  if (!family) return null;
  if (family.parents.length === 0)
    return isTeen ? (
      <MenuRow
        icon="people-outline"
        title={TITLE}
        caption="Link a parent first. If they get Family, it covers you."
        onPress={() => router.navigate('/family')}
      />
    ) : null;

  return (
    <Section title={TITLE}>
      <ListCard>
        {family.parents.map(({ linkId, name, isAskedToPay }) => (
          <ListRow
            key={linkId}
            icon={isAskedToPay ? 'time-outline' : 'person-outline'}
            title={name}
            caption={
              isAskedToPay
                ? 'Asked. You’ll see their answer on Home.'
                : 'If they get Family, it covers you. Your bank stays private.'
            }
            action={
              !isAskedToPay && (
                <BusyButton
                  small
                  kind="secondary"
                  text="Ask"
                  label={`Ask ${name} to pay`}
                  work={() => api.post(`/api/family/links/${linkId}/ask-to-pay`).then(() => refetch())}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
