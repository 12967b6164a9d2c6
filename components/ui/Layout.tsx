import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/src/theme/scales';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave, and lets long text wrap. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  grow,
  center,
  style,
  ...props
}: LayoutProps & { center?: boolean }): ReactElement {
  return (
    <View style={[{ gap: space[gap] }, grow && styles.grow, center && styles.center, style]} {...props} />
  );
}

export function Row({
  gap = 'md',
  grow,
  wrap,
  spread,
  style,
  ...props
}: LayoutProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap] },
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

export const layout = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  /** Fills its line of a wrapping row, and is never squeezed. */
  widen: { flexGrow: 1 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  center: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
