import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { BUCKET_ICONS } from '@/components/buckets/bucketLook';
import { Icon } from '@/components/ui/Icon';
import type { Bucket } from '@/core/features/buckets/buckets';
import { useColors } from '@/src/theme/theme';
import { BRIGHT, GOLD, ON_BRIGHT } from '../gameColors';
import { Beat, FADE, type Frames, IsPlaying, Motion, SQUASH } from './Motion';

const [WIDTH, HEIGHT] = [66, 72];
const BODY = 'M5 6h56l-6 56a9 9 0 0 1-9 8H20a9 9 0 0 1-9-8z';
const COIN_MS = 420;
const COIN_GAP_MS = 110;

interface PailProps {
  bucket: Bucket;
  /** How full it ends, from 0 to 1. */
  share: number;
  /** Where its coins start, measured from its own rim. */
  source: { x: number; y: number };
  coins: number;
  at: number;
}

function arcFrom({ x, y }: PailProps['source']): Frames {
  const frameAt = (time: number) => ({
    opacity: time === 0 || time === 1 ? 0 : 1,
    transform: [
      { translateX: Math.round(x * (1 - time) ** 2) },
      { translateY: Math.round(y + (36 - y) * time ** 1.6) },
    ],
  });
  return Object.fromEntries(
    [0, 0.1, 0.25, 0.45, 0.65, 0.88, 1].map((time) => [`${Math.round(time * 100)}%`, frameAt(time)]),
  );
}

/** A bucket that catches coins and fills. */
export function Pail({ bucket, share, source, coins, at }: PailProps): ReactElement {
  const colors = useColors();
  const { ink, tint } = colors.buckets[bucket];
  const isEmpty = share === 0;
  const depth = isEmpty ? 0 : Math.round(32 + 24 * share);
  const landsAt = at + COIN_MS * 0.8;
  const falling = use(IsPlaying) && !isEmpty ? coins : 0;
  const arc = arcFrom(source);

  return (
    <View aria-hidden>
      <Motion frames={SQUASH} at={landsAt} lasts={420} style={styles.pail}>
        <View style={[styles.inside, { backgroundColor: tint }]}>
          <View style={[styles.icon, styles.submerged]}>
            <Icon name={BUCKET_ICONS[bucket]} size={22} color={ink} />
          </View>
          <Motion
            frames={{ from: { transform: [{ translateY: depth }] }, to: { transform: [{ translateY: 0 }] } }}
            at={landsAt - 60}
            lasts={520}
            style={[styles.fill, { backgroundColor: BRIGHT[bucket], height: depth }]}
          />
        </View>
        <Svg width={WIDTH} height={HEIGHT} style={styles.outline}>
          <Path d={`M0 6h${WIDTH}v${HEIGHT}H0z${BODY}`} fillRule="evenodd" fill={colors.page} />
          <Path d={BODY} fill="none" stroke={ink} strokeWidth={2.5} strokeLinejoin="round" />
          <Rect x={1} y={2} width={64} height={7} rx={3.5} fill={ink} />
        </Svg>
        {!isEmpty && (
          <Motion frames={FADE} at={landsAt + 80} lasts={200} style={styles.icon}>
            <Icon name={BUCKET_ICONS[bucket]} size={22} color={ON_BRIGHT} />
          </Motion>
        )}
      </Motion>
      {Array.from({ length: falling }, (_, coin) => (
        <Motion
          key={coin}
          frames={arc}
          at={at + coin * COIN_GAP_MS}
          lasts={COIN_MS}
          ease="linear"
          style={styles.coin}
        />
      ))}
      {!isEmpty && <Beat at={landsAt} kind="tick" />}
    </View>
  );
}

const styles = StyleSheet.create({
  pail: { width: WIDTH, height: HEIGHT, transformOrigin: 'center bottom' },
  icon: { position: 'absolute', bottom: 8, alignSelf: 'center' },
  submerged: { bottom: 6 },
  inside: { position: 'absolute', top: 7, right: 5, bottom: 2, left: 5, overflow: 'hidden' },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  outline: { position: 'absolute', top: 0, left: 0 },
  coin: {
    position: 'absolute',
    left: WIDTH / 2 - 10,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: GOLD.deep,
    backgroundColor: GOLD.face,
    opacity: 0,
  },
});
