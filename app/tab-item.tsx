import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { TabItemForm } from '@/components/tabs/TabItemForm';
import { useLedger } from '@/src/store/budget';

/** Takes `id` to edit an item, or `personId` to add one. With `who=me` it starts as what the user owes. */
export default function TabItemScreen({
  id,
  personId = '',
  who,
}: {
  id?: string;
  personId?: string;
  who?: string;
}): ReactElement {
  const item = useOpenedRow('tabItems', id);
  const person = useLedger().get('people', item?.personId ?? personId);
  return person ? <TabItemForm person={person} item={item} iOwe={who === 'me'} /> : <Gone title="Tab item" />;
}
