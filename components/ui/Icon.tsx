import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/src/theme/theme';
import type { Tone } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'accent', color }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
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

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
