import { type ReactElement, useEffect, useState } from 'react';
import { act } from '@/components/forms/act';
import { Gone } from '@/components/forms/Gone';
import { IsPlaying } from '@/components/game/art/Motion';
import { RecapCard } from '@/components/game/recap/RecapCard';
import { recapCards, spanOf } from '@/components/game/recap/recapCards';
import { Button, IconButton } from '@/components/ui/Button';
import { layout, Row } from '@/components/ui/Layout';
import { Pager } from '@/components/ui/Pager';
import { goBack, Screen } from '@/components/ui/Screen';
import { hasPlayed } from '@/core/features/game/celebrations';
import { recapKey, recapOf } from '@/core/features/game/recap';
import { useIsStill } from '@/src/game/settings';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { radius } from '@/src/theme/scales';
import { useContentWidth } from '@/src/theme/useIsCramped';

/** The cards of the recap that `payday` closed. */
export default function Recap({ payday = '' }: { payday?: string }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const isStill = useIsStill();
  const width = useContentWidth();
  const [turned, setTurned] = useState(0);
  const recap = recapOf(ledger, payday, today);

  const isNew = recap !== null && !hasPlayed(ledger, recapKey(payday));
  useEffect(() => {
    if (isNew) void act('celebration.markPlayed', { key: recapKey(payday) });
  }, [isNew, payday]);
  if (!recap) return <Gone title="Payday recap" />;

  const cards = recapCards(recap, money);
  const index = Math.min(turned, cards.length - 1);
  const pages = cards.map((card, at) => ({
    key: card.overline,
    title: card.overline,
    content: (
      <IsPlaying value={!isStill && at === index}>
        <RecapCard {...card} />
      </IsPlaying>
    ),
  }));
  const share = (): void => router.navigate('/share', { payday });
  const isLast = index === cards.length - 1;

  return (
    <Screen
      title={spanOf(recap.start, recap.end, today)}
      action={<IconButton icon="share-outline" label="Share this recap" onPress={share} />}
      footer={
        <Row wrap gap="sm">
          {isLast && <Button kind="secondary" icon="share-outline" label="Share" onPress={share} />}
          <Button
            repeats={index < cards.length - 2}
            label={isLast ? 'Done' : 'Next'}
            onPress={isLast ? goBack : () => setTurned(index + 1)}
            style={layout.widen}
          />
        </Row>
      }
    >
      <Pager
        pages={pages}
        index={index}
        onTurn={setTurned}
        width={width}
        style={{ borderRadius: radius.feature }}
      />
    </Screen>
  );
}
