import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { later } from '@/components/ui/later';
import { layout, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasFoundPaycheck } from '@/core/features/bank/figures';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { fitFigure } from '@/src/theme/fitFigure';
import { useContentWidth } from '@/src/theme/useIsCramped';
import { asideWords, leftTodayWords, outlookLine } from './figureWords';

const ArithmeticSheet = later('ArithmeticSheet');

export function SafeFigure(): ReactElement {
  const today = useToday();
  const ledger = useLedger();
  const figure = safeToSpend(ledger, today);
  const money = useMoney();
  const colors = useColors();
  const [explaining, setExplaining] = useState(false);

  const isOver = figure.cents < 0;
  const amount = money(Math.abs(figure.cents));
  const outlook = hasFoundPaycheck(ledger)
    ? 'A paycheck is waiting to be split'
    : outlookLine(figure, today, money);
  const leftToday = leftTodayWords(figure, money);
  const aside = asideWords(figure, money);
  const room = useContentWidth();

  return (
    <>
      <Touchable
        label={[`Safe to Spend: ${isOver ? 'over by ' : ''}${amount}`, outlook, leftToday, aside]
          .filter(Boolean)
          .join('. ')}
        accessibilityHint="Shows how it adds up"
        onPress={() => setExplaining(true)}
        style={styles.figure}
      >
        <Row gap="xs">
          <Text variant="overline" tone="link">
            Safe to Spend
          </Text>
          <Icon name="information-circle-outline" size={14} tone="link" />
        </Row>
        <Text
          testID="safe-to-spend"
          {...fitFigure('hero', amount.length, room)}
          center
          color={isOver ? colors.danger : undefined}
        >
          {isOver && (
            <Text variant="title" tone="danger">
              {'over by '}
            </Text>
          )}
          {amount}
        </Text>
        {figure.hasEntries && (
          <View aria-hidden style={styles.bar}>
            <ProgressBar share={figure.shareLeft} label="Share of Spend left" />
          </View>
        )}
        <Text tone="muted" center style={layout.shrink}>
          {outlook}
        </Text>
        {(leftToday ?? aside) && (
          <Text variant="caption" tone="muted" center>
            {leftToday && (
              <Text testID="left-today" variant="label">
                {leftToday}
              </Text>
            )}
            {leftToday && aside && ' · '}
            {aside && (
              <Text variant="caption" tone="muted">
                {aside}
              </Text>
            )}
          </Text>
        )}
      </Touchable>
      {explaining && <ArithmeticSheet onClose={() => setExplaining(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: 6, paddingTop: space.sm },
  bar: { width: 132, marginBottom: 6 },
});
