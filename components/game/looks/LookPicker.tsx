import type { ReactElement } from 'react';
import { View } from 'react-native';
import { act } from '@/components/forms/act';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { type Unlock, UNLOCKS, unlockTitle } from '@/core/features/game/unlocks';
import { feel, useGameChoices } from '@/src/game/settings';
import { radius, space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { LookSample } from './LookSample';

interface LookPickerProps {
  title: string;
  setting: Unlock['setting'];
  level: number;
}

export function wear({ setting, value }: Unlock): void {
  feel('tick');
  void act('game.setChoices', { [setting]: value });
}

export function LookPicker({ title, setting, level }: LookPickerProps): ReactElement {
  const styles = useStyles();
  const chosen = useGameChoices()[setting];
  const width = useIsCramped() ? '48%' : '31%';
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {UNLOCKS.filter((unlock) => unlock.setting === setting).map((unlock) => {
          const isChosen = unlock.value === chosen;
          const isLocked = unlock.level > level && !isChosen;
          const lockedWords = `${unlockTitle(unlock)} unlocks at level ${unlock.level}`;
          return (
            <Touchable
              key={unlock.value}
              role="radio"
              aria-checked={isChosen}
              label={isLocked ? lockedWords : unlockTitle(unlock)}
              onPress={() => (isLocked ? showToast(`${lockedWords}.`) : wear(unlock))}
              style={[styles.tile, { width }, isChosen && styles.chosen]}
            >
              <View style={isLocked && styles.locked}>
                <LookSample unlock={unlock} size={56} />
              </View>
              <Text variant="label" maxFontSizeMultiplier={1.7}>
                {unlock.name}
              </Text>
              <Row gap="xs">
                {(isLocked || isChosen) && (
                  <Icon
                    name={isLocked ? 'lock-closed-outline' : 'checkmark-circle'}
                    size={13}
                    tone={isLocked ? 'muted' : 'accent'}
                  />
                )}
                <Text variant="caption" tone="muted">
                  {isLocked ? `Level ${unlock.level}` : isChosen ? 'In use' : 'Yours'}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '3.5%', rowGap: space.md },
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  locked: { opacity: 0.45 },
}));
