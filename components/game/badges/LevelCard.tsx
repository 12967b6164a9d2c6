import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { type Level, POINTS } from '@/core/features/game/levels';
import { countOf } from '@/core/basics/text/countOf';

export function LevelCard({ level, caption }: { level: Level; caption: string }): ReactElement {
  const steps = countOf(
    level.pointsToNext / POINTS,
    'more payday or habit badge',
    'more paydays or habit badges',
  );
  return (
    <HeroCard overline={`Level ${level.number}`} figure={level.name} caption={caption}>
      <Column gap="sm">
        <ProgressBar onHero share={level.share} label={`Progress to level ${level.number + 1}`} />
        <Text variant="caption" tone="onHeroMuted">
          {steps} to level {level.number + 1}
        </Text>
      </Column>
    </HeroCard>
  );
}
