import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BadgeStanding } from '@/core/features/game/badges';
import type { BadgeCode } from '@/core/features/game/catalogue';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { shortDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Medal } from '../art/Medal';
import { SpinningMedal } from './SpinningMedal';

/** Any larger, and neighbours' names run together. A badge's sheet has them at full size. */
const CELL_GROWTH = 1.6;

/** Each badge opens a sheet that says how it is earned. */
export function BadgeGrid({ badges }: { badges: BadgeStanding[] }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const width = useIsCramped() ? '50%' : '33.33%';
  const [openCode, setOpenCode] = useState<BadgeCode | null>(null);
  const open = badges.find(({ code }) => code === openCode);

  function standingWords({ earnedOn, measure, value, target }: BadgeStanding): string {
    if (earnedOn) return `Earned ${shortDate(earnedOn, today)}`;
    return measure.inCents
      ? `${money(value, formatMoneyShort)} of ${formatMoneyShort(target)}`
      : `${value} of ${target}`;
  }

  return (
    <Card style={styles.grid}>
      {badges.map((badge) => (
        <Touchable
          key={badge.code}
          testID={`badge-${badge.code}`}
          label={`${badge.name}, ${badge.earnedOn ? '' : 'locked, '}${standingWords(badge)}`}
          onPress={() => setOpenCode(badge.code)}
          style={[styles.cell, { width }]}
        >
          <Medal code={badge.code} size={68} locked={!badge.earnedOn} />
          <Text
            variant="label"
            center
            maxFontSizeMultiplier={CELL_GROWTH}
            tone={badge.earnedOn ? 'text' : 'muted'}
          >
            {badge.name}
          </Text>
          {!badge.earnedOn && (
            <View aria-hidden style={styles.bar}>
              <ProgressBar share={badge.share} label={badge.name} />
            </View>
          )}
          <Text variant="caption" tone="muted" center maxFontSizeMultiplier={CELL_GROWTH}>
            {badge.earnedOn ? shortDate(badge.earnedOn, today) : standingWords(badge)}
          </Text>
        </Touchable>
      ))}
      {open && (
        <Sheet title={open.name} onClose={() => setOpenCode(null)}>
          <Column center>
            <SpinningMedal code={open.code} locked={!open.earnedOn} />
            <Text center>{open.how}</Text>
          </Column>
          {!open.earnedOn && <ProgressBar share={open.share} label={open.name} />}
          <Text variant="row" tone={open.earnedOn ? 'good' : 'muted'} center>
            {standingWords(open)}
          </Text>
          {open.earnedOn && (
            <Button
              kind="secondary"
              icon="share-outline"
              label="Share this badge"
              onPress={() => {
                setOpenCode(null);
                router.navigate('/share', { badge: open.code });
              }}
            />
          )}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: space.xs, paddingVertical: 6 },
  cell: { alignItems: 'center', gap: 3, paddingHorizontal: 3, paddingVertical: 10 },
  bar: { width: 56, marginTop: 2 },
});
