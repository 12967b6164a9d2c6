import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, IconBadge, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/src/theme/scales';
import { useIsCramped } from '@/src/theme/useIsCramped';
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
export function LineGroup<Item>({
  icon,
  title,
  caption,
  items,
  describe,
}: LineGroupProps<Item>): ReactElement {
  const [shown, setShown] = useState(0);
  const isCramped = useIsCramped();
  const count = groupThousands(items.length);
  return (
    <>
      <Touchable
        label={`${title}: ${count}. ${caption}`}
        aria-expanded={shown > 0}
        onPress={() => setShown(shown > 0 ? 0 : PAGE)}
        style={styles.head}
      >
        {!isCramped && <IconBadge name={icon} />}
        <Column grow style={styles.words}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </Column>
        <Text variant="amount">{count}</Text>
        <Icon name={shown > 0 ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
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
  head: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
  words: { gap: 2 },
  lines: { paddingHorizontal: space.card, paddingBottom: space.card },
});
