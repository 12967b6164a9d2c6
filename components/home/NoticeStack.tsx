import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { space } from '@/src/theme/scales';

/** Notices share a column with what is above them, so that having none leaves no gap. */
export function NoticeStack({ above, children }: { above: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Column>
      <View style={styles.above}>{above}</View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ above: { marginBottom: space.sm } });
