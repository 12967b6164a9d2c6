import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { signOut, useSession } from '@/src/store/session';
import { TOUCH_TARGET } from '@/src/theme/scales';

const LABEL = 'Start my own budget';

/** Takes the room of one line of caption. */
export function LeaveSampleLink(): ReactElement {
  return (
    <Touchable label={`Sample data. ${LABEL}`} onPress={() => void signOut()} style={styles.link}>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
        Sample ·{' '}
        <Text variant="caption" tone="link" maxFontSizeMultiplier={1.4} style={styles.underlined}>
          {LABEL}
        </Text>
      </Text>
    </Touchable>
  );
}

export function LeaveSampleNotice(): ReactElement | null {
  const isSample = useSession(({ session }) => session?.user.isSample);
  if (!isSample) return null;
  return (
    <Notice icon="eye-outline" title="You’re looking at sample data" body="Nothing you change here is kept.">
      <Button small label={LABEL} onPress={() => void signOut()} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, marginVertical: -14, paddingVertical: 14, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
