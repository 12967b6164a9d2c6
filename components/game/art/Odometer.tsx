import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { IsPlaying, Motion } from './Motion';

interface OdometerProps {
  text: string;
  /** What it starts on. Left out, every digit counts up from zero. */
  from?: string;
  size: number;
  color: string;
  at: number;
  lasts: number;
}

/** Counts up by sliding a strip of digits behind each place, so no text changes while it runs. */
export function Odometer({ text, from, size, color, at, lasts }: OdometerProps): ReactElement {
  const isPlaying = use(IsPlaying);
  const height = Math.round(size * 1.2);
  const font = { fontSize: size, height, lineHeight: height, letterSpacing: 0 };
  const letters = (shown: string | number, key?: number): ReactElement => (
    <Text key={key} variant="hero" color={color} allowFontScaling={false} style={font}>
      {shown}
    </Text>
  );

  function place(character: string, index: number): ReactElement {
    if (!isPlaying || !/\d/.test(character)) return letters(character);
    const first = Number(from?.padStart(text.length, '0')[index] ?? 0);
    // After the leading digit, a low one goes once round, so that every place is seen to move.
    const laps = from === undefined && index > text.search(/\d/) && Number(character) < 4 ? 10 : 0;
    const steps = laps + ((Number(character) - first + 10) % 10);
    const strip = Array.from({ length: steps + 1 }, (_, step) => (first + step) % 10);
    const end = { transform: [{ translateY: -steps * height }] };
    return (
      <Motion
        frames={{ from: { transform: [{ translateY: 0 }] }, to: end }}
        at={at}
        lasts={lasts}
        ease="ease"
        style={end}
      >
        {strip.map(letters)}
      </Motion>
    );
  }

  return (
    <View accessible role="img" aria-label={text} style={[styles.window, { height }]}>
      {[...text].map((character, index) => (
        <View key={index} style={{ marginHorizontal: -size / 50 }}>
          {place(character, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 4, overflow: 'hidden' },
});
