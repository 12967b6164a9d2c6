import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENT_PALETTES, FLAMES } from '@/core/basics/look/styles';
import type { Unlock } from '@/core/features/game/unlocks';
import { Flame } from '../art/Flame';

/** A flame in its paint, or a disc in an accent's colours. */
export function LookSample({ unlock, size }: { unlock: Unlock; size: number }): ReactElement {
  if (unlock.setting === 'flameStyle') return <Flame stage={3} size={size} paint={FLAMES[unlock.value]} />;
  const { light, dark } = ACCENT_PALETTES[unlock.value];
  const disc = (share: number) => ({ width: size * share, height: size * share, borderRadius: size });
  return (
    <View aria-hidden style={[styles.centred, disc(1), { backgroundColor: dark.accent }]}>
      <View style={[styles.centred, disc(0.74), { backgroundColor: light.link }]}>
        <View style={[disc(0.42), { backgroundColor: light.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
