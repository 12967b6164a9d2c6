import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { type Role, ROLES } from '@/core/features/profile/records';

export const ROLE_LOOKS: Record<Role, { icon: IconName; title: string; caption: string }> = {
  solo: { icon: 'person-outline', title: 'Just me', caption: 'I run my own budget' },
  teen: {
    icon: 'happy-outline',
    title: 'A teen in a family',
    caption: 'I might invite a parent to cheer me on',
  },
  parent: { icon: 'people-outline', title: 'A parent', caption: 'I’m here to guide my teen' },
};

export function RolePicker({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactElement {
  return (
    <Column gap="sm" role="radiogroup" aria-label="Who is this for?">
      {ROLES.map((role) => (
        <OptionCard key={role} {...ROLE_LOOKS[role]} chosen={role === value} onPress={() => onChange(role)} />
      ))}
    </Column>
  );
}
