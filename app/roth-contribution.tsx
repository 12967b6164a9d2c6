import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { RothForm } from '@/components/roth/RothForm';

export default function RothContributionScreen(): ReactElement {
  const { id, taxYear } = useLocalSearchParams<{ id?: string; taxYear?: string }>();
  const entry = useOpenedRow('rothContributions');
  if (id && !entry) return <Gone title="Edit contribution" />;
  return <RothForm entry={entry} shownYear={Number(taxYear)} />;
}
