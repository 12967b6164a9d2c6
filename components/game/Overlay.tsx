import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Text';
import type { FullCelebration } from '@/core/features/game/celebrations';
import { finishCelebration } from '@/src/game/queue';
import { useLedger } from '@/src/store/budget';
import { COLUMN_WIDTH, space } from '@/src/theme/scales';
import { headlineOf } from './celebrationWords';
import { Cover } from './Cover';
import { useArt } from './useArt';

/** The frame of a full-screen moment. Its button works before the scene has loaded. */
export function Overlay({ celebration }: { celebration: FullCelebration }): ReactElement {
  const insets = useSafeAreaInsets();
  const art = useArt(true);
  // The cover answers the tap at once, and the heavier scene is built while it fades in.
  const [isCoverUp, setCoverUp] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setCoverUp(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  const headline = headlineOf(celebration, useLedger());
  const finish = (): void => finishCelebration(celebration.key);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(headline);
  }, [headline]);

  return (
    <Cover label={headline} onClose={finish}>
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom + space.gutter }]}>
        {art && isCoverUp ? (
          <art.Scene key={celebration.key} celebration={celebration} headline={headline} />
        ) : (
          <View style={styles.words}>
            {!art && (
              <Heading level={1} variant="title" center>
                {headline}
              </Heading>
            )}
          </View>
        )}
        <Button label="Continue" testID="celebration-done" onPress={finish} style={styles.done} />
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, gap: space.sm, overflow: 'hidden' },
  words: { flex: 1, justifyContent: 'center', padding: space.gutter },
  done: { marginHorizontal: space.gutter },
});
