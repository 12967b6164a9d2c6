import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { TabItemForm } from '@/components/tabs/TabItemForm';
import { useLedger } from '@/src/store/budget';

/** Takes `id` to edit an item, or `personId` to add one. */
export default function TabItemScreen({
  id,
  personId = '',
}: {
  id?: string;
  personId?: string;
}): ReactElement {
  const item = useOpenedRow('tabItems', id);
  const person = useLedger().get('people', item?.personId ?? personId);
  return person ? <TabItemForm person={person} item={item} /> : <Gone title="Tab item" />;
}
