import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { lengthOf, usualSpan } from '@/core/features/insights/spans';
import { type Spending, spendingIn } from '@/core/features/insights/spendingIn';
import { paceWords, spentTitle } from '@/core/features/insights/spendingWords';
import { categoryTotals } from '@/core/features/insights/spentBetween';
import { CATEGORY_NAMES } from '@/core/features/spending/records';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';

const BARS = { width: 112, height: 44, stub: 3 };
const CATEGORIES_NAMED = 2;

/** The head of Activity, which opens Spending. */
export function SpendingCard(): ReactElement {
  const styles = useStyles();
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const isCramped = useIsCramped();
  const spending = spendingIn(ledger, usualSpan(ledger, today), today);
  const total = money(spending.cents);
  const pace = spending.cents > 0 ? paceWords(spending, money) : null;
  const categories = categoryTotals(spending.expenses)
    .slice(0, CATEGORIES_NAMED)
    .map(({ category, cents }) => `${CATEGORY_NAMES[category]}\u00a0${money(cents)}`)
    .join('  ·  ');

  return (
    <Touchable
      testID="spending-card"
      label={['Spending', `${spentTitle(spending)}: ${total}`, pace, categories].filter(Boolean).join('. ')}
      onPress={() => router.navigate('/spending')}
      style={styles.card}
    >
      <Card tinted>
        <Row>
          <Column grow gap="xs">
            <Text variant="overline" tone="muted">
              {spentTitle(spending)}
            </Text>
            <Text variant="title">{total}</Text>
            {pace && (
              <Text variant="caption" tone="muted">
                {pace}
              </Text>
            )}
          </Column>
          {!isCramped && <DayBars spending={spending} />}
        </Row>
        <Row gap="sm">
          <Text variant="label" style={styles.categories}>
            {categories || 'See where your money goes'}
          </Text>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Row>
      </Card>
    </Touchable>
  );
}

/** Plain views, so that Activity opens without loading the drawing library. */
function DayBars({ spending: { span, everydayByDay } }: { spending: Spending }): ReactElement {
  const styles = useStyles();
  const most = Math.max(1, ...everydayByDay);
  const days = Array.from({ length: Math.max(7, lengthOf(span)) }, (_, day) => everydayByDay[day] ?? 0);
  return (
    <View style={[styles.bars, { gap: days.length > 16 ? 1 : 3 }]}>
      {days.map((cents, day) => (
        <View
          key={day}
          style={[
            styles.bar,
            cents > 0 && styles.spent,
            { height: Math.max(BARS.stub, (cents / most) * BARS.height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginTop: space.sm },
  categories: { flex: 1 },
  bars: { width: BARS.width, height: BARS.height, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 2, backgroundColor: colors.muted, opacity: 0.3 },
  spent: { backgroundColor: colors.accent, opacity: 1 },
}));
