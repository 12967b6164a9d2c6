import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Level } from '@/core/features/game/levels';
import { unlockAt, unlockTitle } from '@/core/features/game/unlocks';
import { countOf } from '@/core/basics/text/countOf';

export function LevelCard({ level, caption }: { level: Level; caption: string }): ReactElement {
  const next = unlockAt(level.number + 1);
  return (
    <HeroCard overline={`Level ${level.number}`} figure={level.name} caption={caption}>
      <Column gap="sm">
        <ProgressBar onHero share={level.share} label={`Progress to level ${level.number + 1}`} />
        <Text variant="caption" tone="onHeroMuted">
          {countOf(level.pointsToNext, 'point')} to level {level.number + 1}
          {next && `, which unlocks the ${unlockTitle(next)}`}
        </Text>
      </Column>
    </HeroCard>
  );
}
