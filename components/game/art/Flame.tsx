import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { FlamePaint } from '@/core/basics/look/styles';
import { BRIGHT, GOLD } from '../gameColors';
import { useFlame } from '../useFlame';
import { type Frames, Motion } from './Motion';

const BODY =
  'M0-112C4-94 20-86 29-71C38-57 41-46 39-34C36-12 19 0 0 0C-21 0-39-14-39-38C-39-52-33-63-26-71C-24-63-20-59-15-57C-17-78-12-98 0-112Z';
const DROP = 'M0-50C8-38 17-30 17-18C17-7 9 0 0 0C-9 0-17-7-17-18C-17-30-8-38 0-50Z';
const SPARK = 'M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z';
const SPARKS = ['-50 -96', '44 -108', '60 -72', '-30 -122'];
const EMBER = { outer: '#8D7F96', core: '#C9BDD1' };

const FLICKER: Frames = {
  from: { transform: [{ rotate: '0deg' }, { scaleY: 1 }] },
  '30%': { transform: [{ rotate: '-2.5deg' }, { scaleY: 1.05 }] },
  '65%': { transform: [{ rotate: '2deg' }, { scaleY: 0.97 }] },
  to: { transform: [{ rotate: '0deg' }, { scaleY: 1 }] },
};

interface FlameProps {
  stage: number;
  size: number;
  /** In place of the user's own. */
  paint?: FlamePaint;
}

/** Each stage is larger and gains a part: a heart, side flames, sparks, and last a violet crown. */
export function Flame({ stage, size, paint }: FlameProps): ReactElement {
  const chosen = useFlame();
  const fire = paint ?? chosen;
  const isLit = stage > 0;
  const scale = 0.74 + 0.052 * stage;
  const frame = { width: size, height: size, viewBox: '-75 -135 150 150' };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg {...frame} style={StyleSheet.absoluteFill}>
        <Circle cy={-58} r={73} fill={isLit ? fire.middle : EMBER.outer} opacity={0.1} />
        <Circle cy={-58} r={58} fill={isLit ? fire.middle : EMBER.outer} opacity={0.13} />
      </Svg>
      <Motion frames={isLit ? FLICKER : null} lasts={1100} times={3} ease="ease-in-out" style={styles.fire}>
        <Svg {...frame}>
          <G transform={`translate(0 ${-58 + 52 * scale}) scale(${scale})`}>
            {stage >= 5 && <Path d={BODY} fill={BRIGHT.goals} transform="translate(0 4) scale(1.14)" />}
            {stage >= 3 && (
              <Path d={DROP} fill={fire.deep} transform="translate(-19 -5) rotate(-19) scale(1.3 1.75)" />
            )}
            {stage >= 3 && (
              <Path d={DROP} fill={fire.deep} transform="translate(19 -5) rotate(15) scale(1.3 1.95)" />
            )}
            <Path d={BODY} fill={isLit ? fire.outer : EMBER.outer} />
            {stage >= 2 && <Path d={BODY} fill={fire.middle} transform="translate(0 -4) scale(-0.7 0.7)" />}
            <Path d={DROP} fill={isLit ? fire.core : EMBER.core} transform="translate(0 -8) scale(0.9)" />
            {stage >= 4 &&
              SPARKS.map((place) => (
                <Path key={place} d={SPARK} fill={GOLD.face} transform={`translate(${place})`} />
              ))}
          </G>
        </Svg>
      </Motion>
    </View>
  );
}

const styles = StyleSheet.create({ fire: { transformOrigin: 'center bottom' } });
