import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Column, layout, Row } from './Layout';

/** Words with their figure at the right, or below them where large text would break the words. */
export function Pair({ children: [words, figure] }: { children: [ReactNode, ReactNode] }): ReactElement {
  return useIsCramped() ? (
    <Column gap="xs">
      {words}
      {figure}
    </Column>
  ) : (
    <Row>
      <View style={layout.grow}>{words}</View>
      {figure}
    </Row>
  );
}
