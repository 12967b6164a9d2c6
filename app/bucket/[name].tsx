import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryList } from '@/components/activity/EntryList';
import { BUCKET_ICONS } from '@/components/buckets/bucketLook';
import { BucketSummary } from '@/components/buckets/BucketSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { BUCKET_NAMES, isBucket } from '@/core/features/buckets/buckets';

export default function BucketScreen(): ReactElement {
  const { name } = useLocalSearchParams();
  if (!isBucket(name)) return <Redirect href="/" />;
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
