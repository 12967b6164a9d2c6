import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';

export function BeforeCheckSwitch(choice: {
  value: boolean;
  onChange: (isBefore: boolean) => void;
}): ReactElement {
  return (
    <ListCard>
      <SwitchRow
        icon="refresh-outline"
        label="Before my balance check"
        hint="Then your figure already counts it."
        {...choice}
      />
    </ListCard>
  );
}
