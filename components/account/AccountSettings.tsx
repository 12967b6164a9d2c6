import type { ReactElement } from 'react';
import { IconBadge } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { router } from '@/src/navigation/router';
import { useColors } from '@/src/theme/theme';
import { ExportRow } from './ExportRow';

export function AccountSettings(): ReactElement {
  const colors = useColors();
  return (
    <Section title="Your data">
      <ListCard>
        <ExportRow title="Export my data" />
        <ListRow
          icon={<IconBadge name="trash-outline" ink={colors.danger} tint={colors.dangerTint} />}
          title="Delete account"
          caption="Erase everything, for good"
          onPress={() => router.navigate('/delete-account')}
        />
      </ListCard>
    </Section>
  );
}
