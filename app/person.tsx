import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { PersonTab } from '@/components/tabs/PersonTab';
import { useLedger } from '@/src/store/budget';

export default function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useLedger().get('people', id);
  return person ? <PersonTab person={person} /> : <Gone title="Tab" />;
}
