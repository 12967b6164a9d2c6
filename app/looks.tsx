import type { ReactElement } from 'react';
import { LevelCard } from '@/components/game/badges/LevelCard';
import { LookPicker } from '@/components/game/looks/LookPicker';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { levelOf, POINTS } from '@/core/features/game/levels';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export default function Looks(): ReactElement {
  const level = levelOf(useLedger(), useToday());
  return (
    <Screen title="Flames and accents">
      <LevelCard level={level} caption="What you pick shows on your widgets too." />
      <LookPicker title="Flame" setting="flameStyle" level={level.number} />
      <LookPicker title="Accent" setting="accent" level={level.number} />
      <Footnote>
        {`A check-in is worth ${POINTS.checkIn} point, a payday finished on time ${POINTS.payday}, and a habit badge ${POINTS.badge}.`}
      </Footnote>
    </Screen>
  );
}
