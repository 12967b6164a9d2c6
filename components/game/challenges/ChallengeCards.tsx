import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Day } from '@/core/basics/time/day';
import type { ChallengeStanding } from '@/core/features/game/challenges';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { challengeIcon, challengeTitle, progressWords, statusWords } from './challengeWords';

export function ChallengeInvite({ endsOn }: { endsOn: Day }): ReactElement {
  return (
    <Notice icon="trophy-outline" title="Up for a challenge?" body="Pick one of three, sized to you.">
      <Button small label="See challenges" onPress={() => router.navigate('/challenge')} />
      <Button
        small
        kind="quiet"
        text="Not this time"
        label="No challenge this time"
        onPress={() => void act('challenge.pick', { kind: 'skipped', endsOn, target: 0, category: null })}
      />
    </Notice>
  );
}

export function ChallengeProgress({ standing }: { standing: ChallengeStanding }): ReactElement {
  const money = useMoney();
  const colors = useColors();
  const isCramped = useIsCramped();
  const { challenge, share, status } = standing;
  const title = challengeTitle(challenge, money);
  const caption = `${progressWords(standing, money)} · ${statusWords(standing, useToday())}`;
  return (
    <Touchable label={`Your challenge: ${title}. ${caption}`} onPress={() => router.navigate('/challenge')}>
      <Card tinted>
        <Row>
          {!isCramped && (
            <IconBadge
              name={status === 'won' ? 'trophy-outline' : challengeIcon(challenge)}
              tint={colors.card}
            />
          )}
          <Column grow gap="xs">
            <Text variant="row">{title}</Text>
            <Text tone="muted">{caption}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Row>
        <Column aria-hidden>
          <ProgressBar share={share} label={title} color={status === 'won' ? colors.good : undefined} />
        </Column>
      </Card>
    </Touchable>
  );
}
