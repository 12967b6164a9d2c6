import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

/** What FlashList and FlatList both take, and two props of our own. */
export interface EndlessListProps<Item> {
  data: Item[];
  renderItem: (info: { item: Item }) => ReactElement;
  keyExtractor: (item: Item) => string;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent: ReactElement;
  contentContainerStyle: ViewStyle;
  /** Rows of one shape can take each other's place. */
  shapeOf: (item: Item) => string;
  /** When this changes, the list starts again from its top. */
  subject: string;
}
