import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { type } from '@/src/theme/scales';
import { useTextScale } from '@/src/theme/useIsCramped';

export function Checklist({ items, grow }: { items: string[]; grow?: boolean }): ReactElement {
  // As tall as a line of the words, so that it stays level with the first.
  const size = type.caption.lineHeight * useTextScale();
  return (
    <Column gap="sm" grow={grow}>
      {items.map((item) => (
        <Row key={item} gap="sm" style={styles.item}>
          <Icon name="checkmark-circle-outline" size={size} tone="good" />
          <Text variant="caption" style={layout.grow}>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' } });
