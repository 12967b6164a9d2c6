import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Level } from '@/core/features/game/levels';
import { unlockAt, unlockTitle } from '@/core/features/game/unlocks';
import { useGameChoices } from '@/src/game/settings';
import { wear } from './LookPicker';
import { LookSample } from './LookSample';

/** A level just reached, with the look that it unlocks, to try on the spot. */
export function UnlockRow({ level }: { level: Level }): ReactElement {
  const choices = useGameChoices();
  const unlock = unlockAt(level.number);
  const isWorn = unlock && choices[unlock.setting] === unlock.value;
  return (
    <Row wrap gap="sm">
      {unlock && <LookSample unlock={unlock} size={44} />}
      <Column grow gap="xs" style={{ minWidth: 120 }}>
        <Text variant="row" tone="accent" center={!unlock}>
          Level {level.number}: {level.name}
        </Text>
        {unlock && (
          <Text variant="caption" tone="muted">
            {unlockTitle(unlock)} {isWorn ? 'is on' : 'unlocked'}
          </Text>
        )}
      </Column>
      {unlock && !isWorn && (
        <Button
          small
          kind="secondary"
          text="Use it"
          label={`Use it: ${unlockTitle(unlock)}`}
          onPress={() => wear(unlock)}
        />
      )}
    </Row>
  );
}
