import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { PersonForm } from '@/components/tabs/PersonForm';

export default function PersonFormScreen({ id }: { id?: string }): ReactElement {
  const person = useOpenedRow('people', id);
  return id && !person ? <Gone title="Edit person" /> : <PersonForm person={person} />;
}
