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
  const font = { fontSize: size, lineHeight: height, letterSpacing: 0 };
  // Without a height of its own, a phone would cut the text to the window's.
  const letters = (lines: (string | number)[]): ReactElement => (
    <Text
      variant="hero"
      color={color}
      center
      allowFontScaling={false}
      style={[font, { height: lines.length * height }]}
    >
      {lines.join('\n')}
    </Text>
  );

  function place(character: string, index: number): ReactElement {
    if (!isPlaying || !/\d/.test(character)) return letters([character]);
    const first = Number(from?.padStart(text.length, '0')[index] ?? 0);
    // After the leading digit, a low one goes once round, so that every place is seen to move.
    const laps = from === undefined && index > text.search(/\d/) && Number(character) < 4 ? 10 : 0;
    const steps = laps + ((Number(character) - first + 10) % 10);
    // One text is far quicker to draw than one a digit. It ends on its top line, where no rounding has added up.
    const strip = Array.from({ length: steps + 1 }, (_, line) => (first + steps - line) % 10);
    return (
      <Motion
        frames={{
          from: { transform: [{ translateY: -steps * height }] },
          to: { transform: [{ translateY: 0 }] },
        }}
        at={at}
        lasts={lasts}
        ease="ease"
      >
        {letters(strip)}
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
