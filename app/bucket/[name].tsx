import type { ReactElement } from 'react';
import { EntryList } from '@/components/activity/EntryList';
import { BUCKET_ICONS } from '@/components/buckets/bucketLook';
import { BucketSummary } from '@/components/buckets/BucketSummary';
import { Redirect } from '@/components/shell/Redirect';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { BUCKET_NAMES, isBucket } from '@/core/features/buckets/buckets';

export default function BucketScreen({ name }: { name: string }): ReactElement {
  if (!isBucket(name)) return <Redirect to="/" />;
  return (
    <Screen title={BUCKET_NAMES[name]} scroll={false}>
      <EntryList
        bucket={name}
        header={<BucketSummary bucket={name} />}
        empty={
          <EmptyState
            icon={BUCKET_ICONS[name]}
            title="Nothing here yet"
            body="Log a paycheck to fill it, or add what you already have as a starting balance."
          />
        }
      />
    </Screen>
  );
}
