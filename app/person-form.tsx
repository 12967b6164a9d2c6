import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { PersonForm } from '@/components/tabs/PersonForm';
import { useLedger } from '@/src/store/budget';

export default function PersonFormScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const person = useLedger().get('people', id);
  return id && !person ? <Gone title="Edit person" /> : <PersonForm person={person} />;
}
