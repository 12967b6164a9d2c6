import { type ReactElement, useRef, useState } from 'react';
import type { View } from 'react-native';
import { Gone } from '@/components/forms/Gone';
import { boastOf, type Subject } from '@/components/game/sharing/boast';
import { Picture } from '@/components/game/sharing/Picture';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { sharePicture } from '@/src/platform/sharePicture';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

/** A recap, a badge, a goal or the streak, as a picture. Amounts are off each time that it opens. */
export default function Share(subject: Subject): ReactElement {
  const [withAmounts, setWithAmounts] = useState(false);
  const [busy, setBusy] = useState(false);
  const picture = useRef<View>(null);
  const boast = boastOf(subject, useLedger(), useToday(), withAmounts);
  if (!boast) return <Gone title="Share" />;

  function share(): void {
    if (!picture.current) return;
    setBusy(true);
    sharePicture(picture.current)
      .catch(() => showToast('The picture couldn’t be shared. Try again.'))
      .finally(() => setBusy(false));
  }

  return (
    <Screen
      title="Share"
      footer={<Button icon="share-outline" label="Share picture" busy={busy} onPress={share} />}
    >
      <Picture ref={picture} boast={boast} />
      {boast.hasAmounts && (
        <ListCard>
          <SwitchRow
            icon="cash-outline"
            label="Add amounts"
            hint="Anyone with the picture will see them"
            value={withAmounts}
            onChange={setWithAmounts}
          />
        </ListCard>
      )}
      <Footnote icon="lock-closed-outline">Only this picture is shared, and only where you send it.</Footnote>
    </Screen>
  );
}
