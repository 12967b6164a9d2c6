import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SplitAction } from '@/components/tabs/SplitAction';
import { Divider } from '@/components/ui/List';
import { useTabBarClearance } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { activity, type ActivityFilter } from '@/core/features/activity/activity';
import type { Entry } from '@/core/features/activity/entries';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { radius, space, TOUCH_TARGET } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { EndlessList } from './EndlessList';
import { EntryRow } from './EntryRow';

const PAGE = 60;

interface Item {
  entry: Entry;
  opensDay: boolean;
  closesDay: boolean;
  /** Some of the day's rows end in a Split button, so the others leave room for one, and the amounts line up. */
  hasSplits: boolean;
}

interface EntryListProps extends Pick<ActivityFilter, 'search' | 'bucket'> {
  header?: ReactElement;
  empty: ReactElement;
}

/** History by day, read a page at a time as it is scrolled. */
export function EntryList({ search, bucket, header, empty }: EntryListProps): ReactElement {
  // Another search starts from its own top, with one page.
  const filter = `${bucket} ${search}`;
  const [read, setRead] = useState({ filter, limit: PAGE });
  const limit = read.filter === filter ? read.limit : PAGE;

  const { entries, more } = activity(useLedger(), { search, bucket, limit, today: useToday() });
  const daysWithSplits = new Set(entries.filter(({ kind }) => kind === 'expense').map(({ date }) => date));
  const items = entries.map((entry, index): Item => ({
    entry,
    opensDay: entries[index - 1]?.date !== entry.date,
    closesDay: entries[index + 1]?.date !== entry.date,
    hasSplits: daysWithSplits.has(entry.date),
  }));
  return (
    <EndlessList
      subject={filter}
      data={items}
      renderItem={({ item }) => <DayItem {...item} />}
      keyExtractor={({ entry }) => `${entry.kind} ${entry.id}`}
      shapeOf={({ opensDay }) => (opensDay ? 'with heading' : 'row')}
      onEndReached={() => more && setRead({ filter, limit: limit * 2 })}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: useTabBarClearance() }}
    />
  );
}

function DayItem({ entry, opensDay, closesDay, hasSplits }: Item): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const gap = !useIsCramped() && hasSplits && <View style={styles.gap} />;
  return (
    <>
      {opensDay && (
        <Heading variant="overline" tone="muted" style={styles.day}>
          {friendlyDate(entry.date, today)}
        </Heading>
      )}
      <View style={[styles.row, opensDay && styles.first, closesDay && styles.last]}>
        {!opensDay && <Divider inset />}
        <EntryRow
          entry={entry}
          trailing={entry.kind === 'expense' ? <SplitAction key={entry.id} transactionId={entry.id} /> : gap}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { paddingTop: space.gutter, paddingBottom: space.sm },
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  gap: { width: TOUCH_TARGET },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
