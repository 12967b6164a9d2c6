import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import type { EndlessListProps } from './EndlessList.types';

/** A browser reads and tabs through rows in the page's order, which FlashList shuffles as it reuses them. */
export function EndlessList<Item>({ subject, shapeOf: _, ...props }: EndlessListProps<Item>): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  // Half a screen beyond each edge, which the first rows cover: an opening or a keystroke draws once.
  return (
    <FlatList ref={list} initialNumToRender={12} windowSize={2} updateCellsBatchingPeriod={0} {...props} />
  );
}
