import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Confirm';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import type { ChallengeStanding } from '@/core/features/game/challenges';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { challengeTitle, progressWords, statusWords } from './challengeWords';

const ENDINGS: Partial<Record<ChallengeStanding['status'], string>> = {
  won: 'You did it. A new one comes with your next payday.',
  missed: 'It costs you nothing. A new one comes with your next payday.',
};

export function CurrentChallenge({ standing }: { standing: ChallengeStanding }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { challenge, status, share } = standing;
  const title = challengeTitle(challenge, money);

  async function drop(): Promise<void> {
    const body = 'It costs you nothing, and you can pick another.';
    if (await confirm({ title: 'Drop this challenge?', body, yes: 'Drop it', no: 'Keep going' }))
      await act('challenge.drop', { id: challenge.id });
  }

  return (
    <Column>
      <HeroCard
        overline="Your challenge"
        figure={title}
        caption={ENDINGS[status] ?? `Through ${weekdayDate(challenge.endsOn, today)}`}
      >
        <Column gap="sm">
          <ProgressBar onHero share={share} label={title} />
          <Row spread wrap gap="xs">
            <Text variant="amount" tone="onHero">
              {progressWords(standing, money)}
            </Text>
            <Text tone="onHeroMuted">{statusWords(standing, today)}</Text>
          </Row>
        </Column>
      </HeroCard>
      {status === 'going' && (
        <Button small kind="quiet" label="Drop this challenge" onPress={() => void drop()} />
      )}
    </Column>
  );
}
