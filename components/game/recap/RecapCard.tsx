import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Pair } from '@/components/ui/Pair';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Heading, Text } from '@/components/ui/Text';
import type { Bucket } from '@/core/features/buckets/buckets';
import { radius, space } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { Motion, POP, RISE } from '../art/Motion';
import { BRIGHT, ON_BRIGHT } from '../gameColors';

/** The screen's header, dots and footer. */
const FRAME_HEIGHT = 196;

export interface RecapLine {
  label: string;
  value: string;
  /** Draws a bar under it. */
  share?: number;
}

export interface RecapWords {
  overline: string;
  figure: string;
  caption: string;
  /** Whose colours it wears. */
  bucket: Bucket;
  /** An icon's name, or a picture of its own. */
  picture: IconName | ReactElement;
  lines: RecapLine[];
}

export function RecapCard({ overline, figure, caption, bucket, picture, lines }: RecapWords): ReactElement {
  const colors = useColors();
  const { ink, tint } = colors.buckets[bucket];
  const { top, bottom } = useSafeAreaInsets();
  const minHeight = Math.min(660, useWindowDimensions().height - top - bottom - FRAME_HEIGHT);
  return (
    <View style={[styles.card, { minHeight, backgroundColor: tint }]}>
      <Column center gap="sm">
        <Motion frames={POP} lasts={500} style={styles.picture}>
          {typeof picture === 'string' ? (
            <IconBadge name={picture} size={88} round tint={BRIGHT[bucket]} ink={ON_BRIGHT} />
          ) : (
            picture
          )}
        </Motion>
        <Heading variant="overline" color={ink} center>
          {overline}
        </Heading>
        <Motion frames={POP} at={120} lasts={500}>
          <Text variant={figure.length > 9 ? 'figure' : 'hero'} center>
            {figure}
          </Text>
        </Motion>
        <Text center>{caption}</Text>
      </Column>
      {lines.length > 0 && (
        <Motion frames={RISE} at={280} style={[styles.lines, { backgroundColor: colors.card }]}>
          {lines.map(({ label, value, share }, index) => (
            <Column key={index} gap="xs">
              <Pair>
                <Text numberOfLines={2}>{label}</Text>
                <Text variant="amount">{value}</Text>
              </Pair>
              {share !== undefined && <ProgressBar share={share} label={label} color={ink} />}
            </Column>
          ))}
        </Motion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: space.gutter, padding: space.gutter, borderRadius: radius.feature },
  picture: { marginBottom: space.sm },
  lines: { gap: space.md, padding: space.card, borderRadius: radius.card },
});
