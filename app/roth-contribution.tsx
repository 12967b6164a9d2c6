import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { RothForm } from '@/components/roth/RothForm';
import { useLedger } from '@/src/store/budget';

export default function RothContributionScreen(): ReactElement {
  const { id, taxYear } = useLocalSearchParams<{ id?: string; taxYear?: string }>();
  const entry = useLedger().get('rothContributions', id ?? '');
  if (id && !entry) return <Gone title="Edit contribution" />;
  return <RothForm entry={entry} shownYear={Number(taxYear)} />;
}
