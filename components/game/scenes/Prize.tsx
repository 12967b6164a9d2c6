import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { Confetti } from '../art/Confetti';
import { Beat, type Frames, Motion, POP, RISE } from '../art/Motion';
import { GOLD } from '../gameColors';

export const PRIZE_AT = 600;

const RAYS = Array.from({ length: 12 }, (_, index) => 30 * index);

const UNFURL: Frames = {
  from: { opacity: 0, transform: [{ rotate: '-70deg' }, { scale: 0.3 }] },
  to: { opacity: 1, transform: [{ rotate: '0deg' }, { scale: 1 }] },
};

interface PrizeProps {
  overline: string;
  headline: string;
  body: string;
  children: ReactNode;
}

/** Something won pops up, and rays open behind it. */
export function Prize({ overline, headline, body, children }: PrizeProps): ReactElement {
  const size = useWindowDimensions().height < 700 ? 160 : 220;
  return (
    <Column center style={styles.above}>
      <View style={[styles.stage, { width: size, height: size }]}>
        <Motion frames={UNFURL} at={PRIZE_AT - 200} lasts={1400} style={StyleSheet.absoluteFill}>
          <Svg width={size} height={size} viewBox="-100 -100 200 200" aria-hidden>
            {RAYS.map((angle) => (
              <Path
                key={angle}
                d="M0 0L-13-97Q0-101 13-97Z"
                fill={GOLD.face}
                opacity={0.3}
                transform={`rotate(${angle})`}
              />
            ))}
          </Svg>
        </Motion>
        <Motion frames={POP} lasts={550}>
          {children}
        </Motion>
        <Confetti at={PRIZE_AT} />
        <Beat at={PRIZE_AT} kind="success" />
      </View>
      <Motion frames={RISE} at={PRIZE_AT} style={styles.words}>
        <Text variant="overline" tone="link" center>
          {overline}
        </Text>
        <Heading level={1} variant="title" center>
          {headline}
        </Heading>
        <Text tone="muted" center>
          {body}
        </Text>
      </Motion>
    </Column>
  );
}

const styles = StyleSheet.create({
  above: { zIndex: 1 },
  stage: { alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  words: { alignSelf: 'stretch', gap: 6 },
});
