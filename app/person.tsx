import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { PersonTab } from '@/components/tabs/PersonTab';
import { useLedger } from '@/src/store/budget';

export default function PersonScreen({ id }: { id: string }): ReactElement {
  const person = useLedger().get('people', id);
  return person ? <PersonTab person={person} /> : <Gone title="Tab" />;
}
