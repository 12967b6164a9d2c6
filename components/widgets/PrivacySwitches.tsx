import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { WidgetChoices } from '@/core/whole/widgets/snapshot';
import { useProfile } from '@/src/store/profile';
import { choose } from './choose';

interface PrivacySwitchesProps {
  privacy: WidgetChoices;
  hasLockScreen: boolean;
}

export function PrivacySwitches({ privacy, hasLockScreen }: PrivacySwitchesProps): ReactElement {
  const isHiddenInApp = useProfile()?.hideAmounts;
  return (
    <>
      <ListCard>
        {hasLockScreen && (
          <SwitchRow
            icon="lock-closed-outline"
            label="Amounts on Lock Screen"
            hint={
              privacy.hideEverywhere ? 'Hidden for now by the switch below' : 'People nearby could see them'
            }
            value={privacy.amountsOnLockScreen}
            onChange={(amountsOnLockScreen) => void choose({ amountsOnLockScreen })}
          />
        )}
        <SwitchRow
          icon="eye-off-outline"
          label="Hide amounts on every widget"
          hint="You still see what share is left"
          value={privacy.hideEverywhere}
          onChange={(hideEverywhere) => void choose({ hideEverywhere })}
        />
      </ListCard>
      {isHiddenInApp && (
        <Footnote icon="eye-off-outline">
          You’ve hidden amounts with the eye on Home, so widgets hide them too.
        </Footnote>
      )}
    </>
  );
}
