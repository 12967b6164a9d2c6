import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { type BadgeCode, type BadgeGroup, badgeOf } from '@/core/features/game/catalogue';
import { useColors } from '@/src/theme/theme';
import { GOLD, ON_BRIGHT } from '../gameColors';
import { EMBLEMS } from './emblems';

/** A closed outline around the origin, through points at alternating distances. */
function outline(points: number, radii: number[]): string {
  const corners = Array.from({ length: points }, (_, index) => {
    const [angle, radius] = [(2 * Math.PI * index) / points, radii[index % radii.length]!];
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

const LOOKS: Record<BadgeGroup, { shape: string; rim: string; face: string; edge: string }> = {
  paydays: { shape: outline(24, [41, 36.5]), rim: '#FFB35C', face: '#E8632B', edge: '#B8431C' },
  habits: { shape: outline(60, [40]), rim: '#9BE3E3', face: '#1C8F9C', edge: '#136670' },
  spending: { shape: outline(8, [40]), rim: '#A5C8F7', face: '#4A7FD0', edge: '#335C9E' },
  saving: {
    shape: 'M0-40L34-29V2C34 21 18 34 0 41C-18 34-34 21-34 2V-29Z',
    rim: '#9FE0BA',
    face: '#359465',
    edge: '#236B47',
  },
  future: { shape: outline(6, [41]), rim: '#DDB9F2', face: '#8E56B8', edge: '#653A88' },
};

interface MedalProps {
  code: BadgeCode;
  size: number;
  locked?: boolean;
  /** Without its ribbon, which may name an amount. */
  bare?: boolean;
}

export function Medal({ code, size, locked, bare }: MedalProps): ReactElement {
  const colors = useColors();
  const [emblem, words] = EMBLEMS[code];
  const ribbon = bare ? undefined : words;
  const look = LOOKS[badgeOf(code).group];
  const paint = locked ? { rim: colors.border, face: colors.tint, edge: colors.border } : look;
  const solid = (color: string) => ({ d: look.shape, fill: color, stroke: color, strokeWidth: 9 });
  const ribbonLook = {
    fontSize: size * 0.15,
    lineHeight: size * 0.23,
    minWidth: size * 0.34,
    paddingHorizontal: size * 0.06,
    borderRadius: size * 0.115,
    backgroundColor: locked ? colors.border : GOLD.face,
  };
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="-50 -48 100 100"
        strokeLinejoin="round"
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Path {...solid(paint.edge)} transform="translate(0 4)" />
        <Path {...solid(paint.rim)} />
        <Path {...solid(paint.face)} transform="scale(0.82)" />
        {!locked && (
          <Path d="M-26-9A28 28 0 0 1-10-26" fill="none" stroke="#FFFFFF" strokeWidth={3} opacity={0.35} />
        )}
        <Path
          d={emblem}
          fill="none"
          stroke={locked ? colors.muted : '#FFFFFF'}
          strokeWidth={1.9}
          opacity={locked ? 0.7 : 1}
          transform={`translate(0 ${ribbon ? -3 : 0}) scale(1.7) translate(-12 -12)`}
        />
      </Svg>
      {ribbon && (
        <Text
          variant="amount"
          center
          allowFontScaling={false}
          color={locked ? colors.text : ON_BRIGHT}
          style={[styles.ribbon, ribbonLook]}
        >
          {ribbon}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'flex-end' },
  ribbon: { overflow: 'hidden', marginBottom: 1 },
});
