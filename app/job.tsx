import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { JobForm } from '@/components/jobs/JobForm';
import { jobStandings } from '@/core/features/jobs/standings';
import { useLedger } from '@/src/store/budget';

export default function JobScreen({ id }: { id?: string }): ReactElement {
  const standing = jobStandings(useLedger()).find(({ job }) => job.id === id);
  return id && !standing ? <Gone title="Edit job" /> : <JobForm standing={standing} />;
}
