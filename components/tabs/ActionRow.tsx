import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { space } from '@/src/theme/scales';

/** Round actions, centred under a hero card. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="xs" style={styles.actions}>
      {children}
    </Row>
  );
}

// It reaches into the gutters, so that four labels fit on a narrow phone.
const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', justifyContent: 'center', marginHorizontal: -space.md },
});
