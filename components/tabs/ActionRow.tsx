import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';

/** Round actions, centred under a hero card. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="xs" style={styles.actions}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'flex-start', justifyContent: 'center' } });
