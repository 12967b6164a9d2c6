import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { TabItemForm } from '@/components/tabs/TabItemForm';
import { useLedger } from '@/src/store/budget';

/** Takes `id` to edit an item, or `personId` to add one. */
export default function TabItemScreen(): ReactElement {
  const { id = '', personId = '' } = useLocalSearchParams<{ id?: string; personId?: string }>();
  const ledger = useLedger();
  const item = ledger.get('tabItems', id);
  const person = ledger.get('people', item?.personId ?? personId);
  return person ? <TabItemForm person={person} item={item} /> : <Gone title="Tab item" />;
}
