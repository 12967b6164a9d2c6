import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { PayBackForm } from '@/components/tabs/PayBackForm';
import { useLedger } from '@/src/store/budget';

export default function PayBackScreen({ personId = '' }: { personId?: string }): ReactElement {
  const person = useLedger().get('people', personId);
  return person ? <PayBackForm person={person} /> : <Gone title="Tab" />;
}
