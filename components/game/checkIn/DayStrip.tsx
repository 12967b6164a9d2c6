import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/core/basics/text/countOf';
import { dateOf, type Day } from '@/core/basics/time/day';
import type { StripDay } from '@/core/features/game/checkIns';
import { themedStyles } from '@/src/theme/theme';
import { Pop } from '../Pop';

const INITIALS = 'SMTWTFS';
/** A longer strip has no room for a mark and a letter on each day. */
const MOST_WITH_MARKS = 16;

export const filledCount = (days: StripDay[]): number =>
  days.filter(({ state }) => state === 'checked' || state === 'filled').length;

/** A cell for each day to payday. A missed one looks like one still to come, since it costs nothing. */
export function DayStrip({ days, today }: { days: StripDay[]; today: Day }): ReactElement {
  const styles = useStyles();
  const hasMarks = days.length <= MOST_WITH_MARKS;
  return (
    <View
      accessible
      role="img"
      aria-label={`${filledCount(days)} of ${countOf(days.length, 'day')} checked in`}
      testID="day-strip"
      style={[styles.strip, !hasMarks && styles.tight]}
    >
      {days.map(({ day, state }) => {
        const cell = (
          <View style={[styles.cell, day === today && styles.today, state !== 'empty' && styles[state]]}>
            {hasMarks && state === 'checked' && <Icon name="checkmark" size={12} tone="onPrimary" />}
          </View>
        );
        return (
          <View key={day} style={styles.day}>
            {day === today ? <Pop on={state}>{cell}</Pop> : cell}
            {hasMarks && (
              <Text variant="tab" tone={day === today ? 'text' : 'muted'} allowFontScaling={false} center>
                {INITIALS[dateOf(day).getDay()]}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 4 },
  tight: { gap: 2 },
  day: { flex: 1, gap: 3 },
  cell: {
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.accent },
  ahead: { borderStyle: 'dashed', borderColor: `${colors.muted}66`, backgroundColor: 'transparent' },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  filled: { borderColor: colors.accent, backgroundColor: `${colors.accent}66` },
}));
