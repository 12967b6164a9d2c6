import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { PersonForm } from '@/components/tabs/PersonForm';

export default function PersonFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const person = useOpenedRow('people');
  return id && !person ? <Gone title="Edit person" /> : <PersonForm person={person} />;
}
