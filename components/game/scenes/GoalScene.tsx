import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { goalProgress } from '@/core/features/goals/progress';
import type { Id } from '@/core/basics/ids';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useColors } from '@/src/theme/theme';
import { Confetti } from '../art/Confetti';
import { TROPHY } from '../art/emblems';
import { Beat, Motion, POP, RISE } from '../art/Motion';
import { Odometer } from '../art/Odometer';
import { BRIGHT, GOLD, ON_BRIGHT } from '../gameColors';

const SIZE = 200;
const QUARTER = 'M9.7-87.5A88 88 0 0 1 87.5-9.7';
const QUARTER_MS = 170;
const FRAME = { width: SIZE, height: SIZE, viewBox: '-100 -100 200 200' };

/** A ring of four quarters, which light up in turn. */
export function GoalScene({
  goalId,
  percent,
  headline,
}: {
  goalId: Id;
  percent: number;
  headline: string;
}): ReactElement | null {
  const colors = useColors();
  const ledger = useLedger();
  const money = useMoney();
  const goal = ledger.get('goals', goalId);
  if (!goal) return null;

  const { savedCents, leftCents } = goalProgress(ledger, goal);
  const [saved, left] = [savedCents, leftCents].map((cents) => money(cents, formatMoneyShort));
  const isDone = percent === 100;
  const reached = percent / 25;
  const peak = 350 + reached * QUARTER_MS;
  const quarter = (index: number, color: string): ReactElement => (
    <Path
      key={index}
      d={QUARTER}
      fill="none"
      stroke={color}
      strokeWidth={14}
      strokeLinecap="round"
      transform={`rotate(${90 * index})`}
    />
  );

  return (
    <Column center gap="gutter" style={styles.above}>
      <Motion frames={POP} style={styles.ring}>
        <Svg {...FRAME} style={StyleSheet.absoluteFill} aria-hidden>
          {[0, 1, 2, 3].map((index) => quarter(index, colors.border))}
        </Svg>
        {Array.from({ length: reached }, (_, index) => (
          <Motion key={index} frames={POP} at={250 + index * QUARTER_MS} style={StyleSheet.absoluteFill}>
            <Svg {...FRAME} aria-hidden>
              {quarter(index, isDone ? GOLD.face : BRIGHT.goals)}
            </Svg>
            <Beat at={350 + index * QUARTER_MS} kind="tick" />
          </Motion>
        ))}
        {isDone ? (
          <Motion frames={POP} at={peak - 150} lasts={550}>
            <Svg width={136} height={136} viewBox="-8 -8 40 40" aria-hidden>
              <Circle cx={12} cy={12} r={20} fill={GOLD.face} />
              <Path
                d={TROPHY}
                fill="none"
                stroke={ON_BRIGHT}
                strokeWidth={1.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </Motion>
        ) : (
          <Odometer
            text={`${percent}%`}
            size={48}
            color={colors.buckets.goals.ink}
            at={200}
            lasts={peak - 100}
          />
        )}
        <Confetti at={peak} light={!isDone} />
        <Beat at={peak + 100} kind="success" />
      </Motion>
      <Motion frames={RISE} at={peak} style={styles.words}>
        <Text variant="overline" tone="link" center>
          {goal.name}
        </Text>
        <Heading level={1} variant="title" center>
          {headline}
        </Heading>
        <Text tone="muted" center>
          {isDone ? `You saved ${saved}. It’s in your Trophy Case now.` : `${saved} saved, ${left} to go.`}
        </Text>
      </Motion>
    </Column>
  );
}

const styles = StyleSheet.create({
  above: { zIndex: 1 },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  words: { alignSelf: 'stretch', gap: 6 },
});
