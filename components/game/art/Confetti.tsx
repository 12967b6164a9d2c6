import { type ReactElement, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRIGHT, GOLD } from '../gameColors';
import { type Frames, IsPlaying, Motion } from './Motion';

const COLORS = [...Object.values(BRIGHT), GOLD.face];
const MOMENTS = [0, 0.04, 0.1, 0.18, 0.28, 0.4, 0.55, 0.75, 1];

/** Evenly scattered between 0 and 1, and the same every time. */
const scatter = (index: number, step: number): number => ((index + 1) * step) % 1;

/** Thrown up and out, slowed by the air, then falling. */
function flightOf(index: number): Frames {
  const angle = Math.PI * (1.02 + 0.96 * scatter(index, 0.7549));
  const reach = 70 + 190 * Math.sqrt(scatter(index, 0.5698));
  const spin = (scatter(index, 0.618) - 0.5) * 1400;
  const frameAt = (time: number) => {
    const flown = reach * (1 - Math.exp(-7 * time));
    return {
      opacity: time === 0 || time === 1 ? 0 : 1,
      transform: [
        { translateX: Math.round(Math.cos(angle) * flown) },
        {
          translateY: Math.round(Math.sin(angle) * flown + (260 + 320 * scatter(index, 0.4142)) * time ** 2),
        },
        { rotate: `${Math.round(spin * time)}deg` },
      ],
    };
  };
  return Object.fromEntries(MOMENTS.map((time) => [`${Math.round(time * 100)}%`, frameAt(time)]));
}

const FLIGHTS = Array.from({ length: 36 }, (_, index) => flightOf(index));

/** Null until the scene's first frame is drawn, then how long it has been playing. */
function useLateStart(): number | null {
  const [late, setLate] = useState<number | null>(null);
  useEffect(() => {
    let frame = requestAnimationFrame((first) => {
      frame = requestAnimationFrame((second) => setLate(second - first));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return late;
}

/** A burst from the middle of its parent. It has as many parts as all the rest, so it joins a scene already playing. */
export function Confetti({ at, light }: { at: number; light?: boolean }): ReactElement | null {
  const late = useLateStart();
  if (!use(IsPlaying) || late === null) return null;
  return (
    <View aria-hidden style={styles.origin}>
      {FLIGHTS.slice(0, light ? 14 : undefined).map((frames, index) => (
        <Motion
          key={index}
          frames={frames}
          at={Math.max(0, at - late) + (index % 4) * 25}
          lasts={1450}
          ease="linear"
          style={[index % 3 ? styles.strip : styles.dot, { backgroundColor: COLORS[index % COLORS.length] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  strip: { position: 'absolute', width: 8, height: 14, borderRadius: 2, opacity: 0 },
  dot: { position: 'absolute', width: 9, height: 9, borderRadius: 5, opacity: 0 },
});
