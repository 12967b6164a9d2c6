import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { space } from '@/src/theme/scales';
import { useIsCramped } from '@/src/theme/useIsCramped';

/** Round actions, centred under a hero card. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  const isTwoByTwo = useIsCramped() && Children.toArray(children).length > 3;
  return (
    <Row
      gap={isTwoByTwo ? 'card' : 'xs'}
      wrap={isTwoByTwo}
      style={[styles.actions, isTwoByTwo && styles.twoByTwo]}
    >
      {children}
    </Row>
  );
}

// It reaches into the gutters, so that four labels fit on a narrow phone.
const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', justifyContent: 'center', marginHorizontal: -space.md },
  twoByTwo: { width: 240, alignSelf: 'center' },
});
