import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { RothForm } from '@/components/roth/RothForm';

export default function RothContributionScreen({
  id,
  taxYear,
  incomeId,
}: {
  id?: string;
  taxYear?: string;
  incomeId?: string;
}): ReactElement {
  const entry = useOpenedRow('rothContributions', id);
  if (id && !entry) return <Gone title="Edit contribution" />;
  return <RothForm entry={entry} shownYear={Number(taxYear)} incomeId={incomeId} />;
}
