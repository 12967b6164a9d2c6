import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { layout, Row } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/Text';
import type { FullCelebration } from '@/core/features/game/celebrations';
import { finishCelebration } from '@/src/game/queue';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { COLUMN_WIDTH, space } from '@/src/theme/scales';
import { headlineOf, isMilestone } from './celebrationWords';
import { Cover } from './Cover';
import type { Subject } from './sharing/boast';
import { useArt } from './useArt';

/** What a moment offers to share: a milestone, or else its newest badge. */
function subjectOf(celebration: FullCelebration): Subject | null {
  if (celebration.kind === 'goal') return { goal: celebration.goalId };
  if (isMilestone(celebration)) return {};
  return celebration.badges[0] ? { badge: celebration.badges[0] } : null;
}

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
  const subject = subjectOf(celebration);
  const finish = (): void => finishCelebration(celebration.key);

  useEffect(() => {
    if (!isCoverUp) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(headline);
  }, [isCoverUp, headline]);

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
        <Row wrap gap="sm" style={styles.buttons}>
          {subject && (
            <Button
              kind="secondary"
              icon="share-outline"
              label="Share"
              onPress={() => {
                finish();
                router.navigate('/share', subject);
              }}
            />
          )}
          <Button label="Continue" testID="celebration-done" onPress={finish} style={layout.widen} />
        </Row>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, gap: space.sm, overflow: 'hidden' },
  words: { flex: 1, justifyContent: 'center', padding: space.gutter },
  buttons: { marginHorizontal: space.gutter },
});
