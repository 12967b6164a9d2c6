import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/src/theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  label: string;
  color?: string;
  onHero?: boolean;
}

export function ProgressBar({ share, label, color, onHero }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: onHero ? colors.heroTrack : colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: color ?? (onHero ? colors.onHero : colors.accent) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3, overflow: 'hidden' } });
