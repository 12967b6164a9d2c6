import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Heading, Text } from '@/components/ui/Text';
import { BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { outcomeOf, roundClosedOn } from '@/core/features/game/recap';
import type { Id } from '@/core/basics/ids';
import { sharesOf } from '@/core/features/income/allocate';
import { incomeTitle } from '@/core/features/income/records';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { shareOf } from '@/core/basics/money/sum';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { radius, space } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { fitFigure } from '@/src/theme/fitFigure';
import { useContentWidth } from '@/src/theme/useIsCramped';
import { Confetti } from '../art/Confetti';
import { Beat, MAKE_ROOM, Motion, POP, RISE, SQUASH } from '../art/Motion';
import { Odometer } from '../art/Odometer';
import { Pail } from '../art/Pail';
import { recapWords } from '../celebrationWords';
import { Landing } from './Landing';

/** Nothing here depends on the amount: every paycheck gets the same show. */
const PAYDAY = { counted: 950, stagger: 110, coins: 3, landing: 1950 };
const EXTRA = { counted: 600, stagger: 60, coins: 1, landing: 1200 };

const DROP_HEIGHT = 26;
/** Under this height the scene is set tighter, so that it ends with Safe to Spend in view. */
const SHORT_SCREEN = 760;

export function IncomeScene({ incomeId, headline }: { incomeId: Id; headline: string }): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const ledger = useLedger();
  const money = useMoney();
  const { height } = useWindowDimensions();
  const pitch = useContentWidth() / BUCKETS.length;
  const isShort = height < SHORT_SCREEN;
  const income = ledger.get('incomes', incomeId);
  if (!income) return null;

  const isPayday = income.kind === 'paycheck';
  const { counted, stagger, coins, landing } = isPayday ? PAYDAY : EXTRA;
  const shares = sharesOf(income);
  const largest = Math.max(...Object.values(shares));
  const round = roundClosedOn(ledger, income.date);
  const amount = money(income.amountCents);
  const longest = Math.max(...BUCKETS.map((bucket) => money(shares[bucket], formatMoneyShort).length));
  const shareSize = fitFigure('amount', longest, pitch - space.md);

  return (
    <Motion
      frames={MAKE_ROOM}
      at={landing - 200}
      lasts={550}
      ease="ease-in-out"
      style={[styles.scene, isShort && styles.shortScene]}
    >
      <Motion frames={POP} lasts={450}>
        <Heading level={1} variant={isPayday && !isShort ? 'figure' : 'title'} center>
          {headline}
        </Heading>
      </Motion>
      <View style={styles.above}>
        <Motion frames={SQUASH} at={counted - 60} style={[styles.hero, isShort && styles.shortHero]}>
          <Text variant="overline" tone="onHeroMuted" center numberOfLines={isShort ? 1 : 2}>
            {incomeTitle(income)}
          </Text>
          <Odometer
            text={amount}
            size={isShort || amount.length > 9 ? 32 : 48}
            color={colors.onHero}
            at={120}
            lasts={counted - 120}
          />
        </Motion>
        <Confetti at={counted} light={!isPayday} />
        <Beat at={counted} kind="thump" />
      </View>
      <View style={[styles.pails, isShort && styles.shortPails]}>
        {BUCKETS.map((bucket, index) => {
          const at = counted - 50 + index * stagger;
          const source = { x: (1.5 - index) * pitch, y: -DROP_HEIGHT - 2 * space.gutter };
          return (
            <View key={bucket} style={styles.pail}>
              <Pail
                bucket={bucket}
                share={shareOf(shares[bucket], largest)}
                source={source}
                coins={coins}
                at={at}
              />
              <Text
                variant="label"
                color={colors.buckets[bucket].ink}
                center
                maxFontSizeMultiplier={1.4}
                style={styles.name}
              >
                {BUCKET_NAMES[bucket]}
              </Text>
              <Motion frames={POP} at={at + 380}>
                <Text {...shareSize} center>
                  {money(shares[bucket], formatMoneyShort)}
                </Text>
              </Motion>
            </View>
          );
        })}
      </View>
      <Motion frames={RISE} at={landing}>
        <Landing income={income} />
      </Motion>
      <Beat at={landing} kind="success" />
      {isPayday && (
        <Motion frames={RISE} at={landing + 150}>
          <Text tone="muted" center>
            {round
              ? `Last time: ${recapWords(outcomeOf(ledger, round), money).toLowerCase()}.`
              : 'Every dollar of it now has a job.'}
          </Text>
        </Motion>
      )}
    </Motion>
  );
}

const useStyles = themedStyles((colors) => ({
  scene: { gap: space.gutter },
  shortScene: { gap: space.sm },
  shortHero: { paddingVertical: space.sm, gap: 0 },
  shortPails: { marginTop: space.sm },
  // Coins come out from behind the card, and confetti falls in front of everything.
  above: { zIndex: 1 },
  hero: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.gutter,
    paddingHorizontal: space.sm,
    borderRadius: radius.feature,
    backgroundColor: colors.hero,
  },
  pails: { flexDirection: 'row', marginTop: DROP_HEIGHT },
  pail: { flex: 1, alignItems: 'center', gap: 2 },
  name: { marginTop: space.xs },
}));
