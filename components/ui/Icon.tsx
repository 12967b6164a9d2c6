import glyphs from '@/core/basics/look/glyphs.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type Tone, useInks } from '@/src/theme/inks';
import { fonts } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'accent', color }: IconProps): ReactElement {
  const inks = useInks();
  // Not the package's component, which checks for its font again for every icon.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, inks[tone], { fontSize: size }, color !== undefined && { color }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

export interface IconBadgeProps {
  name: IconName;
  size?: number;
  round?: boolean;
  ink?: string;
  tint?: string;
}

export function IconBadge({ name, size = 40, round, ink, tint }: IconBadgeProps): ReactElement {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : size / 3 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: tint ?? colors.tint }]}>
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: fonts.icons, userSelect: 'none' },
  badge: { alignItems: 'center', justifyContent: 'center' },
});
