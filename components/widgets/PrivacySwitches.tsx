import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import type { WidgetPrivacy } from '@/core/whole/widgets/snapshot';
import { useProfile } from '@/src/store/profile';
import { changeWidgetSettings } from '@/src/widgets/settings';

interface PrivacySwitchesProps {
  privacy: WidgetPrivacy;
  hasLockScreen: boolean;
}

async function change(privacy: Partial<WidgetPrivacy>): Promise<void> {
  if (!(await changeWidgetSettings(privacy))) showToast('That didn’t save. Try again.');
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
            onChange={(amountsOnLockScreen) => void change({ amountsOnLockScreen })}
          />
        )}
        <SwitchRow
          icon="eye-off-outline"
          label="Hide amounts on every widget"
          hint="You still see what share is left"
          value={privacy.hideEverywhere}
          onChange={(hideEverywhere) => void change({ hideEverywhere })}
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
