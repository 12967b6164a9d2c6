import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { EndlessListProps } from './EndlessList.types';

/** A browser reads and tabs through rows in the page's order, which FlashList shuffles as it reuses them. */
export function EndlessList<Item>({ subject, shapeOf: _, ...props }: EndlessListProps<Item>): ReactElement {
  return <FlatList key={subject} initialNumToRender={8} maxToRenderPerBatch={8} windowSize={5} {...props} />;
}
