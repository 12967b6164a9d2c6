import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { space } from '@/src/theme/scales';
import { groupThousands } from '@/core/basics/money/formatMoney';

const PAGE = 20;

interface LineGroupProps<Item> {
  icon: IconName;
  title: string;
  caption: string;
  /** Oldest first. They are shown newest first. */
  items: readonly Item[];
  describe: (item: Item) => { title: string; caption: string; value?: string };
}

/** One kind of line in a preview. It opens to list them. */
export function LineGroup<Item>({ items, describe, ...words }: LineGroupProps<Item>): ReactElement {
  const [shown, setShown] = useState(0);
  return (
    <>
      <ListRow
        {...words}
        value={groupThousands(items.length)}
        isOpen={shown > 0}
        onPress={() => setShown(shown > 0 ? 0 : PAGE)}
      />
      {shown > 0 && (
        <Column style={styles.lines}>
          {items
            .slice(-shown)
            .reverse()
            .map(describe)
            .map((line, index) => (
              <Row key={index}>
                <Column grow style={styles.words}>
                  <Text variant="label">{line.title}</Text>
                  <Text variant="caption" tone="muted">
                    {line.caption}
                  </Text>
                </Column>
                {line.value !== undefined && <Text variant="label">{line.value}</Text>}
              </Row>
            ))}
          {items.length > shown && (
            <Button kind="quiet" label="Show more" onPress={() => setShown(shown + PAGE)} />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  lines: { paddingHorizontal: space.card, paddingBottom: space.card },
});
