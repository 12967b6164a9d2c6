import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EntryList } from '@/components/activity/EntryList';
import { SpendingCard } from '@/components/spending/SpendingCard';
import { Button, IconButton } from '@/components/ui/Button';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { type Bucket, BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { useIsCramped } from '@/src/theme/useIsCramped';

const FILTERS = [{ value: null, label: 'All' }, ...optionsOf(BUCKETS, BUCKET_NAMES)];

export default function Activity(): ReactElement {
  const [search, setSearch] = useState('');
  const [bucket, setBucket] = useState<Bucket | null>(null);
  const { hasEntries } = safeToSpend(useLedger(), useToday());
  const isCramped = useIsCramped();
  const add = {
    icon: 'add',
    label: 'Add an expense',
    onPress: () => router.navigate('/add-expense'),
  } as const;
  const hasSpending = hasEntries && !search && (bucket === null || bucket === 'spend');

  const empty =
    search || bucket ? (
      <EmptyState
        icon="search-outline"
        title="Nothing matches"
        body="Try a place, a category, an amount or a date, or look in all buckets."
      />
    ) : (
      <EmptyState
        icon="receipt-outline"
        title="Nothing here yet"
        body="Paychecks and expenses show up here, day by day."
      >
        <Button small label="Log a paycheck" onPress={() => router.navigate('/log-income')} />
      </EmptyState>
    );

  return (
    <Screen
      tab
      title="Activity"
      scroll={false}
      action={
        <>
          <IconButton
            bordered
            icon="download-outline"
            label="Import a statement"
            onPress={() => router.navigate('/import')}
          />
          {isCramped ? <IconButton bordered {...add} /> : <Button small text="Add" {...add} />}
        </>
      }
    >
      <Column gap="sm" style={styles.filters}>
        <TextField
          label="Search activity"
          hideLabel
          icon="search-outline"
          placeholder="Search a place, amount or date"
          value={search}
          onChange={setSearch}
          autoCorrect={false}
          enterKeyHint="search"
          suffix={
            search ? (
              <IconButton
                icon="close-circle-outline"
                tone="muted"
                label="Clear search"
                onPress={() => setSearch('')}
              />
            ) : null
          }
        />
        <SegmentField label="Bucket" hideLabel options={FILTERS} value={bucket} onChange={setBucket} />
      </Column>
      <EntryList
        search={search}
        bucket={bucket}
        header={hasSpending ? <SpendingCard /> : undefined}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.gutter, paddingBottom: space.xs } });
