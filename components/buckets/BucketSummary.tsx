import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { NoAdviceNotice } from '@/components/ui/Notice';
import { balances, shareOfAll } from '@/core/features/buckets/balances';
import { type Bucket, BUCKET_NAMES, type PerBucket } from '@/core/features/buckets/buckets';
import { PALETTES } from '@/core/basics/look/palette';
import { router } from '@/src/navigation/router';
import type { PlainRoute } from '@/src/navigation/routes';
import { useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { space } from '@/src/theme/scales';
import { BUCKET_ICONS, BUCKET_PURPOSES } from './bucketLook';
import { MoveMoneySheet } from './MoveMoneySheet';

const RELATED: PerBucket<{ icon: IconName; title: string; caption: string; href: PlainRoute }> = {
  spend: {
    icon: 'calendar-outline',
    title: 'Bills & Subscriptions',
    caption: 'Set aside before you spend',
    href: '/bills',
  },
  save: {
    icon: 'analytics-outline',
    title: 'Projections',
    caption: 'Where you could be by year end',
    href: '/projections',
  },
  invest: {
    icon: 'leaf-outline',
    title: 'Roth IRA',
    caption: 'Track this year’s contributions',
    href: '/roth',
  },
  goals: { icon: 'trophy-outline', title: 'Your goals', caption: 'Give this money a job', href: '/goals' },
};

// The hero card is dark in both themes.
const ON_HERO = PALETTES.dark;

export function BucketSummary({ bucket }: { bucket: Bucket }): ReactElement {
  const held = balances(useLedger());
  const percent = useSplit()[bucket];
  const money = useMoney();
  const [moving, setMoving] = useState(false);
  const share = Math.round(shareOfAll(held, bucket) * 100);
  const { href, ...related } = RELATED[bucket];
  const { ink } = ON_HERO.buckets[bucket];

  return (
    <Column style={styles.summary}>
      <HeroCard
        overline={BUCKET_PURPOSES[bucket]}
        figure={money(held[bucket])}
        caption={`Gets ${percent}% of each paycheck, and holds ${share}% of your money.`}
        aside={
          <CircularProgress
            size={64}
            width={6}
            fill={share}
            rotation={0}
            lineCap="round"
            tintColor={ink}
            backgroundColor={ON_HERO.heroTrack}
          >
            {() => <Icon name={BUCKET_ICONS[bucket]} size={24} color={ink} />}
          </CircularProgress>
        }
      />
      <Row wrap gap="sm">
        <Button
          small
          icon="swap-horizontal-outline"
          label="Move money"
          onPress={() => setMoving(true)}
          style={styles.action}
        />
        <Button
          small
          kind="secondary"
          text="Starting balance"
          label={`Starting balance for ${BUCKET_NAMES[bucket]}`}
          onPress={() => router.navigate('/starting-balance', { bucket })}
          style={styles.action}
        />
      </Row>
      <MenuRow {...related} onPress={() => router.navigate(href)} />
      {bucket === 'invest' && <NoAdviceNotice />}
      {moving && <MoveMoneySheet from={bucket} onClose={() => setMoving(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: space.sm }, action: { flexGrow: 1 } });
