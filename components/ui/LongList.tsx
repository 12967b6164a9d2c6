import { type ReactElement, useState } from 'react';
import { Button } from './Button';
import { Column } from './Layout';
import { ListCard } from './List';

/** A `ListCard` that draws a page of rows at a time, so that years of them open as fast as a few. */
export function LongList<Item>({
  items,
  row,
  page = 20,
}: {
  items: readonly Item[];
  row: (item: Item, index: number) => ReactElement;
  page?: number;
}): ReactElement {
  const [shown, setShown] = useState(page);
  return (
    <Column gap="sm">
      <ListCard>{items.slice(0, shown).map(row)}</ListCard>
      {items.length > shown && (
        <Button kind="quiet" label="Show more" onPress={() => setShown(shown + page)} />
      )}
    </Column>
  );
}
