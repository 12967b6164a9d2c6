import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { EndlessListProps } from './EndlessList.types';

export function EndlessList<Item>({ subject, shapeOf, ...props }: EndlessListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <FlashList
      ref={list}
      getItemType={shapeOf}
      // Half the usual rows beyond the edge, which each opening and each keystroke must draw.
      drawDistance={125}
      // A screenful in one pass. It would be drawn and measured two rows at a time.
      overrideProps={{ initialDrawBatchSize: 10 }}
      // A new entry arrives at the top, and should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
