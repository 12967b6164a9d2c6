import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { StreakPill } from '@/components/game/StreakPill';
import { IconButton } from '@/components/ui/Button';
import { useProfile } from '@/src/store/profile';

export function HeaderButtons(): ReactElement {
  const hideAmounts = useProfile()?.hideAmounts;
  return (
    <>
      <IconButton
        bordered
        icon={hideAmounts ? 'eye-off-outline' : 'eye-outline'}
        label={hideAmounts ? 'Show amounts' : 'Hide amounts'}
        onPress={() => void act('profile.edit', { hideAmounts: !hideAmounts })}
      />
      <StreakPill />
    </>
  );
}
