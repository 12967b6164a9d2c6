import type { ReactElement } from 'react';
import { useTeenSummary } from '@/components/family/useTeenSummary';
import { SplitForm } from '@/components/split/SplitForm';
import { Loading, Unavailable } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { api } from '@/src/api/client';
import { refreshServerQueries } from '@/src/api/useServerQuery';

export default function TeenSplit({ id }: { id: string }): ReactElement {
  const { path, summary, error, refetch } = useTeenSummary(id);
  if (!summary) {
    return (
      <Screen title="Their split">
        {error ? <Unavailable message={error.message} onRetry={refetch} /> : <Loading />}
      </Screen>
    );
  }
  return (
    <SplitForm
      title="Their split"
      note={`It starts with their next paycheck. ${summary.name} is told about it, and can change it again.`}
      current={summary.split}
      onSave={(split) => api.put(`${path}/split`, { split }).then(refreshServerQueries)}
    />
  );
}
