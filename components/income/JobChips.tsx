import type { ReactElement } from 'react';
import { ChipField } from '@/components/ui/Chips';
import type { Id } from '@/core/basics/ids';
import { jobStandings } from '@/core/features/jobs/standings';
import { useLedger } from '@/src/store/budget';

/** Someone with one job sees nothing. */
export function JobChips({
  value,
  onChange,
}: {
  value: Id | undefined;
  onChange: (id: Id) => void;
}): ReactElement | null {
  const options = jobStandings(useLedger())
    .filter(({ job }) => job.status === 'active' || job.id === value)
    .map(({ job, name }) => ({ value: job.id, label: name, icon: 'briefcase-outline' as const }));
  if (options.length < 2) return null;
  return <ChipField label="Job" hideLabel options={options} value={value} onChange={onChange} />;
}
